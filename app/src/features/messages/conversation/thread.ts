import { MINUTE_MS } from '@tele/contract/common';
import { countsAsUnread, type Conversation, type Message } from '@tele/contract/messages';
import { isSameDay } from 'date-fns/isSameDay';
import { uniqBy } from 'es-toolkit/array';
import type { OutboxEntry } from '../../../sync/outbox/entry';
import {
  getDeliveryMark,
  isAuthoredMessage,
  listOutgoingMessages,
  type DeliveryMark,
  type DisplayedMessage,
} from '../outgoing-messages';

/** Messages of one sender that are closer than this are drawn as one run. */
const RUN_GAP_MS = 5 * MINUTE_MS;

export interface ThreadItem {
  message: DisplayedMessage;
  mark: DeliveryMark | undefined;
  startsDay: boolean;
  startsRun: boolean;
  isFirstUnread: boolean;
}

interface ThreadInput {
  conversation: Conversation;
  /** Oldest first. */
  storedMessages: Message[];
  entries: readonly OutboxEntry[];
  userId: string;
  /** The read position when the conversation was opened, if it then had unread messages. */
  unreadAfterPosition?: number;
}

/** The stored messages, then those in the outbox. A message that is in both appears once. */
export function buildThread(input: ThreadInput): ThreadItem[] {
  const { conversation, storedMessages, entries, userId, unreadAfterPosition = Infinity } = input;
  const outgoingMessages = listOutgoingMessages(entries, userId).filter(
    ({ conversationId }) => conversationId === conversation.id,
  );
  const messages = uniqBy([...storedMessages, ...outgoingMessages], ({ id }) => id);
  const firstUnread = storedMessages.find(
    ({ position, senderId, content }) =>
      position > unreadAfterPosition && senderId !== userId && countsAsUnread(content),
  );

  return messages.map((message, index) => {
    const previous = messages[index - 1];
    const startsDay = !previous || !isSameDay(previous.sentAt, message.sentAt);
    const isFirstUnread = message === firstUnread;
    return {
      message,
      mark: getDeliveryMark(message, conversation, userId),
      startsDay,
      startsRun: startsDay || isFirstUnread || !isSameRun(previous, message),
      isFirstUnread,
    };
  });
}

function isSameRun(previous: DisplayedMessage, message: DisplayedMessage): boolean {
  return (
    previous.senderId === message.senderId &&
    isAuthoredMessage(previous) &&
    Date.parse(message.sentAt) - Date.parse(previous.sentAt) < RUN_GAP_MS
  );
}
