import { ApiError } from '@tele/contract/api';
import type { AttachmentDescriptor } from '@tele/contract/attachments';
import { recordAuditEvent } from '../platform/audit';
import { publishAttachments } from './access';
import type { StoredContent } from './attachment-content';
import { buildAttachmentAuditEntry } from './audit-entry';
import { assertStagingQuota, ensureAttachments, type StagingWork } from './ensure-attachments';
import { scheduleTagUpdates } from './photos/photo-tags';

/** Records content that `storeAttachmentContent` has written, staged or already in a request. */
export async function addAttachment(
  work: StagingWork,
  { attachment: descriptor }: { attachment: AttachmentDescriptor },
  content: StoredContent,
): Promise<void> {
  const { id } = descriptor;
  await ensureAttachments(work, [descriptor]);
  const attachment = await work.db
    .updateTable('attachments')
    .set({ ...content, uploadState: 'uploaded' })
    .where('id', '=', id)
    .where('storageKey', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(
      () => new ApiError(409, 'duplicateAttachment', `Attachment ${id} already has content`),
    );
  if (attachment.requestId === null) await assertStagingQuota(work);

  const entry = await buildAttachmentAuditEntry(work.db, 'attachment.uploaded', attachment);
  await recordAuditEvent(work, entry);
  await scheduleTagUpdates(work, [attachment]);
  await publishAttachments(work, [attachment]);
}
