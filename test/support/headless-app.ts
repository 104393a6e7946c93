import { feedRoutes, hasReachedCursor } from '@tele/contract/feed';
import { WebSocket } from 'ws';
import type { CoreDevice } from '../../app/src/device/device';
import type { SocketListeners } from '../../app/src/device/network';
import { AuthController } from '../../app/src/features/auth/auth-controller';
import { isPendingEntry, outboxTable } from '../../app/src/sync/outbox/entry';
import type { SessionService } from '../../app/src/sync/user-session';
import { getSampleEmail, SAMPLE_PASSWORD } from '../../dev/sample/directory';
import { findSignInCode } from '../../dev/stand-ins/inbox';
import { AdjustableClock } from './clock';
import {
  createMemoryCredentialStorage,
  createMemoryPreferences,
  MemoryDatabases,
} from './memory-storage';
import { startNetworkProxy } from './network-proxy';
import type { TestRegion } from './region';
import { waitUntil } from './wait-until';

export type HeadlessApp = Awaited<ReturnType<typeof startHeadlessApp>>;

export function openNodeSocket(url: string, listeners: SocketListeners) {
  return new WebSocket(url)
    .on('open', () => listeners.onOpen())
    .on('message', (data) => listeners.onMessage(data.toString()))
    .on('error', () => listeners.onClose())
    .on('close', () => listeners.onClose());
}

/** The app's real sign-in and sync code without its screens, signed in behind a network proxy. */
export async function startHeadlessApp(
  region: Pick<TestRegion, 'url' | 'inbox'>,
  identifier: string,
  { sessionServices = [] as SessionService[], clockOffsetMs = 0 } = {},
) {
  const proxy = await startNetworkProxy(region.url);
  const networkListeners = new Set<() => void>();
  const device = {
    description: { kind: 'phone', name: 'Test phone' },
    languageTags: ['en'],
    clock: new AdjustableClock(clockOffsetMs),
    preferences: createMemoryPreferences(),
    credentialStorage: createMemoryCredentialStorage(),
    databases: new MemoryDatabases(),
    network: {
      serverUrl: proxy.url,
      openSocket: openNodeSocket,
      subscribeToChanges(listener) {
        networkListeners.add(listener);
        return () => networkListeners.delete(listener);
      },
    },
  } satisfies CoreDevice;
  const auth = new AuthController(device, sessionServices);

  const app = {
    device,
    proxy,
    auth,
    get session() {
      const state = auth.state.getState();
      if (state.status !== 'signedIn')
        throw new Error(`Expected status signedIn, got ${state.status}`);
      return state.session;
    },
    async signIn(account: string) {
      const password = SAMPLE_PASSWORD;
      const { challengeId } = await auth.startSignIn({
        identifier: account,
        password,
        language: 'en',
      });
      const code = findSignInCode(region.inbox.messages, getSampleEmail(account));
      await auth.completeSignIn({ challengeId, code, password });
      await waitUntil(() => app.session.connection.getStatus() === 'online');
    },
    setOffline(isOffline: boolean) {
      proxy.setOffline(isOffline);
      for (const listener of networkListeners) listener();
    },
    async restart() {
      await auth.stop();
      await auth.restoreSession();
    },
    /** Waits until the outbox has drained and the store has reached the server's cursor. */
    async waitUntilSynced() {
      const { store, feed, api } = app.session;
      await waitUntil(
        () =>
          !store
            .listRows(outboxTable)
            .some((entry) => isPendingEntry(entry) || entry.state === 'sent'),
      );
      const { page } = await api.callRoute(
        feedRoutes.readFeed,
        { ...feed.getCursor() },
        { baseURL: region.url },
      );
      await waitUntil(() => hasReachedCursor(feed.getCursor(), page.cursor));
    },
    async stop() {
      await auth.stop();
      await proxy.stop();
    },
  };
  await app.signIn(identifier);
  return app;
}
