import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../i18n/language';
import { Icon, type IconComponent } from '../../ui/Icon';
import type { ColorName } from '../../ui/tokens';
import type { DeliveryMark } from './outgoing-messages';
import { messageStrings } from './strings';

const ICONS_BY_MARK: Record<DeliveryMark, { icon: IconComponent; color: ColorName }> = {
  sending: { icon: Clock, color: 'muted' },
  failed: { icon: CircleAlert, color: 'danger' },
  sent: { icon: Check, color: 'muted' },
  read: { icon: CheckCheck, color: 'accent' },
};

/** Set `isDecorative` where the mark's word stands beside it. */
export function DeliveryMarkIcon({
  mark,
  isDecorative,
}: {
  mark: DeliveryMark;
  isDecorative?: boolean;
}): ReactElement {
  const strings = useStrings(messageStrings);
  return (
    <View role="img" aria-label={strings.marks[mark]} aria-hidden={isDecorative}>
      <Icon {...ICONS_BY_MARK[mark]} size="sm" />
    </View>
  );
}
