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

export function MessagesScreen({ route, navigation }: TabProps<'Messages'>): ReactElement {
  const strings = useStrings(listStrings);
  const isDeskWidth = useIsDeskWidth();
  const conversationId = route.params?.conversationId;
  const closeConversation = (): void => navigation.setParams({ conversationId: undefined });
  return (
    <SplitView
      onCloseDetail={conversationId ? closeConversation : undefined}
      list={<ConversationListPane selectedId={conversationId} />}
      detail={
        conversationId ? (
          <ConversationPane
            conversationId={conversationId}
            onBack={isDeskWidth ? undefined : closeConversation}
          />
        ) : (
          <EmptyState icon={MessageSquare} title={strings.selectConversation} />
        )
      }
    />
  );
}
