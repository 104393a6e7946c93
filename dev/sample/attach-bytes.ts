import { randomUUID } from 'node:crypto';
import { detectAttachmentKind, type AttachmentDescriptor } from '@tele/contract/attachments';
import { selectPatient } from '../../server/src/patients/queries';
import type { UserWork } from '../../server/src/platform/context';
import { computeSha256 } from '../../server/src/platform/crypto';
import { lockRequest } from '../../server/src/requests/access';
import { addAttachment } from '../../server/src/attachments/add-attachment';
import { storeAttachmentContent } from '../../server/src/attachments/attachment-content';
import { linkAttachments } from '../../server/src/attachments/link-attachments';

interface ReceivedFile extends Partial<
  Pick<AttachmentDescriptor, 'id' | 'photoView' | 'fileName'>
> {
  bytes: Buffer;
}

/** Adds a JPEG or a PDF that did not come from the app to the user's request. Returns its id. */
export async function attachBytes(
  work: UserWork,
  requestId: string,
  { bytes, id = randomUUID(), photoView = null, fileName = null }: ReceivedFile,
): Promise<string> {
  const request = await lockRequest(work, requestId);
  const { sourcePatient } = await work.db
    .selectFrom('requests')
    .select(selectPatient('requests.patientId').as('sourcePatient'))
    .where('id', '=', requestId)
    .executeTakeFirstOrThrow();
  const attachment: AttachmentDescriptor = {
    id,
    kind: detectAttachmentKind(bytes) ?? 'file',
    sourcePatient,
    capturedAt: work.now.toISOString(),
    photoView,
    fileName,
    roundItemId: null,
  };
  await linkAttachments(work, request, [attachment]);

  const upload = { bytes, sha256: computeSha256(bytes), storageKey: `media/${randomUUID()}` };
  const content = await storeAttachmentContent(work.context.mediaStore, attachment, upload);
  await addAttachment(work, { attachment }, content);
  return id;
}
