import NativeUptime from '@tele/uptime';
import { systemClock, type Clock } from '../clock';

export function createPhoneClock(): Clock {
  return { ...systemClock, getUptimeMs: () => NativeUptime.getUptimeMs() };
}
