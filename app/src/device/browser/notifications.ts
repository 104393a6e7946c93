import {
  createTapBuffer,
  type LocalNotification,
  type NotificationPermission,
  type Notifications,
} from '../notifications';

const PERMISSIONS = { granted: 'granted', default: 'requestable', denied: 'blocked' } as const;
/** A longer delay overflows `setTimeout`, which then fires at once. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

export function createBrowserNotifications(): Notifications {
  const { subscribeToTaps, reportTap } = createTapBuffer();
  const cancellersById = new Map<string, () => void>();

  function showNotification({ id, title, body, payload }: LocalNotification): void {
    if (readPermission() !== 'granted') return;
    try {
      const notification = new Notification(title, { body, requireInteraction: true });
      cancellersById.set(id, () => notification.close());
      notification.addEventListener('click', () => {
        window.focus();
        notification.close();
        if (payload) reportTap(payload);
      });
    } catch (error) {
      // Mobile browsers have the class and refuse its constructor.
      if (!(error instanceof TypeError)) throw error;
    }
  }

  function cancelReminder(id: string): void {
    cancellersById.get(id)?.();
    cancellersById.delete(id);
  }

  return {
    subscribeToTaps,
    cancelReminder,
    getPermission: () => Promise.resolve(readPermission()),
    async requestPermission() {
      if (readPermission() === 'requestable') await Notification.requestPermission();
      return readPermission();
    },
    scheduleReminder(reminder, delayMs) {
      cancelReminder(reminder.id);
      if (delayMs > MAX_TIMER_DELAY_MS) return;
      const timer = setTimeout(() => showNotification(reminder), delayMs);
      cancellersById.set(reminder.id, () => clearTimeout(timer));
    },
  };
}

function readPermission(): NotificationPermission {
  return 'Notification' in window ? PERMISSIONS[Notification.permission] : 'blocked';
}
