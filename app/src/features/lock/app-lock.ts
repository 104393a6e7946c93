import { MINUTE_MS, SECOND_MS } from '@tele/contract/common';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TimerId } from '../../device/clock';
import type { CoreDevice } from '../../device/device';
import type { LocalStore } from '../../sync/local-store';
import { defineLocalTable, SINGLE_ROW_ID } from '../../sync/tables';
import type { LastActivity } from '../auth/last-activity';

export const LOCK_DELAYS_MINUTES = [1, 5, 15, 30];
export const DEFAULT_LOCK_DELAY_MINUTES = 5;
export const lockDelayTable = defineLocalTable<number>('lockDelayMinutes');

/** Idleness is polled, because a long timer does not count the time that the device sleeps. */
const POLL_INTERVAL_MS = 5 * SECOND_MS;

/** Decides when the screens are hidden. The session keeps running while they are. */
export class AppLock {
  readonly state: StoreApi<{ isLocked: boolean }>;
  private inhibitorCount = 0;
  private pollTimer: TimerId | undefined;

  constructor(
    private readonly device: Pick<CoreDevice, 'clock' | 'credentialStorage'>,
    private readonly store: LocalStore,
    private readonly lastActivity: LastActivity,
  ) {
    this.state = createStore(() => ({ isLocked: this.isIdle() }));
  }

  start(): void {
    if (this.isLocked()) this.lock();
    this.pollIdleness();
  }

  stop(): void {
    if (this.pollTimer !== undefined) this.device.clock.clearTimeout(this.pollTimer);
  }

  isLocked(): boolean {
    return this.state.getState().isLocked;
  }

  /** Also erases what would let a reload or another tab in without the password. */
  lock(): void {
    this.state.setState({ isLocked: true });
    this.device.credentialStorage.passwordLock?.lock();
    this.lastActivity.clear();
  }

  /** The caller has verified the user. */
  unlock(): void {
    this.lastActivity.record();
    this.state.setState({ isLocked: false });
  }

  /** Activity after the delay, such as the key press that wakes a computer, locks instead. */
  recordActivity(): void {
    this.lockIfIdle();
    if (!this.isLocked()) this.lastActivity.record();
  }

  /** Counts as continuous activity until the returned function is called. */
  addInhibitor(): () => void {
    this.inhibitorCount += 1;
    this.recordActivity();
    return () => {
      this.inhibitorCount -= 1;
      this.recordActivity();
    };
  }

  private pollIdleness(): void {
    this.pollTimer = this.device.clock.setTimeout(() => this.pollIdleness(), POLL_INTERVAL_MS);
    if (this.inhibitorCount > 0) this.recordActivity();
    else this.lockIfIdle();
  }

  private lockIfIdle(): void {
    if (!this.isLocked() && this.isIdle()) this.lock();
  }

  private isIdle(): boolean {
    const minutes = this.store.getRow(lockDelayTable, SINGLE_ROW_ID) ?? DEFAULT_LOCK_DELAY_MINUTES;
    return this.lastActivity.getElapsedMs() >= minutes * MINUTE_MS;
  }
}
