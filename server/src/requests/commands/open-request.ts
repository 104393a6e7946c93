import { getNextStatus, getRequestRole } from '@tele/contract/requests';
import { recordAuditEvent } from '../../platform/audit';
import type { UserWork } from '../../platform/context';
import { emitEvent } from '../../platform/transaction';
import { lockRequest } from '../access';
import { addTimelineEvent, markRequestRead } from '../request-changes';
import type { RequestRow } from '../tables';

const OPENED_ACTION = 'request.opened';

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
  return work.db
    .updateTable('requests')
    .set({ status, updatedAt: work.now })
    .where('id', '=', request.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function hasOpenedBefore(work: UserWork, requestId: string): Promise<boolean> {
  const read = await work.db
    .selectFrom('requestReads')
    .select('version')
    .where('requestId', '=', requestId)
    .where('userId', '=', work.user.id)
    .executeTakeFirst();
  return read !== undefined;
}
