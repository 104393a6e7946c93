import { authRoutes } from '@tele/contract/auth';
import { SECOND_MS } from '@tele/contract/common';
import type { TimerId } from '../../device/clock';
import type { CoreDevice } from '../../device/device';
import type { ApiClient } from '../../sync/api-client';

const CURRENT_TOKEN_KEY = 'revocationToken';
const PENDING_TOKENS_KEY = 'pendingRevocationTokens';
const RETRY_DELAY_MS = 30 * SECOND_MS;

/**
 * Reports each sign-out to the server, retrying across restarts until it answers. The tokens are
 * kept outside the credentials, which may be locked or erased, and give access to no record.
 */
export class SessionRevoker {
  private retryTimer: TimerId | undefined;
  private unsubscribeFromNetwork: (() => void) | undefined;

  constructor(
    private readonly device: CoreDevice,
    private readonly api: ApiClient,
  ) {}

  /** Also revokes the previous session of this device, whichever user it belonged to. */
  replaceCurrentSession(revocationToken: string): void {
    this.revokeCurrentSession();
    this.device.preferences.setValue(CURRENT_TOKEN_KEY, revocationToken);
  }

  revokeCurrentSession(): void {
    const token = this.getCurrentToken();
    if (!token) return;
    this.savePendingTokens([...this.readPendingTokens(), token]);
    this.device.preferences.setValue(CURRENT_TOKEN_KEY, '');
    this.start();
  }

  /** Empty after a sign-out. */
  getCurrentToken(): string {
    return this.device.preferences.getValue(CURRENT_TOKEN_KEY) ?? '';
  }

  /** Resolves to false when the server does not answer. */
  async hasCurrentSessionEnded(): Promise<boolean> {
    const revocationToken = this.getCurrentToken();
    if (!revocationToken) return false;
    return this.api.callRoute(authRoutes.checkSession, { revocationToken }).then(
      ({ isActive }) => !isActive,
      () => false,
    );
  }

  start(): void {
    this.unsubscribeFromNetwork ??= this.device.network.subscribeToChanges(() => this.start());
    this.sendPendingTokens().catch(() => this.scheduleRetry());
  }

  stop(): void {
    this.unsubscribeFromNetwork?.();
    this.unsubscribeFromNetwork = undefined;
    this.cancelRetry();
  }

  private async sendPendingTokens(): Promise<void> {
    for (const revocationToken of this.readPendingTokens()) {
      await this.api.callRoute(authRoutes.signOut, { revocationToken });
      this.savePendingTokens(this.readPendingTokens().filter((token) => token !== revocationToken));
    }
  }

  private scheduleRetry(): void {
    const isStopped = this.unsubscribeFromNetwork === undefined;
    if (isStopped) return;
    this.cancelRetry();
    this.retryTimer = this.device.clock.setTimeout(() => this.start(), RETRY_DELAY_MS);
  }

  private cancelRetry(): void {
    if (this.retryTimer !== undefined) this.device.clock.clearTimeout(this.retryTimer);
  }

  private readPendingTokens(): string[] {
    return JSON.parse(this.device.preferences.getValue(PENDING_TOKENS_KEY) ?? '[]') as string[];
  }

  private savePendingTokens(tokens: string[]): void {
    this.device.preferences.setValue(PENDING_TOKENS_KEY, JSON.stringify(tokens));
  }
}
