import { messageRoutes, type Conversation } from '@tele/contract/messages';
import { filterEntriesByRoute, type OutboxEntry } from '../../sync/outbox/entry';
import type { UserSession } from '../../sync/user-session';

export function markConversationRead(
  { outbox }: UserSession,
  conversationId: string,
  position: number,
): Promise<void> {
  return outbox.enqueueCommand(
    messageRoutes.markConversationRead,
    { conversationId, position },
    {
      // Not the stream of the messages, where a failed one would hold the mark back.
      stream: `conversation-read/${conversationId}`,
      isBackground: true,
    },
  );
}

/** Applies the read marks that are still in the outbox, so that counts clear without a network. */
export function applyPendingReadMarks(
  conversations: readonly Conversation[],
  entries: readonly OutboxEntry[],
): Conversation[] {
  const marks = filterEntriesByRoute(entries, messageRoutes.markConversationRead);
  const positionsById = new Map(marks.map(({ input }) => [input.conversationId, input.position]));
  return conversations.map((conversation) => {
    const readPosition = positionsById.get(conversation.id) ?? 0;
    if (readPosition <= conversation.readPosition) return conversation;
    const laterCount = Math.max(0, (conversation.lastMessage?.position ?? 0) - readPosition);
    const unreadCount = Math.min(conversation.unreadCount, laterCount);
    return { ...conversation, readPosition, unreadCount };
  });
}
