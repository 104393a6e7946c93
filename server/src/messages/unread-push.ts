import { SECOND_MS } from '@tele/contract/common';
import { sql } from 'kysely';
import { queueNotification } from '../notifications/queue';
import type { UnitOfWork } from '../platform/context';
import { matchAnyId } from '../platform/database/expressions';
import { handleRecurringJob } from '../platform/jobs/job';
import { runTransaction } from '../platform/transaction';
import { IS_UNREAD_MESSAGE } from './conversation-records';

/** A burst within this delay gives one push, and a message read within it gives none. */
export const PUSH_DELAY_MS = SECOND_MS;
/** Below the job runner's polling interval, so that every poll runs the job. */
const JOB_INTERVAL_MS = 500;
/** Small, because a new message waits for the lock on its conversation. */
const BATCH_SIZE = 20;

/** One job for all conversations: a job for each message would cost more than the message. */
export const unreadPushJob = handleRecurringJob(
  'messages.pushUnread',
  JOB_INTERVAL_MS,
  async ({ context, signal }) => {
    while ((await runTransaction(context, pushNextBatch)) === BATCH_SIZE) signal.throwIfAborted();
  },
);

/** Returns the number of conversations that were due. */
async function pushNextBatch(work: UnitOfWork): Promise<number> {
  const dueConversations = await work.db
    .selectFrom('conversations')
    .select('id')
    .where('pushDueAt', '<=', work.now)
    .orderBy('pushDueAt')
    .limit(BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  const conversationIds = dueConversations.map(({ id }) => id);
  if (conversationIds.length === 0) return 0;

  for (const { id, userIds } of await listRecipients(work, conversationIds)) {
    await queueNotification(work, { kind: 'message', subjectId: id, userIds });
  }
  await work.db
    .updateTable('conversations')
    .set((eb) => ({ notifiedPosition: eb.ref('lastPosition'), pushDueAt: null }))
    .where('id', '=', matchAnyId(conversationIds))
    .execute();
  return conversationIds.length;
}

/** For each conversation, the members with an unread message that no push has covered. */
function listRecipients(
  { db }: UnitOfWork,
  conversationIds: string[],
): Promise<{ id: string; userIds: string[] }[]> {
  return db
    .selectFrom('conversations')
    .innerJoin('conversationReads', 'conversationReads.conversationId', 'conversations.id')
    .select(['id', sql<string[]>`array_agg(user_id)`.as('userIds')])
    .where('id', '=', matchAnyId(conversationIds))
    .where(sql<boolean>`user_id = any(member_ids)`)
    .where(
      sql<boolean>`exists (
        select from messages where ${IS_UNREAD_MESSAGE} and position > notified_position
      )`,
    )
    .groupBy('id')
    .execute();
}
