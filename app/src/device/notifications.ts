import type { NotificationPayload, PushToken } from '@tele/contract/notifications';

/** `blocked` can be changed only in the settings of the system or the browser. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

/** Shown on the lock screen, so it must hold no patient data. */
export interface LocalNotification {
  /** A notification with the same id is replaced. */
  id: string;
  title: string;
  body: string;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Absent in a browser, which has no way to open its settings. */
  openSettings?: () => Promise<void>;
  /** A phone shows it even when the app is closed; a browser only while the tab is open. */
  scheduleReminder(reminder: LocalNotification, delayMs: number): void;
  /** Also removes the reminder if it is already shown. */
  cancelReminder(id: string): void;
  /** Absent in a browser, where alerts arrive through the feed. */
  push?: PushChannel;
}

export interface PushChannel {
  /** Calls `onToken` with the token, and again when it changes. Returns a function that stops. */
  register(onToken: (token: PushToken) => void): () => void;
  /** Stops the display of pushes and clears those shown. It needs no network. */
  unregister(): void;
  /** A tap made while nobody listens, such as the one that starts the app, waits for a listener. */
  subscribeToTaps(listener: (payload: NotificationPayload) => void): () => void;
}
