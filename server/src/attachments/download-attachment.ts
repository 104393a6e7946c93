import { attachmentRoutes } from '@tele/contract/attachments';
import type { SignedUrl } from '@tele/contract/media';
import { recordAuditEvent } from '../platform/audit';
import type { Reader } from '../platform/feed/sources';
import type { UserRouteCall } from '../platform/http/handlers';
import { signUrl } from '../platform/storage/signed-urls';
import { loadReadableAttachment } from './access';
import { readAttachmentContent } from './attachment-content';
import { updatePhotoTags } from './photos/photo-tags';
import type { AttachmentRow } from './tables';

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

export async function downloadAttachment({
  context,
  user,
  reader,
  reply,
  input: { attachmentId, rendition },
}: UserRouteCall<typeof attachmentRoutes.downloadAttachment>): Promise<Buffer> {
  // The job that follows a correction may not have run yet.
  if (rendition === 'dicom') await updatePhotoTags(context, attachmentId);
  const attachment = await loadReadableAttachment(reader, attachmentId);
  const bytes = await readAttachmentContent(context.mediaStore, attachment, rendition);
  await recordAuditEvent(
    { ...reader, user },
    {
      action: rendition === 'thumbnail' ? 'attachment.previewed' : 'attachment.viewed',
      requestId: attachment.requestId ?? undefined,
      patientId: await loadPatientId(reader, attachment),
      details: { attachmentId },
    },
  );

  const contentExtension = attachment.kind === 'file' ? 'pdf' : 'jpg';
  const extension = rendition === 'dicom' ? 'dcm' : contentExtension;
  reply.type(MEDIA_TYPE_BY_EXTENSION[extension]);
  // The original file name can hold the patient's, so it stays out of the download history.
  reply.header('content-disposition', `inline; filename="${attachmentId}.${extension}"`);
  return bytes;
}

async function loadPatientId({ db }: Reader, attachment: AttachmentRow): Promise<string> {
  if (attachment.requestId === null) return attachment.sourcePatient.id;
  const { patientId } = await db
    .selectFrom('requests')
    .select('patientId')
    .where('id', '=', attachment.requestId)
    .executeTakeFirstOrThrow();
  return patientId;
}
