export type TimerId = ReturnType<typeof setTimeout>;

export interface Clock {
  /** The device's time in milliseconds, which can be wrong by hours. See `Feed.getServerTime`. */
  now(): number;
  /** The time since boot, sleep included, which nobody can set. A browser has no such clock. */
  getUptimeMs?(): number;
  setTimeout(callback: () => void, delayMs: number): TimerId;
  clearTimeout(timerId: TimerId): void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: (timerId) => clearTimeout(timerId),
};
