import NativeAlerts from '@tele/modules/NativeAlerts';
import { notificationPayloadSchema, type NotificationPayload } from '@tele/contract/notifications';
import { Platform } from 'react-native';
import Config from 'react-native-config';
import {
  Notifications as NativeNotifications,
  type Notification,
} from 'react-native-notifications';
import {
  checkNotifications,
  requestNotifications,
  type NotificationOption,
  type NotificationsResponse,
} from 'react-native-permissions';
import {
  createTapBuffer,
  type NotificationPermission,
  type Notifications,
  type PushChannel,
} from '../notifications';

const HAS_CRITICAL_ALERTS = Config.IOS_CRITICAL_ALERTS === 'true';
const PERMISSION_OPTIONS: NotificationOption[] = HAS_CRITICAL_ALERTS
  ? ['alert', 'sound', 'criticalAlert']
  : ['alert', 'sound'];

export function createPhoneNotifications(): Notifications {
  presentForegroundPushes();
  return {
    subscribeToTaps: listenForTaps(),
    push: createPushChannel(),
    getPermission: async () => convertPermission(await checkNotifications()),
    requestPermission: async () =>
      convertPermission(await requestNotifications(PERMISSION_OPTIONS)),
    scheduleReminder: ({ id, title, body }, delayMs) =>
      NativeAlerts.scheduleReminder(id, title, body, delayMs),
    cancelReminder: (id) => NativeAlerts.cancelReminder(id),
  };
}

function createPushChannel(): PushChannel {
  const service = Platform.OS === 'ios' ? 'apns' : 'fcm';
  return {
    register(onToken) {
      const subscription = NativeNotifications.events().registerRemoteNotificationsRegistered(
        ({ deviceToken }) => onToken({ service, token: deviceToken }),
      );
      NativeAlerts.setPushEnabled(true);
      // On iOS this also shows the permission prompt.
      NativeNotifications.registerRemoteNotifications({ criticalAlert: HAS_CRITICAL_ALERTS });
      return () => subscription.remove();
    },
    unregister() {
      NativeAlerts.setPushEnabled(false);
      NativeNotifications.removeAllDeliveredNotifications();
    },
  };
}

function listenForTaps(): Notifications['subscribeToTaps'] {
  const { subscribeToTaps, reportTap } = createTapBuffer();
  function handleTap(notification: Notification | undefined): void {
    const payload = readPayload(notification);
    if (payload) reportTap(payload);
  }
  NativeNotifications.events().registerNotificationOpened((notification, complete) => {
    handleTap(notification);
    complete();
  });
  void NativeNotifications.getInitialNotification().then(handleTap);
  return subscribeToTaps;
}

/** Only iOS asks. On Android, AlertsPushNotification.kt applies the same rule. */
function presentForegroundPushes(): void {
  NativeNotifications.events().registerNotificationReceivedForeground((notification, complete) => {
    const kind = readPayload(notification)?.kind;
    const isShown = kind !== 'message' && kind !== 'call';
    complete({ alert: isShown, sound: isShown && !NativeAlerts.isSoundPlaying(), badge: false });
  });
}

function readPayload(notification: Notification | undefined): NotificationPayload | undefined {
  return notificationPayloadSchema.safeParse(notification?.payload).data;
}

async function convertPermission({
  status,
}: NotificationsResponse): Promise<NotificationPermission> {
  if (status === 'denied') return 'requestable';
  if (status !== 'granted') return 'blocked';
  return (await NativeAlerts.areUrgentPushesAudible()) ? 'granted' : 'silenced';
}
