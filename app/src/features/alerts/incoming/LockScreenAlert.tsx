import Siren from 'lucide-react-native/icons/siren';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useStrings } from '../../../i18n/language';
import { useConnectionStatus, useSession } from '../../../sync/hooks';
import { Banner } from '../../../ui/Banner';
import { useDutyEnd } from '../duty/use-duty-end';
import { BlockedSoundBanner } from './BlockedSoundWarning';
import { acknowledgeAlert, useRingingAlerts } from './ringing-alerts';
import { incomingStrings } from './strings';

export function LockScreenAlert(): ReactNode {
  const session = useSession();
  const alerts = useRingingAlerts();
  const isOnDuty = useDutyEnd() !== undefined;
  const isOffline = useConnectionStatus() === 'offline';
  if (alerts.length === 0) return isOnDuty && <CannotRingBanner isOffline={isOffline} />;

  function silenceAlerts(): void {
    for (const alert of alerts) acknowledgeAlert(session, alert.id);
  }
  return <UnlockToSeeBanner onSilence={silenceAlerts} />;
}

export function UnlockToSeeBanner({ onSilence }: { onSilence: () => void }): ReactElement {
  const strings = useStrings(incomingStrings);
  return (
    <Banner
      tone="danger"
      icon={Siren}
      message={strings.unlockToSee}
      action={{ label: strings.silence, onPress: onSilence }}
    />
  );
}

export function CannotRingBanner({ isOffline }: { isOffline: boolean }): ReactElement {
  const strings = useStrings(incomingStrings);
  if (isOffline) return <Banner tone="warning" icon={WifiOff} message={strings.offline} />;
  return <BlockedSoundBanner />;
}
