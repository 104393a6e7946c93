import type { Clock as DeviceClock, TimerId } from '../../app/src/device/clock';

/** Runs in real time, and can also jump ahead. A jump fires the timers that it passes. */
export class AdjustableClock implements DeviceClock {
  private readonly timers = new Map<TimerId, { dueAt: number; callback: () => void }>();

  constructor(private offsetMs = 0) {}

  now() {
    return Date.now() + this.offsetMs;
  }

  setTimeout(callback: () => void, delayMs: number) {
    const timerId = setTimeout(() => this.fireTimer(timerId), delayMs);
    this.timers.set(timerId, { dueAt: this.now() + delayMs, callback });
    return timerId;
  }

  clearTimeout(timerId: TimerId) {
    clearTimeout(timerId);
    this.timers.delete(timerId);
  }

  advanceBy(durationMs: number) {
    this.offsetMs += durationMs;
    for (const [timerId, { dueAt }] of [...this.timers]) {
      if (dueAt <= this.now()) this.fireTimer(timerId);
    }
  }

  private fireTimer(timerId: TimerId): void {
    const timer = this.timers.get(timerId);
    this.clearTimeout(timerId);
    timer?.callback();
  }
}
