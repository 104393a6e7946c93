import { randomUUID } from 'node:crypto';
import { attachmentDescriptorSchema } from '@tele/contract/attachments';
import { HOUR_MS } from '@tele/contract/common';
import type { portalRoutes } from '@tele/contract/portal';
import { sql } from 'kysely';
import { lockAttachments } from '../attachments/access';
import { addAttachment } from '../attachments/add-attachment';
import { storeAttachmentContent } from '../attachments/attachment-content';
import { loadAttachmentRecords } from '../attachments/attachment-records';
import { scheduleObjectCleanup } from '../attachments/unused-objects';
import { computeSha256 } from '../platform/crypto';
import { createNotFoundError, createValidationError } from '../platform/errors';
import { runTransaction } from '../platform/transaction';
import { loadFiledRequester } from './access';
import { auditPortalAction, type PortalCall } from './portal-route';

const UNUSED_OBJECT_LIFETIME_MS = HOUR_MS;

export async function uploadPortalAttachment(
  call: PortalCall<typeof portalRoutes.uploadPortalAttachment>,
): Promise<{ sha256: string }> {
  const { context, db, now, portal } = call;
  const { requestId, attachmentId } = call.input;
  const user = await loadFiledRequester(call, requestId);
  const [record] = await loadAttachmentRecords({ db, now, userId: user.id }, [attachmentId]);
  if (record?.requestId !== requestId) throw createNotFoundError('Attachment');
  const bytes = call.request.body;
  if (!Buffer.isBuffer(bytes)) {
    throw createValidationError({ body: 'expected application/octet-stream' });
  }

  // Conversion is slow, so it precedes the transaction, which can then fail or find a repeat.
  const attachment = attachmentDescriptorSchema.parse(record);
  const upload = { bytes, sha256: computeSha256(bytes), storageKey: `media/${randomUUID()}` };
  await runTransaction(context, (work) =>
    scheduleObjectCleanup(work, upload.storageKey, UNUSED_OBJECT_LIFETIME_MS),
  );
  const content = await storeAttachmentContent(context.mediaStore, attachment, upload);

  await runTransaction(context, async (work) => {
    const [row] = await lockAttachments(work, sql`id = ${attachmentId}`);
    if (row?.sourceSha256 === upload.sha256) return;
    await addAttachment({ ...work, user, deviceAt: null }, { attachment }, content);
    await auditPortalAction(
      { ...work, portal },
      { action: 'portalAttachment.uploaded', requestId, patientId: attachment.sourcePatient.id },
    );
  });
  return { sha256: upload.sha256 };
}
