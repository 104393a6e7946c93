import { attachmentRecordType } from '@tele/contract/attachments';
import { getFeedTable } from '../../sync/tables';

export const attachmentTable = getFeedTable(attachmentRecordType);

/** Each attachment has its own stream, so that no request waits for it. */
export function getAttachmentStream(attachmentId: string): string {
  return `attachment/${attachmentId}`;
}
