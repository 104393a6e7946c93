import { SECOND_MS } from '@tele/contract/common';
import { getRequestRole } from '@tele/contract/requests';
import { sql } from 'kysely';
import type { DomainEventHandlers, UserWork } from '../../platform/context';
import { prepareQuery } from '../../platform/database/prepared-query';
import type { RequestRow } from '../../requests/tables';

const insertActivity = prepareQuery((db, { id, targetGroupId, type, createdAt }: RequestRow) =>
  db
    .insertInto('requestActivity')
    .values({ requestId: id, groupId: targetGroupId, type, createdAt }),
);

const saveFirstDelays = prepareQuery(
  (_db, input: { requestId: string; delaySeconds: number; isAnswer: boolean }) => sql`
    update request_activity
    set seconds_to_open = coalesce(seconds_to_open, ${input.delaySeconds}),
      seconds_to_answer = case when ${input.isAnswer} then ${input.delaySeconds}::integer end
    where request_id = ${input.requestId} and seconds_to_answer is null
      and (seconds_to_open is null or ${input.isAnswer})`,
);

/** Keeps `request_activity` in step with the requests. To take or to reply is also to open. */
export const activityEventHandlers: DomainEventHandlers = {
  async requestCreated(work, { request }) {
    await insertActivity(work.db, request);
  },
  async requestRedirected(work, { request }) {
    await work.db
      .updateTable('requestActivity')
      .set({ groupId: request.targetGroupId })
      .where('requestId', '=', request.id)
      .execute();
  },
  requestOpened: (work, { request }) => recordFirstDelays(work, request, { isAnswer: false }),
  requestTaken: (work, { request }) => recordFirstDelays(work, request, { isAnswer: false }),
  replyAdded: (work, { request, reply }) =>
    recordFirstDelays(work, request, { isAnswer: reply.kind === 'opinion' }),
};

/** Only an expert's action on an open request counts, and only the first. */
async function recordFirstDelays(
  work: UserWork,
  request: RequestRow,
  { isAnswer }: { isAnswer: boolean },
): Promise<void> {
  if (request.isFinished || getRequestRole(request.requesterId, work.user.id) !== 'expert') return;
  const delayMs = Math.max(0, work.now.getTime() - request.createdAt.getTime());
  const delaySeconds = Math.round(delayMs / SECOND_MS);
  await saveFirstDelays(work.db, { requestId: request.id, delaySeconds, isAnswer });
}
