import { MINUTE_MS, SECOND_MS } from '@tele/contract/common';
import { messageRoutes, type Conversation, type Message } from '@tele/contract/messages';
import { sortBy } from 'es-toolkit/array';
import { v4 as generateUuid } from 'uuid';
import {
  filterEntriesByRoute,
  isPendingEntry,
  outboxTable,
  type OutboxEntry,
  type RetryPolicy,
} from '../../sync/outbox/entry';
import { deleteRow } from '../../sync/tables';
import type { SessionService, UserSession } from '../../sync/user-session';
import { getConversationStream, messageDraftTable, messageTable } from './tables';

export const MESSAGE_RETRY_POLICY = {
  backoffMs: [SECOND_MS, 3 * SECOND_MS, 10 * SECOND_MS],
  timeoutMs: 2 * MINUTE_MS,
} satisfies RetryPolicy;

/** A message that is still in the outbox. */
interface OutgoingMessage extends Omit<Message, 'position'> {
  entry: OutboxEntry;
}

export type DisplayedMessage = Message | OutgoingMessage;
export type DeliveryMark = 'sending' | 'failed' | 'sent' | 'read';

/** Queues `body` and deletes the conversation's draft, in one write. */
export function sendTextMessage(
  { outbox }: UserSession,
  conversationId: string,
  body: string,
): Promise<void> {
  return outbox.enqueueCommand(
    messageRoutes.sendMessage,
    { conversationId, messageId: generateUuid(), body },
    {
      stream: getConversationStream(conversationId),
      retryPolicy: MESSAGE_RETRY_POLICY,
      relatedChanges: [deleteRow(messageDraftTable, conversationId)],
    },
  );
}

/** The messages among `entries`, oldest first. */
export function listOutgoingMessages(
  entries: readonly OutboxEntry[],
  senderId: string,
): OutgoingMessage[] {
  const texts = filterEntriesByRoute(entries, messageRoutes.sendMessage).map((entry) => ({
    entry,
    content: { kind: 'text', body: entry.input.body } as const,
  }));
  const voiceNotes = filterEntriesByRoute(entries, messageRoutes.sendVoiceNote).map((entry) => ({
    entry,
    content: { kind: 'voice', durationMs: entry.input.durationMs } as const,
  }));
  return sortBy([...texts, ...voiceNotes], [({ entry }) => entry.sequence]).map(
    ({ entry, content }) => ({
      id: entry.input.messageId,
      conversationId: entry.input.conversationId,
      sentAt: entry.createdAt,
      senderId,
      content,
      entry,
    }),
  );
}

/** False for the entries that the server writes, such as a missed call. */
export function isAuthoredMessage({ content }: DisplayedMessage): boolean {
  return content.kind === 'text' || content.kind === 'voice';
}

/** Only the user's own messages have a mark. */
export function getDeliveryMark(
  message: DisplayedMessage,
  conversation: Conversation,
  userId: string,
): DeliveryMark | undefined {
  if (message.senderId !== userId || !isAuthoredMessage(message)) return undefined;
  if ('position' in message) {
    return message.position <= conversation.readByOthersPosition ? 'read' : 'sent';
  }
  if (isPendingEntry(message.entry)) return 'sending';
  return message.entry.state === 'sent' ? 'sent' : 'failed';
}

/** A message whose response was lost still arrives by the feed, and then needs no Retry. */
export const deleteDeliveredEntries: SessionService = ({ store, userId }) =>
  store.addTrigger([messageTable], () =>
    listOutgoingMessages(store.listRows(outboxTable), userId)
      .filter(({ id }) => store.getRow(messageTable, id))
      .map(({ entry }) => deleteRow(outboxTable, entry.id)),
  );
