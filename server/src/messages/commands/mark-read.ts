import { conversationRecordType } from '@tele/contract/messages';
import { sql } from 'kysely';
import type { UserWork } from '../../platform/context';
import { prepareQuery } from '../../platform/database/prepared-query';
import { lockConversation } from '../access';

/** Returns the senders of the messages that become read: the select sees the previous position. */
const advanceReadPosition = prepareQuery(
  (_db, input: { conversationId: string; userId: string; readPosition: number }) => {
    const isOwnRead = sql`conversation_id = ${input.conversationId} and user_id = ${input.userId}`;
    return sql<{ senderId: string }>`
      with advanced as (
        update conversation_reads set read_position = ${input.readPosition}
        where ${isOwnRead} and read_position < ${input.readPosition}
      )
      select distinct sender_id from messages
      where conversation_id = ${input.conversationId} and position <= ${input.readPosition}
        and position > (select read_position from conversation_reads where ${isOwnRead})`;
  },
);

/** The read position never moves back, so marks from several devices can arrive in any order. */
export async function markConversationRead(
  work: UserWork,
  { conversationId, position }: { conversationId: string; position: number },
): Promise<void> {
  const { lastPosition, memberIds } = await lockConversation(work, conversationId);
  const userId = work.user.id;
  const readPosition = Math.min(position, lastPosition);
  const senders = await advanceReadPosition(work.db, { conversationId, userId, readPosition });
  if (senders.length === 0) return;

  // Only the senders show a read mark. Telling all members would cost their number squared.
  const senderIds = senders.map((row) => row.senderId).filter((id) => memberIds.includes(id));
  work.feed.publishRecord(conversationRecordType, conversationId, [userId, ...senderIds]);
}
