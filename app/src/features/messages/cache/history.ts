import { messageRoutes, type Conversation, type Message } from '@tele/contract/messages';
import { putRow } from '../../../sync/tables';
import type { UserSession } from '../../../sync/user-session';
import { conversationTable, messageTable } from '../tables';

export interface History {
  /** The latest cached messages up to the first gap, oldest first. */
  messages: Message[];
  isMissingLatest: boolean;
  hasOlder: boolean;
}

export function buildHistory(conversation: Conversation, cache: readonly Message[]): History {
  const { id, firstPosition, lastMessage } = conversation;
  const cachedMessages = cache
    .filter((message) => message.conversationId === id && message.position >= firstPosition)
    .sort((left, right) => left.position - right.position);
  const newestPosition = cachedMessages.at(-1)?.position ?? 0;
  const consecutiveMessages = cachedMessages.filter(
    ({ position }, index) => newestPosition - position === cachedMessages.length - 1 - index,
  );
  const messages = cachedMessages.length === 0 && lastMessage ? [lastMessage] : consecutiveMessages;
  return {
    messages,
    isMissingLatest: newestPosition < (lastMessage?.position ?? 0),
    hasOlder: (messages[0]?.position ?? firstPosition) > firstPosition,
  };
}

/** Fetches the latest page if the cache lacks it, and otherwise the page before the cached ones. */
export async function loadNextPage(
  { api, store }: UserSession,
  conversation: Conversation,
): Promise<void> {
  const history = buildHistory(conversation, store.listRows(messageTable));
  const { messages } = await api.callRoute(messageRoutes.listMessages, {
    conversationId: conversation.id,
    beforePosition: history.isMissingLatest ? undefined : history.messages[0]?.position,
  });
  await store.write(messages.map((message) => putRow(messageTable, message.id, message)));
}

/** Saves a conversation that the server has just returned, unless the feed already delivered it. */
export function cacheConversation(
  { store }: UserSession,
  conversation: Conversation,
): Promise<void> {
  return store.write(() =>
    store.getRow(conversationTable, conversation.id)
      ? []
      : [putRow(conversationTable, conversation.id, conversation)],
  );
}
