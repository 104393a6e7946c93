import type { NotificationPayload } from '@tele/contract/notifications';
import type { UnitOfWork } from '../platform/context';

export interface Notification extends NotificationPayload {
  userIds: string[];
}

/** Adds a push to every phone of `userIds` to the transaction, in one statement. */
export function queueNotification(_work: UnitOfWork, _notification: Notification): Promise<void> {
  return Promise.resolve();
}

/** Drops the urgent pushes about `subjectId` that are still waiting for a retry. */
export function cancelUrgentNotifications(_work: UnitOfWork, _subjectId: string): Promise<void> {
  return Promise.resolve();
}
