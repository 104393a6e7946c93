import { ApiError } from '@tele/contract/api';
import {
  assertWithinAttachmentLimits,
  type AttachmentDescriptor,
} from '@tele/contract/attachments';
import { matchAnyId } from '../platform/database/expressions';
import { emitEvent } from '../platform/transaction';
import { listParticipantIds } from '../requests/access';
import { assertRoleAllows } from '../requests/commands/guards';
import type { RequestRow } from '../requests/tables';
import { publishAttachments } from './access';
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
  assertWithinAttachmentLimits(
    await work.db
      .selectFrom('attachments')
      .select('kind')
      .where('requestId', '=', request.id)
      .execute(),
  );
  await publishAttachments(work, attachments, await listParticipantIds(work, request));
  await emitEvent(work, 'attachmentsLinked', { request, attachments });
}

function assertNotInOtherRequest({ id, requestId }: AttachmentRow, expectedId: string): void {
  if (requestId !== null && requestId !== expectedId) {
    throw new ApiError(409, 'attachmentInUse', `Attachment ${id} belongs to another request`);
  }
}
