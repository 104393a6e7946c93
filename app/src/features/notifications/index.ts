import type { AppFeature } from '../../runtime/feature';
import { NotificationsWrapper } from './NotificationsWrapper';
import { notificationErrorLabels } from './strings';

export const notificationsFeature: AppFeature = {
  wrapper: NotificationsWrapper,
  onSignedOut: ({ notifications }) => notifications.push?.unregister(),
  labels: { errors: notificationErrorLabels },
};
