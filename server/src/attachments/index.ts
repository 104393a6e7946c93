import { attachmentRecordType, attachmentRoutes } from '@tele/contract/attachments';
import { handleUploadCommand } from '../media/upload-command';
import type { ServerFeature } from '../platform/feature';
import { handleCommand, handleUserRoute } from '../platform/http/handlers';
import { handleSignedRoute } from '../platform/storage/signed-urls';
import { runTransaction } from '../platform/transaction';
import { addAttachment } from './add-attachment';
import { storeAttachmentContent } from './attachment-content';
import {
  loadAttachmentRecords,
  loadAttachmentSnapshot,
  loadRequestAttachments,
} from './attachment-records';
import { claimAttachments, discardStagedAttachments, releaseDevice } from './claims';
import { downloadAttachment, signAttachmentUrl } from './download-attachment';
import { eraseAbandonedAttachmentsJob, eraseUserAttachments } from './erasure';
import { scheduleTagUpdates, updatePhotoTagsJob } from './photos/photo-tags';
import { followPatientCorrection, republishAttachments } from './request-events';
import { deleteUnusedObjectsJob } from './unused-objects';

export const attachmentsFeature: ServerFeature = {
  routes: [
    handleUploadCommand(
      attachmentRoutes.addAttachment,
      ({ context, input }, upload) =>
        storeAttachmentContent(context.mediaStore, input.attachment, upload),
      addAttachment,
    ),
    handleCommand(attachmentRoutes.discardAttachments, (work, { attachmentIds }) =>
      discardStagedAttachments(work, attachmentIds),
    ),
    handleUserRoute(attachmentRoutes.claimAttachments, async ({ context, user, input }) => {
      const device = { userId: user.id, deviceId: user.deviceId };
      await runTransaction(context, (work) => claimAttachments(work, device, input.attachmentIds));
      return {};
    }),
    handleUserRoute(attachmentRoutes.listAttachments, async ({ reader, input }) => ({
      attachments: await loadRequestAttachments(reader, input.requestId),
    })),
    handleUserRoute(attachmentRoutes.signAttachmentUrl, signAttachmentUrl),
    handleSignedRoute(attachmentRoutes.downloadAttachment, downloadAttachment),
  ],
  recordSources: [
    {
      type: attachmentRecordType,
      loadRecords: loadAttachmentRecords,
      loadSnapshot: loadAttachmentSnapshot,
    },
  ],
  jobs: [updatePhotoTagsJob, deleteUnusedObjectsJob, eraseAbandonedAttachmentsJob],
  eventHandlers: {
    attachmentsLinked: (work, { attachments }) => scheduleTagUpdates(work, attachments),
    requestAccessChanged: republishAttachments,
    patientCorrected: followPatientCorrection,
    deviceRevoked: releaseDevice,
    userErased: eraseUserAttachments,
  },
};
