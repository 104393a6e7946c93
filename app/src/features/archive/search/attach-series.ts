import { archiveRoutes, type ArchiveSeries, type ArchiveStudy } from '@tele/contract/archive';
import { assertWithinAttachmentLimits } from '@tele/contract/attachments';
import { v4 as generateUuid } from 'uuid';
import type { UserSession } from '../../../sync/user-session';
import { listKnownAttachments } from '../../attachments/known-attachments';
import { buildSelection } from '../../attachments/selections';
import { getAttachmentStream } from '../../attachments/tables';

export interface SeriesChoice extends ArchiveSeries {
  study: ArchiveStudy;
}

/** Queues an import for each of `choices`, and selects it for the draft or the Add info. */
export async function attachSeries(
  { store, outbox, feed }: UserSession,
  { requestId, patientId }: { requestId: string; patientId: string },
  choices: SeriesChoice[],
): Promise<void> {
  const inputs = choices.map(({ study, seriesUid, modality, description }) => ({
    studyUid: study.studyUid,
    seriesUid,
    label: { modality, description, studyDate: study.studyDate, studyTime: study.studyTime },
    attachment: {
      id: generateUuid(),
      kind: 'archiveSeries' as const,
      sourcePatient: { ...study.identity, id: patientId, isProvisional: false },
      capturedAt: feed.getServerTime().toISOString(),
      photoView: null,
      fileName: null,
      roundItemId: null,
    },
  }));
  assertWithinAttachmentLimits([
    ...listKnownAttachments(store).filter((attachment) => attachment.requestId === requestId),
    ...inputs.map((input) => input.attachment),
  ]);
  for (const input of inputs) {
    await outbox.enqueueCommand(archiveRoutes.importSeries, input, {
      stream: getAttachmentStream(input.attachment.id),
      relatedChanges: [buildSelection(requestId, input.attachment)],
    });
  }
}
