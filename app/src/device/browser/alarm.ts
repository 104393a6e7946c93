import { createAlarm, type Alarm } from '../alarm';

export function createBrowserAlarm(): Alarm {
  return createAlarm(() => undefined);
}
