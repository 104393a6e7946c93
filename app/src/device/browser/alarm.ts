import type { Alarm } from '../alarm';

export function createBrowserAlarm(): Alarm {
  return {};
}
