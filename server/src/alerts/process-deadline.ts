import { MINUTE_MS } from '@tele/contract/common';
import { partition, union } from 'es-toolkit/array';
import type { UnitOfWork } from '../platform/context';
import { findActiveOwnerId } from '../requests/access';
import { addBackupGroup } from './backup-group';
import type { AlertDelivery } from './delivery';
import { alertExperts, scheduleNextDeadline } from './lifecycle';
import { lockAlertedRequest } from './lock-alerted-request';
import { listRecipientIds } from './recipients';
import { findDueSteps, isUntakenStroke, type DueSteps } from './schedule';

/** Bounds the SMS cost of an alert that nobody ever closes. Its pushes go on. */
const SMS_REPEAT_WINDOW_MS = 30 * MINUTE_MS;

/** Acts once on the deadlines that have passed, whichever server runs it and however often. */
export async function processDeadline(work: UnitOfWork, requestId: string): Promise<void> {
  const lockedRequest = await lockAlertedRequest(work, requestId);
  if (!lockedRequest) return;
  const { startedAt, processedUntil } = lockedRequest.alert;
  const elapsedMs = work.now.getTime() - startedAt.getTime();
  const steps = findDueSteps(
    lockedRequest,
    processedUntil.getTime() - startedAt.getTime(),
    elapsedMs,
  );
  const request = steps.isBackupDue ? await addBackupGroup(work, lockedRequest) : lockedRequest;

  const ownerId = await findActiveOwnerId(work.db, request);
  const alertedIds = await listAlertedIds(work, requestId);
  // `addedIds` are the backup group, and the experts who came on duty since the last deadline.
  const [addedIds, otherIds] = partition(
    union(await listRecipientIds(work, request), ownerId ? [ownerId] : []),
    (userId) => isUntakenStroke(request) && !alertedIds.includes(userId),
  );
  await alertExperts(work, request, {
    kind: 'urgentRequest',
    userIds: addedIds,
    smsPolicy: 'always',
  });
  if (steps.resendKind) {
    const smsPolicy = getResendSmsPolicy(steps, elapsedMs);
    await alertExperts(work, request, { kind: steps.resendKind, userIds: otherIds, smsPolicy });
  }

  await work.db
    .updateTable('alerts')
    .set({ processedUntil: work.now })
    .where('requestId', '=', requestId)
    .execute();
  await scheduleNextDeadline(work, request, startedAt);
}

function getResendSmsPolicy(steps: DueSteps, elapsedMs: number): AlertDelivery['smsPolicy'] {
  if (steps.isFirstRepeat) return 'always';
  return elapsedMs < SMS_REPEAT_WINDOW_MS ? 'fallback' : 'never';
}

async function listAlertedIds({ db }: UnitOfWork, requestId: string): Promise<string[]> {
  const recipients = await db
    .selectFrom('alertRecipients')
    .select('userId')
    .where('requestId', '=', requestId)
    .execute();
  return recipients.map((recipient) => recipient.userId);
}
