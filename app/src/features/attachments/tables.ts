import { attachmentRecordType } from '@tele/contract/attachments';
import { getFeedTable, getHistoryTable } from '../../sync/tables';

export const attachmentTable = getFeedTable(attachmentRecordType);

/** The attachments of finished requests, which a snapshot leaves out. */
export const attachmentHistoryTable = getHistoryTable(attachmentRecordType);

/** Each attachment has its own stream, so that no request waits for it. */
export function getAttachmentStream(attachmentId: string): string {
  return `attachment/${attachmentId}`;
}
