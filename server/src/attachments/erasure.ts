import { DAY_MS, HOUR_MS } from '@tele/contract/common';
import { sql, type Expression, type SqlBool } from 'kysely';
import { recordAuditEvent } from '../platform/audit';
import type { UnitOfWork } from '../platform/context';
import { matchAnyId } from '../platform/database/expressions';
import { handleRecurringJob } from '../platform/jobs/job';
import { runTransaction } from '../platform/transaction';
import { publishAttachments } from './access';
import { scheduleObjectCleanup } from './unused-objects';

/** A device that was lost and never revoked does not hold its attachments for longer. */
const SILENT_DEVICE_TIMEOUT_MS = 365 * DAY_MS;

const IS_RELEASED = sql`(origin_device_id is null and claim_device_ids = '{}')`;

export function eraseReleasedAttachments(work: UnitOfWork, ids: string[]): Promise<void> {
  return eraseStagedAttachments(
    work,
    sql`id = ${matchAnyId(ids)} and expires_at <= ${work.now} and ${IS_RELEASED}`,
  );
}

export function eraseUserAttachments(work: UnitOfWork, event: { userId: string }): Promise<void> {
  return eraseStagedAttachments(work, sql`author_id = ${event.userId}`);
}

export const eraseAbandonedAttachmentsJob = handleRecurringJob(
  'attachments.eraseAbandoned',
  HOUR_MS,
  ({ context }) =>
    runTransaction(context, (work) => {
      const cutoff = new Date(work.now.getTime() - SILENT_DEVICE_TIMEOUT_MS);
      return eraseStagedAttachments(
        work,
        sql`expires_at <= ${work.now}
          and (${IS_RELEASED} or greatest(expires_at, claimed_at) < ${cutoff})`,
      );
    }),
);

async function eraseStagedAttachments(
  work: UnitOfWork,
  condition: Expression<SqlBool>,
): Promise<void> {
  const attachments = await work.db
    .deleteFrom('attachments')
    .where('requestId', 'is', null)
    .where(condition)
    .returningAll()
    .execute();
  for (const { id, sourcePatient, storageKey } of attachments) {
    if (storageKey) await scheduleObjectCleanup(work, storageKey);
    await recordAuditEvent(work, {
      action: 'attachment.discarded',
      patientId: sourcePatient.id,
      details: { attachmentId: id },
    });
  }
  await publishAttachments(work, attachments);
}
