import { createAlarm, type Alarm } from '../alarm';

export function createPhoneAlarm(): Alarm {
  return createAlarm(() => undefined);
}
