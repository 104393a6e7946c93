import { notificationRoutes } from '@tele/contract/notifications';
import type { AccessProbe } from '../scenario';

const { registerPushToken, unregisterPushToken, setNotificationMuted } = notificationRoutes;

export const probes: AccessProbe[] = [
  {
    route: registerPushToken,
    expected: 'ownDataOnly',
    callAsOutsider: ({ outsider }) =>
      outsider.callRoute(registerPushToken, { service: 'fcm', token: 'outsider', language: 'en' }),
  },
  {
    route: unregisterPushToken,
    expected: 'ownDataOnly',
    callAsOutsider: ({ outsider }) => outsider.callRoute(unregisterPushToken, {}),
  },
  {
    route: setNotificationMuted,
    expected: 'ownDataOnly',
    callAsOutsider: ({ outsider }) =>
      outsider.callRoute(setNotificationMuted, { category: 'messages', isMuted: true }),
  },
];
