import ChevronRight from 'lucide-react-native/icons/chevron-right';
import KeyRound from 'lucide-react-native/icons/key-round';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../i18n/language';
import type { SlotProps } from '../../runtime/feature';
import { useAppNavigation } from '../../runtime/navigation';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { authenticatorStrings } from './authenticator/strings';
import { deviceStrings } from './devices/strings';
import { passwordStrings } from './password/strings';

export function SecurityMenu({ profile }: SlotProps['profileSection']): ReactElement {
  const navigation = useAppNavigation();
  const password = useStrings(passwordStrings);
  const authenticator = useStrings(authenticatorStrings);
  const devices = useStrings(deviceStrings);
  const chevron = <Icon icon={ChevronRight} color="muted" />;
  return (
    <View>
      <ListRow
        icon={KeyRound}
        title={password.change}
        accessory={chevron}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <ListRow
        icon={ShieldCheck}
        title={authenticator.title}
        subtitle={profile.mfaEnabled ? authenticator.enabled : authenticator.disabled}
        accessory={chevron}
        onPress={() => navigation.navigate('Authenticator')}
      />
      <ListRow
        icon={MonitorSmartphone}
        title={devices.title}
        accessory={chevron}
        onPress={() => navigation.navigate('Devices')}
      />
    </View>
  );
}
