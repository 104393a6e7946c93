import type { AppFeature } from '../../runtime/feature';
import { AttachmentOutboxContent } from './AttachmentOutboxContent';
import { CameraScreen } from './camera/CameraScreen';
import { CaseAttachments } from './CaseAttachments';
import { DraftAttachments } from './DraftAttachments';
import { InfoAttachments } from './InfoAttachments';
import { attachmentCommandLabels, attachmentErrorLabels } from './labels';
import { PhotoScreen } from './photo-viewer/PhotoScreen';
import { reportClaims } from './report-claims';
import { deselectLinkedAttachments } from './selections';

export const attachmentsFeature: AppFeature = {
  screens: { Camera: CameraScreen, Photo: PhotoScreen },
  slots: {
    draftSection: DraftAttachments,
    caseSection: CaseAttachments,
    replyComposerTool: InfoAttachments,
    outboxEntryContent: AttachmentOutboxContent,
  },
  sessionServices: [reportClaims, deselectLinkedAttachments],
  labels: { errors: attachmentErrorLabels, commands: attachmentCommandLabels },
};
