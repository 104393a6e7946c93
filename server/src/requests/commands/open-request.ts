import { getNextStatus, getRequestRole } from '@tele/contract/requests';
import { recordAuditEvent } from '../../platform/audit';
import type { UserWork } from '../../platform/context';
import { prepareQuery } from '../../platform/database/prepared-query';
import { emitEvent } from '../../platform/transaction';
import { lockRequest } from '../access';
import { addTimelineEvent, markRequestRead } from '../request-changes';
import type { RequestRow } from '../tables';

const OPENED_ACTION = 'request.opened';

const saveStatus = prepareQuery((db, { id, status, updatedAt }: RequestRow) =>
  db.updateTable('requests').set({ status, updatedAt }).where('id', '=', id),
);

const queryReads = prepareQuery(
  (db, { requestId, userId }: { requestId: string; userId: string }) =>
    db
      .selectFrom('requestReads')
      .select('version')
      .where('requestId', '=', requestId)
      .where('userId', '=', userId),
);

/** Audits every opening. The timeline shows only each expert's first, to stay readable. */
export async function openRequest(
  work: UserWork,
  { requestId, version }: { requestId: string; version: number },
): Promise<void> {
  const previousRequest = await lockRequest(work, requestId);
  const isExpert = getRequestRole(previousRequest.requesterId, work.user.id) === 'expert';
  const request = isExpert ? await markReceived(work, previousRequest) : previousRequest;

  if (request.status !== previousRequest.status || !(await hasOpenedBefore(work, requestId))) {
    await addTimelineEvent(work, request, { action: OPENED_ACTION });
  } else {
    await recordAuditEvent(work, {
      action: OPENED_ACTION,
      requestId,
      patientId: request.patientId,
    });
  }
  await markRequestRead(work, requestId, Math.min(version, request.version));
  await emitEvent(work, 'requestOpened', { request });
}

/** Keeps `version`: an opening gives the other participants nothing new to read. */
async function markReceived(work: UserWork, request: RequestRow): Promise<RequestRow> {
  const status = getNextStatus(request.status, 'open');
  if (!status) return request;
  const receivedRequest = { ...request, status, updatedAt: work.now };
  await saveStatus(work.db, receivedRequest);
  return receivedRequest;
}

async function hasOpenedBefore(work: UserWork, requestId: string): Promise<boolean> {
  const reads = await queryReads(work.db, { requestId, userId: work.user.id });
  return reads.length > 0;
}
