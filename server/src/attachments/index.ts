import { attachmentRecordType } from '@tele/contract/attachments';
import type { ServerFeature } from '../platform/feature';
import { loadAttachmentRecords, loadAttachmentSnapshot } from './attachment-records';

export const attachmentsFeature: ServerFeature = {
  recordSources: [
    {
      type: attachmentRecordType,
      loadRecords: loadAttachmentRecords,
      loadSnapshot: loadAttachmentSnapshot,
    },
  ],
};
