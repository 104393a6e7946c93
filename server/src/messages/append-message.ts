import { ApiError } from '@tele/contract/api';
import {
  conversationRecordType,
  countsAsUnread,
  messageRecordType,
  type Message,
} from '@tele/contract/messages';
import { sql } from 'kysely';
import type { UnitOfWork } from '../platform/context';
import { canReadConversation } from './access';

type NewMessage = Pick<Message, 'id' | 'conversationId' | 'senderId' | 'content'>;

/** Returns false, and changes nothing, when the sender is not a member of the conversation. */
export async function appendMessage(
  work: UnitOfWork & { deviceAt?: Date | null },
  { id, conversationId, senderId, content }: NewMessage,
): Promise<boolean> {
  const { rows } = await sql<{ memberIds: string[]; isInserted: boolean }>`
    with conversation as (
      update conversations set last_position = last_position + 1, last_message_at = ${work.now}
      where id = ${conversationId} and ${canReadConversation(senderId)}
      returning *
    ), message as (
      insert into messages
        (conversation_id, position, id, sender_id, content, counts_as_unread, sent_at, device_at)
      select id, last_position, ${id}, ${senderId}, ${content}, ${countsAsUnread(content)},
        last_message_at, ${work.deviceAt ?? null}
      from conversation
      on conflict (id) do nothing
      returning id
    )
    select member_ids, exists (select from message) as is_inserted from conversation
  `.execute(work.db);
  const [result] = rows;
  if (!result) return false;
  if (!result.isInserted)
    throw new ApiError(409, 'duplicateMessage', `Message ${id} already exists`);

  work.feed.publishRecord(messageRecordType, id, result.memberIds);
  work.feed.publishRecord(conversationRecordType, conversationId, result.memberIds);
  return true;
}
