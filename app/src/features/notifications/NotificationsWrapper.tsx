import { NavigationContainerRefContext } from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useDevice } from '../../device/context';
import type { NotificationPermission } from '../../device/notifications';
import { useLanguage } from '../../i18n/language';
import { useFeatures } from '../../runtime/feature';
import { useAppNavigation } from '../../runtime/navigation';
import { ContentCoveredContext } from '../../runtime/visibility';
import { useConnectionStatus, useSession } from '../../sync/hooks';
import { NotificationPermissionProvider, usePermissionState } from './permission';
import { syncPushToken } from './push-registration';

export function NotificationsWrapper({ children }: PropsWithChildren): ReactElement {
  const permissionState = usePermissionState();
  usePushRegistration(permissionState.permission);
  useTapHandling();
  return (
    <NotificationPermissionProvider value={permissionState}>
      {children}
    </NotificationPermissionProvider>
  );
}

/** Runs again on each reconnection, because obtaining a token needs the network too. */
function usePushRegistration(permission: NotificationPermission | undefined): void {
  const { push } = useDevice().notifications;
  const { api } = useSession();
  const language = useLanguage();
  const isOnline = useConnectionStatus() === 'online';
  useEffect(() => {
    if (!push || !permission || !isOnline) return undefined;
    const canShowPushes = permission === 'granted' || permission === 'silenced';
    return syncPushToken(api, push, { language, canShowPushes });
  }, [api, push, language, permission, isOnline]);
}

function useTapHandling(): void {
  const { notifications } = useDevice();
  const session = useSession();
  const features = useFeatures();
  const navigation = useAppNavigation();
  const isLocked = useContext(ContentCoveredContext);
  const isNavigationReady = useIsNavigationReady();
  useEffect(() => {
    if (isLocked || !isNavigationReady) return undefined;
    return notifications.subscribeToTaps(({ kind, subjectId }) => {
      for (const feature of features) {
        feature.notificationTapHandlers?.[kind]?.(navigation, subjectId, session);
      }
    });
  }, [notifications, session, features, navigation, isLocked, isNavigationReady]);
}

function useIsNavigationReady(): boolean {
  const container = useContext(NavigationContainerRefContext);
  if (!container) throw new Error('NavigationContainer is missing above this component');
  const subscribe = useCallback(
    (listener: () => void) => container.addListener('ready', listener),
    [container],
  );
  return useSyncExternalStore(subscribe, () => container.isReady());
}
