import type { NotificationPayload, PushToken } from '@tele/contract/notifications';

/**
 * - `silenced`: notifications are shown, but urgent ones have no sound.
 * - `blocked`: only the settings of the system or the browser can allow them.
 */
export type NotificationPermission = 'granted' | 'silenced' | 'requestable' | 'blocked';

/** Shown on the lock screen, so it must hold no patient data. */
export interface LocalNotification {
  /** A notification with the same id is replaced. */
  id: string;
  title: string;
  body: string;
  /** What a tap reports in a browser, where a local notification takes the place of a push. */
  payload?: NotificationPayload;
}

type TapListener = (payload: NotificationPayload) => void;

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** A phone shows it even when the app is closed; a browser only while the tab is open. */
  scheduleReminder(reminder: LocalNotification, delayMs: number): void;
  /** Also removes the reminder if it is already shown. */
  cancelReminder(id: string): void;
  /** A tap made while nobody listens, such as the one that starts the app, waits for a listener. */
  subscribeToTaps: (listener: TapListener) => () => void;
  /** Absent in a browser, where alerts arrive through the feed. */
  push?: PushChannel;
}

export interface PushChannel {
  /** Calls `onToken` with the token, and again when it changes. Returns a function that stops. */
  register(onToken: (token: PushToken) => void): () => void;
  /** Stops the display of pushes and clears those shown. It needs no network. */
  unregister(): void;
}

interface TapBuffer extends Pick<Notifications, 'subscribeToTaps'> {
  reportTap: TapListener;
}

/** Passes each tap to the one listener, and keeps the latest tap while there is none. */
export function createTapBuffer(): TapBuffer {
  let currentListener: TapListener | undefined;
  let pendingPayload: NotificationPayload | undefined;

  function reportTap(payload: NotificationPayload): void {
    pendingPayload = currentListener ? undefined : payload;
    currentListener?.(payload);
  }

  return {
    reportTap,
    subscribeToTaps(listener) {
      currentListener = listener;
      if (pendingPayload) reportTap(pendingPayload);
      return () => {
        currentListener = undefined;
      };
    },
  };
}
