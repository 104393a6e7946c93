import { SECOND_MS } from '@tele/contract/common';
import { getRequestRole } from '@tele/contract/requests';
import type { DomainEventHandlers, UserWork } from '../../platform/context';
import type { RequestRow } from '../../requests/tables';

/** Keeps `request_activity` in step with the requests. To take or to reply is also to open. */
export const activityEventHandlers: DomainEventHandlers = {
  async requestCreated(work, { request }) {
    const { id: requestId, targetGroupId: groupId, type, createdAt } = request;
    await work.db
      .insertInto('requestActivity')
      .values({ requestId, groupId, type, createdAt })
      .execute();
  },
  async requestRedirected(work, { request }) {
    await work.db
      .updateTable('requestActivity')
      .set({ groupId: request.targetGroupId })
      .where('requestId', '=', request.id)
      .execute();
  },
  requestOpened: (work, { request }) => recordFirstDelay(work, request, 'secondsToOpen'),
  requestTaken: (work, { request }) => recordFirstDelay(work, request, 'secondsToOpen'),
  async replyAdded(work, { request, reply }) {
    await recordFirstDelay(work, request, 'secondsToOpen');
    if (reply.kind === 'opinion') await recordFirstDelay(work, request, 'secondsToAnswer');
  },
};

/** Only an expert's action on an open request counts, and only the first. */
async function recordFirstDelay(
  work: UserWork,
  request: RequestRow,
  column: 'secondsToOpen' | 'secondsToAnswer',
): Promise<void> {
  if (request.isFinished || getRequestRole(request.requesterId, work.user.id) !== 'expert') return;
  const delayMs = Math.max(0, work.now.getTime() - request.createdAt.getTime());
  await work.db
    .updateTable('requestActivity')
    .set(column, Math.round(delayMs / SECOND_MS))
    .where('requestId', '=', request.id)
    .where(column, 'is', null)
    .execute();
}
