import type { Clock as DeviceClock, TimerId } from '../../app/src/device/clock';

/** Runs in real time, and can also jump ahead. A jump fires the timers that it passes. */
export class AdjustableClock implements DeviceClock {
  private readonly timers = new Map<TimerId, { dueAt: number; callback: () => void }>();
  private advancedMs = 0;
  private bootTimeMs = Date.now();

  constructor(private offsetMs = 0) {}

  now() {
    return this.getActualTimeMs() + this.offsetMs;
  }

  getUptimeMs() {
    return this.getActualTimeMs() - this.bootTimeMs;
  }

  setTimeout(callback: () => void, delayMs: number) {
    const timerId = setTimeout(() => this.fireTimer(timerId), delayMs);
    this.timers.set(timerId, { dueAt: this.getActualTimeMs() + delayMs, callback });
    return timerId;
  }

  clearTimeout(timerId: TimerId) {
    clearTimeout(timerId);
    this.timers.delete(timerId);
  }

  advanceBy(durationMs: number) {
    this.advancedMs += durationMs;
    for (const [timerId, { dueAt }] of [...this.timers]) {
      if (dueAt <= this.getActualTimeMs()) this.fireTimer(timerId);
    }
  }

  /** Changes `now` alone, as setting the date on a device does. */
  setOffset(offsetMs: number) {
    this.offsetMs = offsetMs;
  }

  resetUptime() {
    this.bootTimeMs = this.getActualTimeMs();
  }

  private getActualTimeMs() {
    return Date.now() + this.advancedMs;
  }

  private fireTimer(timerId: TimerId): void {
    const timer = this.timers.get(timerId);
    this.clearTimeout(timerId);
    timer?.callback();
  }
}
