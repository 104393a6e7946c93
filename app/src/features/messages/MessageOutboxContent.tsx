import type { ReactElement } from 'react';
import { useRow, useSession } from '../../sync/hooks';
import type { OutboxEntry } from '../../sync/outbox/entry';
import { Text } from '../../ui/Text';
import { listOutgoingMessages } from './outgoing-messages';
import { getConversationTitle } from './participants';
import { conversationTable } from './tables';
import { useMessageFormatter } from './use-message-formatter';

/** The full text is shown, because its conversation may no longer be accessible. */
export function MessageOutboxContent({ entry }: { entry: OutboxEntry }): ReactElement {
  const { userId } = useSession();
  const formatMessage = useMessageFormatter();
  const conversation = useRow(conversationTable, String(entry.input.conversationId));
  const [message] = listOutgoingMessages([entry], userId);
  return (
    <>
      {conversation && <Text variant="strong">{getConversationTitle(conversation, userId)}</Text>}
      {message && <Text selectable>{formatMessage(message, [])}</Text>}
    </>
  );
}
