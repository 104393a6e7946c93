import { alertRecordType } from '@tele/contract/alerts';
import { idSchema } from '@tele/contract/common';
import * as z from 'zod';
import { buildDelivery } from '../notifications/queue';
import { recordAuditEvent } from '../platform/audit';
import type { UnitOfWork } from '../platform/context';
import { scheduleJob, type JobType } from '../platform/jobs/job';
import { findActiveOwnerId } from '../requests/access';
import type { RequestRow } from '../requests/tables';
import { addBackupGroup } from './backup-group';
import { cancelDeliveries, deliverAlertJob, type AlertDelivery } from './delivery';
import { listExperts, listRecipientIds, selectRecipientIds } from './recipients';
import { getNextDeadlineMs } from './schedule';

export const deadlineJob: JobType<{ requestId: string }> = {
  name: 'alerts.processDeadline',
  payloadSchema: z.object({ requestId: idSchema }),
};

// Each function takes a request that its transaction has locked.

export async function startAlert(work: UnitOfWork, request: RequestRow): Promise<void> {
  const experts = await listExperts(work, request);
  const wasNobodyOnDuty = !experts.some((expert) => expert.isOnDuty);
  await work.db
    .insertInto('alerts')
    .values({
      requestId: request.id,
      wasNobodyOnDuty,
      startedAt: work.now,
      processedUntil: work.now,
    })
    .execute();
  const userIds =
    wasNobodyOnDuty && request.type === 'stroke'
      ? await listRecipientIds(work, await addBackupGroup(work, request))
      : selectRecipientIds(experts, request);
  await alertExperts(work, request, { kind: 'urgentRequest', userIds, smsPolicy: 'fallback' });
  await scheduleNextDeadline(work, request, work.now);
}

/** Rings in the open apps of `userIds`, and queues their pushes. */
export async function alertExperts(
  work: UnitOfWork,
  request: RequestRow,
  { kind, userIds, smsPolicy }: Pick<AlertDelivery, 'kind' | 'userIds' | 'smsPolicy'>,
): Promise<void> {
  if (userIds.length === 0) return;
  const { db, now } = work;
  const requestId = request.id;
  const ownerId = await findActiveOwnerId(db, request);
  // The reminder of a taken case interrupts only its owner's screen.
  const recipients = userIds.map((userId) => ({
    requestId,
    userId,
    ringingSince: ownerId === null || ownerId === userId ? now : null,
  }));
  await db
    .insertInto('alertRecipients')
    .values(recipients)
    .onConflict((conflict) =>
      conflict
        .columns(['requestId', 'userId'])
        .doUpdateSet((eb) => ({ ringingSince: eb.ref('excluded.ringingSince') })),
    )
    .execute();
  work.feed.publishRecord(alertRecordType, requestId, [request.requesterId, ...userIds]);

  const delivery = buildDelivery({ kind, subjectId: requestId, userIds }, now);
  await scheduleJob(work, deliverAlertJob, { ...delivery, smsPolicy });
  if (kind === 'urgentRequest') {
    const details = { userIds: userIds.join(' ') };
    await recordAuditEvent({ db, now }, { action: 'alert.sent', requestId, details });
  }
}

export function scheduleNextDeadline(
  work: UnitOfWork,
  request: RequestRow,
  startedAt: Date,
): Promise<void> {
  const deadlineMs = getNextDeadlineMs(request, work.now.getTime() - startedAt.getTime());
  const runAt = new Date(startedAt.getTime() + deadlineMs);
  return scheduleJob(work, deadlineJob, { requestId: request.id }, { key: request.id, runAt });
}

/** Stops the ringing. The reminder stays scheduled. */
export async function silenceAlert(work: UnitOfWork, request: RequestRow): Promise<void> {
  if (request.urgency !== 'urgent') return;
  const recipients = await work.db
    .updateTable('alertRecipients')
    .set({ ringingSince: null })
    .where('requestId', '=', request.id)
    .returning('userId')
    .execute();
  const userIds = recipients.map((recipient) => recipient.userId);
  work.feed.publishRecord(alertRecordType, request.id, [request.requesterId, ...userIds]);
  await cancelDeliveries(work, request.id);
}

/** The pending deadline job then finds no alert, and ends. */
export async function endAlert(work: UnitOfWork, request: RequestRow): Promise<void> {
  if (request.urgency !== 'urgent') return;
  await silenceAlert(work, request);
  await work.db.deleteFrom('alertRecipients').where('requestId', '=', request.id).execute();
  await work.db.deleteFrom('alerts').where('requestId', '=', request.id).execute();
}
