import { ApiError } from '@tele/contract/api';
import { countsAsUnread, messageRecordType, type Message } from '@tele/contract/messages';
import { sql } from 'kysely';
import type { UnitOfWork } from '../platform/context';
import { prepareQuery } from '../platform/database/prepared-query';
import type { Tables } from '../platform/database/tables';
import { canReadConversation } from './access';
import { PUSH_DELAY_MS } from './unread-push';

type NewMessage = Pick<Message, 'id' | 'conversationId' | 'senderId' | 'content'>;

type InsertInput = Omit<Tables['messages'], 'position'> & { pushDueAt: Date };

interface InsertResult {
  memberIds: string[];
  isInserted: boolean;
}

/** A sender who had unread messages keeps them: this one may have been written offline. */
const insertMessage = prepareQuery(
  (_db, message: InsertInput) => sql<InsertResult>`
    with conversation as (
      update conversations
      set last_position = last_position + 1,
        last_message_at = greatest(last_message_at, ${message.sentAt}),
        push_due_at = coalesce(push_due_at, ${message.pushDueAt})
      where id = ${message.conversationId} and ${canReadConversation(message.senderId)}
      returning id, member_ids, last_position, last_message_at
    ), message as (
      insert into messages
        (conversation_id, position, sent_at, id, sender_id, content, counts_as_unread, device_at)
      select id, last_position, last_message_at, ${message.id}, ${message.senderId},
        ${message.content}, ${message.countsAsUnread}, ${message.deviceAt}
      from conversation
      on conflict (id) do nothing
      returning id
    ), sender_read as (
      update conversation_reads set read_position = last_position from conversation
      where conversation_id = conversation.id and user_id = ${message.senderId}
        and read_position = last_position - 1
    )
    select member_ids, exists (select from message) as is_inserted from conversation`,
);

/** Returns false, and changes nothing, when the sender is not a member of the conversation. */
export async function appendMessage(
  work: UnitOfWork & { deviceAt?: Date | null },
  message: NewMessage,
): Promise<boolean> {
  const [result] = await insertMessage(work.db, {
    ...message,
    countsAsUnread: countsAsUnread(message.content),
    sentAt: work.now,
    deviceAt: work.deviceAt ?? null,
    pushDueAt: new Date(work.now.getTime() + PUSH_DELAY_MS),
  });
  if (!result) return false;
  if (!result.isInserted) {
    throw new ApiError(409, 'duplicateMessage', `Message ${message.id} already exists`);
  }

  // The conversation's record is far larger, so each device advances its own copy instead.
  work.feed.publishRecord(messageRecordType, message.id, result.memberIds);
  return true;
}
