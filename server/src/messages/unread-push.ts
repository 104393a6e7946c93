import { idSchema, SECOND_MS } from '@tele/contract/common';
import * as z from 'zod';
import { queueNotification } from '../notifications/queue';
import type { UnitOfWork } from '../platform/context';
import { matchAnyId } from '../platform/database/expressions';
import { handleJob, scheduleJob } from '../platform/jobs/job';
import { runTransaction } from '../platform/transaction';
import { IS_UNREAD_MESSAGE } from './conversation-records';

/** A burst within this delay gives one push, and a message read within it gives none. */
const PUSH_DELAY_MS = SECOND_MS;

const unreadPushJobType = {
  name: 'messages.pushUnread',
  payloadSchema: z.object({ conversationId: idSchema }),
};

/** The job covers every message that is stored before it runs. */
export function scheduleUnreadPush(work: UnitOfWork, conversationId: string): Promise<void> {
  const runAt = new Date(work.now.getTime() + PUSH_DELAY_MS);
  return scheduleJob(work, unreadPushJobType, { conversationId }, { runAt });
}

export const unreadPushJob = handleJob(
  unreadPushJobType,
  { concurrency: 2 },
  ({ context }, { conversationId }) =>
    runTransaction(context, (work) => pushUnreadMessages(work, conversationId)),
);

async function pushUnreadMessages(work: UnitOfWork, conversationId: string): Promise<void> {
  const { memberIds, lastPosition, notifiedPosition } = await work.db
    .selectFrom('conversations')
    .select(['memberIds', 'lastPosition', 'notifiedPosition'])
    .where('id', '=', conversationId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const recipients = await work.db
    .selectFrom('conversationReads')
    .innerJoin('messages', (join) => join.on(IS_UNREAD_MESSAGE))
    .select('userId')
    .distinct()
    .where('conversationReads.conversationId', '=', conversationId)
    .where('userId', '=', matchAnyId(memberIds))
    .where('position', '>', notifiedPosition)
    .execute();
  await work.db
    .updateTable('conversations')
    .set({ notifiedPosition: lastPosition })
    .where('id', '=', conversationId)
    .execute();
  if (recipients.length === 0) return;
  const userIds = recipients.map((recipient) => recipient.userId);
  await queueNotification(work, { kind: 'message', subjectId: conversationId, userIds });
}
