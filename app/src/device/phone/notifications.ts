import type { Notifications } from '../notifications';

export function createPhoneNotifications(): Notifications {
  return {};
}
