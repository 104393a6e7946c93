import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import type { TabProps } from '../../../runtime/navigation';
import { EmptyState } from '../../../ui/EmptyState';
import { SplitView } from '../../../ui/SplitView';
import { useIsDeskWidth } from '../../../ui/theme';
import { ConversationPane } from '../conversation/ConversationScreen';
import { ConversationListPane } from './ConversationListPane';
import { listStrings } from './strings';

export function MessagesScreen({ route }: TabProps<'Messages'>): ReactElement {
  const strings = useStrings(listStrings);
  const isDeskWidth = useIsDeskWidth();
  const conversationId = route.params?.conversationId;
  return (
    <SplitView
      list={<ConversationListPane selectedId={isDeskWidth ? conversationId : undefined} />}
      detail={
        conversationId ? (
          <ConversationPane conversationId={conversationId} />
        ) : (
          <EmptyState icon={MessageSquare} title={strings.selectConversation} />
        )
      }
    />
  );
}
