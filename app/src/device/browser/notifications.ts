import type { Notifications } from '../notifications';

export function createBrowserNotifications(): Notifications {
  return {
    getPermission: () => Promise.resolve('blocked'),
    requestPermission: () => Promise.resolve('blocked'),
    scheduleReminder: () => undefined,
    cancelReminder: () => undefined,
  };
}
