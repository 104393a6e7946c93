import { authRoutes, type Challenge } from '@tele/contract/auth';
import type { Language } from '@tele/contract/common';
import { delay } from 'es-toolkit/promise';
import pLimit from 'p-limit';
import { v4 as generateUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import type { CoreDevice } from '../../device/device';
import { createApiClient, type ApiClient } from '../../sync/api-client';
import type { Credentials } from '../../sync/authenticated-client';
import { openUserSession, type SessionService, type UserSession } from '../../sync/user-session';
import { LastActivity } from './last-activity';
import { watchOfflineExpiry } from './offline-expiry';
import { SessionRevoker } from './session-revoker';

export type AuthState =
  | { status: 'loading' | 'locked' | 'storageError' }
  | { status: 'signedOut'; hasSessionExpired: boolean }
  | { status: 'signedIn'; session: UserSession };

const DEVICE_ID_KEY = 'deviceId';

/** Owns the lifecycle of the user's session: sign-in, restoration, expiry and sign-out. */
export class AuthController {
  readonly state = createStore<AuthState>(() => ({ status: 'loading' }));
  readonly publicApi: ApiClient;
  readonly lastActivity: LastActivity;
  private readonly revoker: SessionRevoker;
  private readonly runExclusively = pLimit(1);
  private serviceStoppers: (() => void)[] = [];

  constructor(
    private readonly device: CoreDevice,
    private readonly sessionServices: SessionService[],
  ) {
    this.publicApi = createApiClient(device.network.serverUrl);
    this.lastActivity = new LastActivity(device);
    this.revoker = new SessionRevoker(device, this.publicApi);
  }

  /** Needs no network. A storage failure changes nothing on disk, so it can be retried. */
  restoreSession(): Promise<void> {
    return this.runTransition(async () => {
      this.revoker.start();
      if (this.state.getState().status === 'signedIn') return;
      await this.deleteOrphanedCredentials();
      const stored = await this.device.credentialStorage.readCredentials();
      if (stored.status === 'available') await this.openSession(stored.value);
      else if (stored.status === 'locked') this.enterLockedState();
      else this.setState({ status: 'signedOut', hasSessionExpired: false });
    });
  }

  /** Opens the session unlocked, for a user who has just entered the password. */
  restoreVerifiedSession(): Promise<void> {
    this.lastActivity.record();
    return this.restoreSession();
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
    this.revoker.replaceCurrentSession(grant.revocationToken);
    await this.device.credentialStorage.createCredentials(JSON.stringify(grant), password);
    await this.restoreVerifiedSession();
  }

  /** Erases the credentials and the cache. Unsent work stays, encrypted, for the same user. */
  signOut(): Promise<void> {
    return this.runTransition(async () => {
      await this.eraseSession().finally(() => this.revoker.revokeCurrentSession());
      this.setState({ status: 'signedOut', hasSessionExpired: false });
    });
  }

  /** Like `signOut`, but the server is not told, so pushes continue until the next sign-in. */
  expireSession(): Promise<void> {
    return this.runTransition(async () => {
      if (this.state.getState().status === 'signedOut') return;
      await this.eraseSession();
      this.setState({ status: 'signedOut', hasSessionExpired: true });
    });
  }

  /** False after `expireSession`, and a restart too: the server may still alert this device. */
  hasUserSignedOut(): boolean {
    return this.state.getState().status === 'signedOut' && !this.getRevocationToken();
  }

  /** Identifies the session while its credentials are locked. */
  getRevocationToken(): string {
    return this.revoker.getCurrentToken();
  }

  /** Closes the session and keeps its credentials, as when the app quits. */
  stop(): Promise<void> {
    return this.runTransition(async () => {
      this.revoker.stop();
      const session = await this.detachSession();
      await session?.store.close();
    });
  }

  /** Transitions run one at a time, so that two sessions never share the local database. */
  private runTransition(transition: () => Promise<void>): Promise<void> {
    return this.runExclusively(() =>
      transition().catch(() => this.setState({ status: 'storageError' })),
    );
  }

  private async openSession(credentialsJson: string): Promise<void> {
    const credentials = JSON.parse(credentialsJson) as Credentials;
    const onExpired = (): void => void this.expireSession();
    const session = await openUserSession(this.device, credentials, onExpired);
    this.serviceStoppers = [
      ...this.sessionServices.map((startService) => startService(session, this.device)),
      watchOfflineExpiry(session, onExpired),
    ];
    this.setState({ status: 'signedIn', session });
  }

  /** A lost browser that was cut off must erase its key even though nobody unlocks it. */
  private enterLockedState(): void {
    this.setState({ status: 'locked' });
    void this.revoker.hasCurrentSessionEnded().then(async (hasEnded) => {
      if (hasEnded && this.state.getState().status === 'locked') await this.expireSession();
    });
  }

  private async eraseSession(): Promise<void> {
    const store = (await this.detachSession())?.store;
    // Queued together, so that no late write can fall between the deletions and the closing.
    await Promise.all([
      this.device.credentialStorage.deleteCredentials(),
      store?.writeOrDefer(() => store.buildCacheDeletions()),
      store?.close(),
    ]);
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

  /**
   * The iOS keychain survives a reinstallation and the device id does not. Its credentials would
   * then create a database under a key that no later sign-in returns.
   */
  private async deleteOrphanedCredentials(): Promise<void> {
    const { preferences, credentialStorage } = this.device;
    if (!preferences.getValue(DEVICE_ID_KEY)) await credentialStorage.deleteCredentials();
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
