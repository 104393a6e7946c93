import { attachmentRoutes, type AttachmentDescriptor } from '@tele/contract/attachments';
import { createUpload } from '../../sync/uploads/upload';
import type { UserSession } from '../../sync/user-session';
import { buildSelection } from './selections';
import { getAttachmentStream } from './tables';

/** A photo or a file that exists only in memory. */
export interface NewAttachment {
  descriptor: Omit<AttachmentDescriptor, 'roundItemId'>;
  bytes: Uint8Array;
  thumbnailUri?: string;
}

export type AttachmentDestination =
  { requestId: string; roundItemId?: undefined } | { requestId?: undefined; roundItemId: string };

/** Resolves once the bytes are on disk, encrypted, and queued for upload. */
export function saveAttachment(
  { outbox }: UserSession,
  { descriptor, bytes, thumbnailUri }: NewAttachment,
  { requestId, roundItemId }: AttachmentDestination,
): Promise<void> {
  const attachment = { ...descriptor, roundItemId: roundItemId ?? null };
  const { uploadId, change } = createUpload(bytes, thumbnailUri);
  return outbox.enqueueCommand(
    attachmentRoutes.addAttachment,
    { uploadId, attachment },
    {
      stream: getAttachmentStream(attachment.id),
      relatedChanges: requestId ? [change, buildSelection(requestId, attachment)] : [change],
    },
  );
}
