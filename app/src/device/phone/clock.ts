import NativeUptime from '@tele/modules/NativeUptime';
import { systemClock, type Clock } from '../clock';

export function createPhoneClock(): Clock {
  return { ...systemClock, getUptimeMs: () => NativeUptime.getUptimeMs() };
}
