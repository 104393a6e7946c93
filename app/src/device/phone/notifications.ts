import type { Notifications } from '../notifications';

export function createPhoneNotifications(): Notifications {
  return {
    getPermission: () => Promise.resolve('blocked'),
    requestPermission: () => Promise.resolve('blocked'),
    scheduleReminder: () => undefined,
    cancelReminder: () => undefined,
  };
}
