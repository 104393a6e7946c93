import {
  countsAsUnread,
  MAX_UNREAD_COUNT,
  type Conversation,
  type Message,
} from '@tele/contract/messages';
import { sortBy } from 'es-toolkit/array';
import type { LocalStore } from '../../../sync/local-store';
import { deleteRow, putRow } from '../../../sync/tables';
import type { SessionService } from '../../../sync/user-session';
import { conversationTable, messageTable, openConversationTable } from '../tables';
import { listExcessMessages } from './limits';

/** Applies new messages to their conversations, then deletes what exceeds the cache's limits. */
export const maintainMessageCache: SessionService = ({ store, userId }) =>
  store.addTrigger([messageTable, conversationTable, openConversationTable], () => [
    ...listAdvancedConversations(store, userId).map((row) =>
      putRow(conversationTable, row.id, row),
    ),
    ...listExcessMessages(store).map(({ id }) => deleteRow(messageTable, id)),
  ]);

/** A conversation's record is exact up to its `lastMessage`, and is not resent for later ones. */
function listAdvancedConversations(store: LocalStore, userId: string): Conversation[] {
  const storedById = new Map(store.listRows(conversationTable).map((row) => [row.id, row]));
  const newMessages = store.listRows(messageTable).filter(({ conversationId, position }) => {
    const conversation = storedById.get(conversationId);
    return conversation !== undefined && position >= getNextPosition(conversation);
  });

  const advancedById = new Map<string, Conversation>();
  for (const message of sortBy(newMessages, ['position'])) {
    const { conversationId } = message;
    const conversation = advancedById.get(conversationId) ?? storedById.get(conversationId);
    if (conversation && message.position === getNextPosition(conversation)) {
      advancedById.set(conversationId, applyMessage(conversation, message, userId));
    }
  }
  return [...advancedById.values()];
}

function getNextPosition({ lastMessage, firstPosition }: Conversation): number {
  return lastMessage ? lastMessage.position + 1 : firstPosition;
}

function applyMessage(conversation: Conversation, message: Message, userId: string): Conversation {
  const isUnread = message.senderId !== userId && countsAsUnread(message.content);
  return {
    ...conversation,
    lastMessage: message,
    lastMessageAt: message.sentAt,
    unreadCount: Math.min(conversation.unreadCount + (isUnread ? 1 : 0), MAX_UNREAD_COUNT),
  };
}
