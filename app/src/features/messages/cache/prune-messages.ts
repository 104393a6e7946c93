import type { Message } from '@tele/contract/messages';
import { orderBy, partition } from 'es-toolkit/array';
import type { LocalStore } from '../../../sync/local-store';
import { deleteRow } from '../../../sync/tables';
import type { SessionService } from '../../../sync/user-session';
import { conversationTable, messageTable, openConversationTable } from '../tables';

export const MAX_CACHED_PER_CONVERSATION = 200;
export const MAX_CACHED_MESSAGES = 3000;

/** Bounds the cache, and erases the messages of a conversation that the user can no longer read. */
export const pruneMessages: SessionService = ({ store }) => {
  function deleteExcessMessages(): void {
    store
      .write(() => listExcessMessages(store).map(({ id }) => deleteRow(messageTable, id)))
      // The next change prunes again.
      .catch(() => undefined);
  }
  // Each new message changes its conversation, and history is paged only while one is open.
  const subscriptions = [conversationTable, openConversationTable].map((table) =>
    store.subscribe(table, deleteExcessMessages),
  );
  deleteExcessMessages();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
};

function listExcessMessages(store: LocalStore): Message[] {
  const openIds = store.listRows(openConversationTable);
  const lastPositions = new Map(
    store.listRows(conversationTable).map(({ id, lastMessage }) => [id, lastMessage?.position]),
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
