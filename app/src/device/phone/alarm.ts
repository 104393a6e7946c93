import type { Alarm } from '../alarm';

export function createPhoneAlarm(): Alarm {
  return {};
}
