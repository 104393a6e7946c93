import type { Conversation } from '@tele/contract/messages';
import { useMemo } from 'react';
import { useRows } from '../../sync/hooks';
import { outboxTable } from '../../sync/outbox/entry';
import { applyPendingReadMarks } from './read-marks';
import { conversationTable } from './tables';

export function useConversations(): Conversation[] {
  const conversations = useRows(conversationTable);
  const entries = useRows(outboxTable);
  return useMemo(() => applyPendingReadMarks(conversations, entries), [conversations, entries]);
}

export function useConversation(conversationId: string): Conversation | undefined {
  return useConversations().find(({ id }) => id === conversationId);
}
