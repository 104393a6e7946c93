import { ApiError } from '@tele/contract/api';
import {
  attachmentRecordType,
  MAX_ATTACHMENTS_PER_REQUEST,
  type AttachmentDescriptor,
} from '@tele/contract/attachments';
import { matchAnyId } from '../platform/database/expressions';
import { emitEvent } from '../platform/transaction';
import { listParticipantIds } from '../requests/access';
import { assertRoleAllows } from '../requests/commands/guards';
import type { RequestRow } from '../requests/tables';
import { ensureAttachments, type StagingWork } from './ensure-attachments';
import { assertAttachmentsMatchPatient } from './identity-check';
import type { AttachmentRow } from './tables';

/** Adds attachments to a locked request. It never waits for their content. */
export async function linkAttachments(
  work: StagingWork,
  request: RequestRow,
  descriptors: AttachmentDescriptor[] = [],
): Promise<void> {
  if (descriptors.length === 0) return;
  assertRoleAllows(work, request, 'addInfo');
  const rows = await ensureAttachments(work, descriptors);
  for (const row of rows) assertNotInOtherRequest(row, request.id);
  await assertAttachmentsMatchPatient(work.db, rows, request.patientId);

  const attachments = await work.db
    .updateTable('attachments')
    .set({ requestId: request.id })
    .where('id', '=', matchAnyId(rows.map(({ id }) => id)))
    .returningAll()
    .execute();
  await assertWithinLimits(work, request.id);
  const userIds = await listParticipantIds(work, request);
  for (const { id } of attachments) work.feed.publishRecord(attachmentRecordType, id, userIds);
  await emitEvent(work, 'attachmentsLinked', { request, attachments });
}

function assertNotInOtherRequest({ id, requestId }: AttachmentRow, expectedId: string): void {
  if (requestId !== null && requestId !== expectedId) {
    throw new ApiError(409, 'attachmentInUse', `Attachment ${id} belongs to another request`);
  }
}

async function assertWithinLimits(work: StagingWork, requestId: string): Promise<void> {
  const counts = await work.db
    .selectFrom('attachments')
    .select((eb) => ['kind', eb.fn.countAll<number>().as('count')])
    .where('requestId', '=', requestId)
    .groupBy('kind')
    .execute();
  for (const { kind, count } of counts) {
    const limit = MAX_ATTACHMENTS_PER_REQUEST[kind];
    if (count > limit) {
      const message = `A request takes ${limit} attachments of kind "${kind}", got ${count}`;
      throw new ApiError(409, 'tooManyAttachments', message, { kind, limit: String(limit) });
    }
  }
}
