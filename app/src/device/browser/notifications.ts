import type { Notifications } from '../notifications';

export function createBrowserNotifications(): Notifications {
  return {};
}
