import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useConnectionStatus } from '../../../sync/hooks';
import { EmptyState, LoadingState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { conversationStrings } from './strings';

/** A tapped push can open a conversation before the feed has delivered it. */
export function MissingConversation({ onBack }: { onBack?: () => void }): ReactElement {
  const strings = useStrings(conversationStrings);
  const status = useConnectionStatus();
  return (
    <Screen title={strings.conversation} onBack={onBack}>
      {status === 'connecting' && <LoadingState />}
      {status === 'offline' && <EmptyState icon={WifiOff} title={strings.notLoaded} />}
      {status === 'online' && <EmptyState icon={MessageSquareOff} title={strings.unavailable} />}
    </Screen>
  );
}
