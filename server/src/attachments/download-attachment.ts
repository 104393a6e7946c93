import { attachmentRoutes } from '@tele/contract/attachments';
import type { SignedUrl } from '@tele/contract/media';
import { recordAuditEvent } from '../platform/audit';
import { limitDownload } from '../platform/http/concurrency-limits';
import type { UserRouteCall } from '../platform/http/handlers';
import { signUrl } from '../platform/storage/signed-urls';
import { loadReadableAttachment } from './access';
import { readAttachmentContent } from './attachment-content';
import { buildAttachmentAuditEntry } from './audit-entry';
import { updatePhotoTags } from './photos/photo-tags';

/** An estimate, since only the size of the content is stored. */
const THUMBNAIL_BYTES = 30_000;

const MEDIA_TYPE_BY_EXTENSION = {
  jpg: 'image/jpeg',
  pdf: 'application/pdf',
  dcm: 'application/dicom',
};

export async function signAttachmentUrl(
  call: UserRouteCall<typeof attachmentRoutes.signAttachmentUrl>,
): Promise<SignedUrl> {
  await loadReadableAttachment(call.reader, call.input.attachmentId);
  return signUrl(call, attachmentRoutes.downloadAttachment, call.input);
}

export async function downloadAttachment(
  call: UserRouteCall<typeof attachmentRoutes.downloadAttachment>,
): Promise<Buffer> {
  const { context, user, reader, reply } = call;
  const { attachmentId, rendition } = call.input;
  // The job that follows a correction may not have run yet.
  if (rendition === 'dicom') await updatePhotoTags(context, attachmentId);
  const attachment = await loadReadableAttachment(reader, attachmentId);
  const isThumbnail = rendition === 'thumbnail';
  const bytes = await limitDownload(
    call,
    isThumbnail ? THUMBNAIL_BYTES : attachment.sizeBytes,
    () => readAttachmentContent(context.mediaStore, attachment, rendition),
  );
  const action = isThumbnail ? 'attachment.previewed' : 'attachment.viewed';
  const entry = await buildAttachmentAuditEntry(reader.db, action, attachment);
  await recordAuditEvent({ ...reader, user }, entry);

  const contentExtension = attachment.kind === 'file' ? 'pdf' : 'jpg';
  const extension = rendition === 'dicom' ? 'dcm' : contentExtension;
  reply.type(MEDIA_TYPE_BY_EXTENSION[extension]);
  // The original file name can hold the patient's, so it stays out of the download history.
  reply.header('content-disposition', `inline; filename="${attachmentId}.${extension}"`);
  return bytes;
}
