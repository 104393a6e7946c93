import VolumeX from 'lucide-react-native/icons/volume-x';
import { useSyncExternalStore, type ReactNode } from 'react';
import type { Alarm } from '../../../device/alarm';
import { useDevice } from '../../../device/context';
import { useStrings } from '../../../i18n/language';
import { Banner } from '../../../ui/Banner';
import { useDutyEnd } from '../duty/use-duty-end';
import { incomingStrings } from './strings';

export function BlockedSoundWarning(): ReactNode {
  const isOnDuty = useDutyEnd() !== undefined;
  return isOnDuty && <BlockedSoundBanner />;
}

export function BlockedSoundBanner(): ReactNode {
  const { autoplayBlock } = useDevice().alarm;
  return autoplayBlock && <AutoplayBanner {...autoplayBlock} />;
}

function AutoplayBanner({ subscribe, isActive }: NonNullable<Alarm['autoplayBlock']>): ReactNode {
  const strings = useStrings(incomingStrings);
  const isBlocked = useSyncExternalStore(subscribe, isActive);
  return isBlocked && <Banner tone="warning" icon={VolumeX} message={strings.clickForSound} />;
}
