import type { Message } from '@tele/contract/messages';
import { orderBy, partition } from 'es-toolkit/array';
import type { LocalStore } from '../../../sync/local-store';
import { conversationTable, messageTable, openConversationTable } from '../tables';

export const MAX_CACHED_PER_CONVERSATION = 200;
export const MAX_CACHED_MESSAGES = 3000;

/** The messages beyond the cache's limits, and those of conversations that the user has lost. */
export function listExcessMessages(store: LocalStore): Message[] {
  const openIds = store.listRows(openConversationTable);
  const lastPositions = new Map(
    store
      .listRows(conversationTable)
      .map(({ id, lastMessage }) => [id, lastMessage?.position ?? 0]),
  );
  const candidates = store
    .listRows(messageTable)
    .filter(({ conversationId }) => !openIds.includes(conversationId));
  const [recentMessages, excessMessages] = partition(candidates, ({ conversationId, position }) => {
    const lastPosition = lastPositions.get(conversationId);
    return lastPosition !== undefined && position > lastPosition - MAX_CACHED_PER_CONVERSATION;
  });
  if (recentMessages.length <= MAX_CACHED_MESSAGES) return excessMessages;

  const newestFirst = orderBy(recentMessages, ['sentAt', 'position'], ['desc', 'desc']);
  return [...excessMessages, ...newestFirst.slice(MAX_CACHED_MESSAGES)];
}
