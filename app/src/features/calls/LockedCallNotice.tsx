import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/language';
import { Banner } from '../../ui/Banner';
import { useIncomingCall } from './active-calls';
import { callStrings } from './strings';

export function LockedCallNotice(): ReactNode {
  const strings = useStrings(callStrings);
  const incoming = useIncomingCall();
  return incoming && <Banner tone="accent" icon={Phone} message={strings.unlockToAnswer} />;
}
