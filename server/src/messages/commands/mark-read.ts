import { conversationRecordType } from '@tele/contract/messages';
import type { UserWork } from '../../platform/context';
import { lockConversation } from '../access';

/** The read position never moves back, so marks from several devices can arrive in any order. */
export async function markConversationRead(
  work: UserWork,
  { conversationId, position }: { conversationId: string; position: number },
): Promise<void> {
  const { lastPosition, memberIds } = await lockConversation(work, conversationId);
  const ownRead = { conversationId, userId: work.user.id };
  const readPosition = Math.min(position, lastPosition);
  const { readPosition: previousPosition } = await work.db
    .selectFrom('conversationReads')
    .select('readPosition')
    .where((eb) => eb.and(ownRead))
    .executeTakeFirstOrThrow();
  if (readPosition <= previousPosition) return;

  await work.db
    .updateTable('conversationReads')
    .set({ readPosition })
    .where((eb) => eb.and(ownRead))
    .execute();
  // Only the senders show a read mark. Telling all members would cost their number squared.
  const senders = await work.db
    .selectFrom('messages')
    .select('senderId')
    .distinct()
    .where('conversationId', '=', conversationId)
    .where((eb) => eb.between('position', previousPosition + 1, readPosition))
    .execute();
  const senderIds = senders.map((row) => row.senderId).filter((id) => memberIds.includes(id));
  work.feed.publishRecord(conversationRecordType, conversationId, [work.user.id, ...senderIds]);
}
