import type { Language } from '@tele/contract/common';
import type { NotificationCategory, PushToken } from '@tele/contract/notifications';

export interface PushTokenRow extends PushToken {
  sessionId: string;
  userId: string;
  language: Language;
}

declare module '../platform/database/tables' {
  interface Tables {
    pushTokens: PushTokenRow;
    mutedNotificationCategories: { userId: string; category: NotificationCategory };
  }
}
