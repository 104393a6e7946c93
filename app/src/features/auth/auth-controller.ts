import { authRoutes, type Challenge } from '@tele/contract/auth';
import { MINUTE_MS, type Language } from '@tele/contract/common';
import { delay } from 'es-toolkit/promise';
import { v4 as generateUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import type { CoreDevice } from '../../device/device';
import { createApiClient, type ApiClient } from '../../sync/api-client';
import type { Credentials } from '../../sync/authenticated-client';
import { openUserSession, type SessionService, type UserSession } from '../../sync/user-session';

export type AuthState =
  | { status: 'loading' | 'locked' | 'storageError' }
  | { status: 'signedOut'; hasSessionExpired: boolean }
  | { status: 'signedIn'; session: UserSession };

const DEVICE_ID_KEY = 'deviceId';

/** Owns the lifecycle of the user's session: sign-in, restoration, expiry and sign-out. */
export class AuthController {
  readonly state = createStore<AuthState>(() => ({ status: 'loading' }));
  readonly publicApi: ApiClient;
  private serviceStoppers: (() => void)[] = [];

  constructor(
    private readonly device: CoreDevice,
    private readonly sessionServices: SessionService[],
  ) {
    this.publicApi = createApiClient(device.network.serverUrl);
  }

  /** Needs no network. A storage failure changes nothing on disk, so it can be retried. */
  async restoreSession(): Promise<void> {
    try {
      const stored = await this.device.credentialStorage.readCredentials();
      if (stored.status === 'empty')
        this.setState({ status: 'signedOut', hasSessionExpired: false });
      else if (stored.status === 'locked') this.setState({ status: 'locked' });
      else await this.openSession(JSON.parse(stored.value) as Credentials);
    } catch {
      this.setState({ status: 'storageError' });
    }
  }

  startSignIn(input: {
    identifier: string;
    password: string;
    language: Language;
  }): Promise<Challenge> {
    return this.publicApi.callRoute(authRoutes.startSignIn, input);
  }

  async completeSignIn(input: {
    challengeId: string;
    code: string;
    password: string;
  }): Promise<void> {
    const { challengeId, code, password } = input;
    const device = { ...this.device.description, id: this.getOrCreateDeviceId() };
    const grant = await this.publicApi.callRoute(authRoutes.verifyCode, {
      challengeId,
      code,
      device,
    });
    await this.device.credentialStorage.createCredentials(JSON.stringify(grant), password);
    await this.restoreSession();
  }

  /** Erases the credentials and the cache. Unsent work stays, encrypted, for the same user. */
  async signOut(): Promise<void> {
    const session = await this.endSession({ hasSessionExpired: false });
    // Offline this fails, and the session, whose tokens are now erased, expires by itself.
    await session?.api.callRoute(authRoutes.signOut, {}).catch(() => undefined);
  }

  /** Closes the session and keeps its credentials, as when the app quits. */
  async stop(): Promise<void> {
    const session = await this.detachSession();
    await session?.store.close();
  }

  private async openSession(credentials: Credentials): Promise<void> {
    const expireSession = (): void => void this.endSession({ hasSessionExpired: true });
    const session = await openUserSession(this.device, credentials, expireSession);
    this.serviceStoppers = [
      ...this.sessionServices.map((startService) => startService(session, this.device)),
      watchOfflineExpiry(session, expireSession),
    ];
    this.setState({ status: 'signedIn', session });
  }

  private async endSession(outcome: {
    hasSessionExpired: boolean;
  }): Promise<UserSession | undefined> {
    const session = await this.detachSession();
    try {
      await this.device.credentialStorage.deleteCredentials();
      await session?.store.write(() => session.store.buildCacheDeletions());
      await session?.store.close();
      this.setState({ status: 'signedOut', ...outcome });
    } catch {
      this.setState({ status: 'storageError' });
    }
    return session;
  }

  private async detachSession(): Promise<UserSession | undefined> {
    const state = this.state.getState();
    if (state.status !== 'signedIn') return undefined;
    this.setState({ status: 'loading' });
    for (const stopService of this.serviceStoppers.splice(0)) stopService();
    state.session.stopSync();
    // Screens unmount in this tick and save their drafts, which needs the store still open.
    await delay(0);
    return state.session;
  }

  private setState(state: AuthState): void {
    this.state.setState(state, true);
  }

  private getOrCreateDeviceId(): string {
    const { preferences } = this.device;
    const deviceId = preferences.getValue(DEVICE_ID_KEY) ?? generateUuid();
    preferences.setValue(DEVICE_ID_KEY, deviceId);
    return deviceId;
  }
}

/** Online, the server ends an expired session. Offline, the device must do so itself. */
function watchOfflineExpiry(session: UserSession, onExpired: () => void): () => void {
  const { connection, feed, expiresAt } = session;
  function checkExpiry(): void {
    const isExpired = feed.getServerTime() >= new Date(expiresAt);
    if (isExpired && connection.getStatus() === 'offline') onExpired();
  }
  const timer = setInterval(checkExpiry, MINUTE_MS);
  const unsubscribe = connection.subscribe(checkExpiry);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
