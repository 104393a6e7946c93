import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement, ReactNode } from 'react';
import { useStrings } from '../../../i18n/language';
import { useSession } from '../../../sync/hooks';
import { Banner } from '../../../ui/Banner';
import { BlockedSoundWarning } from './BlockedSoundWarning';
import { acknowledgeAlert, useRingingAlerts } from './ringing-alerts';
import { incomingStrings } from './strings';

export function LockScreenAlert(): ReactNode {
  const session = useSession();
  const alerts = useRingingAlerts();
  if (alerts.length === 0) return <BlockedSoundWarning />;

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
