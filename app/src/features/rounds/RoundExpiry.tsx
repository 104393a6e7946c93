import { HOUR_MS, MINUTE_MS } from '@tele/contract/common';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useStrings } from '../../i18n/language';
import { useAppNavigation } from '../../runtime/navigation';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { roundStrings } from './strings';
import { useRoundItems } from './use-round-items';

const WARNING_PERIOD_MS = 12 * HOUR_MS;

export function TimeLeftBadge({ remainingMs }: { remainingMs: number }): ReactElement {
  const strings = useStrings(roundStrings);
  const minutes = Math.ceil(remainingMs / MINUTE_MS);
  const duration = minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h`;
  if (remainingMs > WARNING_PERIOD_MS)
    return <Badge icon={Clock} label={strings.timeLeft(duration)} />;
  return <Badge tone="warning" icon={TriangleAlert} label={strings.erasedIn(duration)} />;
}

export function RoundExpiryBanner(): ReactNode {
  const navigation = useAppNavigation();
  const strings = useStrings(roundStrings);
  const expiringItems = useRoundItems().filter(
    ({ isUsedUp, remainingMs }) => !isUsedUp && remainingMs <= WARNING_PERIOD_MS,
  );
  if (expiringItems.length === 0) return null;
  return (
    <Banner
      tone="warning"
      message={strings.expiryWarning(expiringItems.length)}
      action={{ label: strings.show, onPress: () => navigation.navigate('Round') }}
    />
  );
}
