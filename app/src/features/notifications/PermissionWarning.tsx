import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useDevice } from '../../device/context';
import { useStrings } from '../../i18n/language';
import { useAsyncAction } from '../../runtime/use-async-action';
import { Banner } from '../../ui/Banner';
import { useNotificationPermission } from './permission';
import { notificationStrings } from './strings';

export function PermissionWarning(): ReactNode {
  const strings = useStrings(notificationStrings);
  const { openSettings } = useDevice();
  const { permission, enableNotifications } = useNotificationPermission();
  const enabling = useAsyncAction(enableNotifications);
  if (permission === undefined || permission === 'granted') return null;
  if (permission === 'blocked' && !openSettings) {
    return <Banner tone="warning" icon={BellOff} message={strings.blockedInBrowser} />;
  }
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      message={
        enabling.errorMessage ?? (permission === 'silenced' ? strings.silenced : strings.turnedOff)
      }
      action={{ label: strings.turnOn, onPress: enabling.run }}
    />
  );
}
