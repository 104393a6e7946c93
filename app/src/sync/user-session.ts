import type { Profile } from '@tele/contract/profile';
import type { CoreDevice } from '../device/device';
import { createApiClient } from './api-client';
import {
  createAuthenticatedClient,
  type AuthenticatedClient,
  type Credentials,
} from './authenticated-client';
import { Connection } from './connection';
import { Feed } from './feed';
import { LocalStore } from './local-store';
import { Outbox } from './outbox/outbox';
import { Uploader } from './uploads/uploader';

/** Everything that belongs to the signed-in user. Nothing in it is shared between users. */
export interface UserSession {
  userId: string;
  /** Until the feed delivers the current one. */
  profileAtSignIn: Profile;
  expiresAt: string;
  api: AuthenticatedClient;
  store: LocalStore;
  feed: Feed;
  connection: Connection;
  outbox: Outbox;
  uploader: Uploader;
  /** Stops all network activity. The store stays open. */
  stopSync(): void;
}

/** Runs without UI for as long as the session is open. Returns a function that stops it. */
export type SessionService = (session: UserSession, device: CoreDevice) => () => void;

export async function openUserSession(
  device: CoreDevice,
  credentials: Credentials,
  onSessionEnded: () => void,
): Promise<UserSession> {
  const { profile, storageKey, expiresAt } = credentials;
  const database = await device.databases.openDatabase(profile.id, storageKey);
  const store = await LocalStore.load(database).catch((error: unknown) => {
    database.close();
    throw error;
  });

  let isStopped = false;
  const api = createAuthenticatedClient({
    client: createApiClient(device.network.serverUrl),
    credentials,
    // A refresh that ends after sign-out must not touch the next user's credentials.
    async saveCredentials(value) {
      if (!isStopped) await device.credentialStorage.updateCredentials(JSON.stringify(value));
    },
    onSessionEnded() {
      if (!isStopped) onSessionEnded();
    },
  });
  const feed = new Feed(store, api, device.clock);
  const connection = new Connection(device, api, feed);
  const uploader = new Uploader(store, api);
  const outbox = new Outbox({ store, api, feed, connection, uploader, clock: device.clock });
  connection.start();
  outbox.start();
  const stopWiping = uploader.startWiping();

  return {
    userId: profile.id,
    profileAtSignIn: profile,
    expiresAt,
    api,
    store,
    feed,
    connection,
    outbox,
    uploader,
    stopSync() {
      isStopped = true;
      stopWiping();
      outbox.stop();
      connection.stop();
    },
  };
}
