import type { NotificationCategory, PushToken } from '@tele/contract/notifications';

declare module '../platform/database/tables' {
  interface Tables {
    pushTokens: PushToken & { sessionId: string; userId: string };
    mutedNotificationCategories: { userId: string; category: NotificationCategory };
  }
}
