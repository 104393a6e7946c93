import type { CoreDevice } from '../../device/device';

const PREFERENCE_KEY = 'lastActivityMs';

/**
 * When the authenticated user was last present. A browser saves it, so that idle time continues
 * across reloads and tabs. A phone does not, so that it starts locked.
 */
export class LastActivity {
  private timeMs: number;

  constructor(private readonly device: Pick<CoreDevice, 'clock' | 'description' | 'preferences'>) {
    this.timeMs = Number(device.preferences.getValue(PREFERENCE_KEY)) || 0;
  }

  /** A clock that was set back counts as time passed. */
  getElapsedMs(): number {
    return Math.abs(this.device.clock.now() - this.timeMs);
  }

  record(): void {
    this.setTime(this.device.clock.now());
  }

  clear(): void {
    this.setTime(0);
  }

  private setTime(timeMs: number): void {
    const { description, preferences } = this.device;
    this.timeMs = timeMs;
    if (description.kind === 'browser') preferences.setValue(PREFERENCE_KEY, String(timeMs));
  }
}
