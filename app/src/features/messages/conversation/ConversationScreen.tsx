import type { ReactElement } from 'react';
import { useAppNavigation, type ScreenProps } from '../../../runtime/navigation';
import { Slot } from '../../../runtime/Slot';
import { useSession } from '../../../sync/hooks';
import { Screen } from '../../../ui/Screen';
import { OfflineBanner } from '../../outbox/SyncBanners';
import { getConversationTitle } from '../participants';
import { useConversation } from '../use-conversations';
import { VoicePlayerScope } from '../voice/VoicePlayerScope';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { MissingConversation } from './MissingConversation';
import { RecipientsBar } from './RecipientsBar';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const navigation = useAppNavigation();
  return <ConversationPane {...route.params} onBack={() => navigation.goBack()} />;
}

interface Props {
  conversationId: string;
  /** Absent beside the list, which already has the offline banner. */
  onBack?: () => void;
}

export function ConversationPane({ conversationId, onBack }: Props): ReactElement {
  const { userId } = useSession();
  const conversation = useConversation(conversationId);
  if (!conversation) return <MissingConversation onBack={onBack} />;

  const title = getConversationTitle(conversation, userId);
  return (
    // The key keeps a draft or a recording from carrying over to another conversation.
    <VoicePlayerScope key={conversationId}>
      <Screen
        title={title}
        onBack={onBack}
        hasOwnScrolling
        headerActions={<Slot name="conversationHeaderAction" props={{ conversation, title }} />}
        pinned={
          <>
            <RecipientsBar conversation={conversation} />
            {onBack && <OfflineBanner />}
          </>
        }
        footer={<Composer conversationId={conversationId} />}
      >
        <MessageList conversation={conversation} />
      </Screen>
    </VoicePlayerScope>
  );
}
