import { queueNotification } from '../notifications/queue';
import type { DomainEventHandlers, UnitOfWork } from '../platform/context';
import { findActiveOwnerId } from '../requests/access';
import type { RequestRow } from '../requests/tables';
import { endAlert, silenceAlert, startAlert } from './lifecycle';
import { listRecipientIds } from './recipients';

/** Who is told of each change to a request. Opening a request stops nothing. */
export const requestEventHandlers: DomainEventHandlers = {
  requestCreated: (work, { request }) => notifyTargetGroup(work, request),
  requestTaken: (work, { request }) => silenceAlert(work, request),
  requestFinished: (work, { request }) => endAlert(work, request),
  async requestRedirected(work, { request }) {
    await endAlert(work, request);
    await notifyTargetGroup(work, request);
  },
  async replyAdded(work, { request, reply }) {
    if (reply.kind === 'info') return notifyOfNewInformation(work, request);
    await endAlert(work, request);
    await queueNotification(work, {
      kind: 'reply',
      subjectId: request.id,
      userIds: [request.requesterId],
    });
  },
};

async function notifyTargetGroup(work: UnitOfWork, request: RequestRow): Promise<void> {
  if (request.urgency === 'urgent') return startAlert(work, request);
  const userIds = await listRecipientIds(work, request);
  await queueNotification(work, { kind: 'request', subjectId: request.id, userIds });
}

async function notifyOfNewInformation(work: UnitOfWork, request: RequestRow): Promise<void> {
  const ownerId = await findActiveOwnerId(work.db, request);
  const userIds = ownerId ? [ownerId] : await listRecipientIds(work, request);
  await queueNotification(work, { kind: 'reply', subjectId: request.id, userIds });
}
