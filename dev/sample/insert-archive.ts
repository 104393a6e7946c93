import { randomUUID } from 'node:crypto';
import type { CommandInput } from '@tele/contract/api';
import type { archiveRoutes } from '@tele/contract/archive';
import { attachmentDescriptorSchema } from '@tele/contract/attachments';
import { importSeries } from '../../server/src/archive/commands';
import { readIdentity, readSeriesLabel } from '../../server/src/archive/dicom/study-attributes';
import { saveArchiveLink } from '../../server/src/archive/links';
import { linkAttachments } from '../../server/src/attachments/link-attachments';
import type { Database } from '../../server/src/platform/database/connection';
import { lockRequest } from '../../server/src/requests/access';
import type { ArchiveStandIn } from '../stand-ins/archive';
import { DICOMWEB_ROOT } from '../stand-ins/archive/dicomweb-server';
import type { StoredSeries } from '../stand-ins/archive/series';
import { sampleCases } from './cases';
import { createSampleWork, type SampleRegion } from './insert-cases';

/** Links the local hospital's archive, and starts importing the stroke case's CT. */
export async function insertSampleArchive(region: SampleRegion): Promise<void> {
  const { ids, requests, standIns } = region;
  const { requester, minutesAgo } = sampleCases.stroke;
  const work = createSampleWork(region.work, ids, requester, minutesAgo);
  await saveArchiveLink(work, work.user.establishmentId, standIns.archive.link);

  const input = buildImportInput(
    standIns.archive.getStrokeCt(),
    requests.stroke.patient.id,
    work.now,
  );
  await linkAttachments(work, await lockRequest(work, requests.stroke.id), [input.attachment]);
  await importSeries(work, input);
}

/** The stand-in has another port at each start, while the database keeps the first link. */
export async function updateSampleArchiveUrl(db: Database, archive: ArchiveStandIn): Promise<void> {
  await db
    .updateTable('archiveLinks')
    .set({ url: archive.link.url })
    .where('url', 'like', `http://127.0.0.1:%${DICOMWEB_ROOT}`)
    .execute();
}

/** What the app sends when a user chooses `series` for the patient `patientId`. */
export function buildImportInput(
  { studyUid, seriesUid, summary }: StoredSeries,
  patientId: string,
  now = new Date(),
): CommandInput<typeof archiveRoutes.importSeries> {
  const kind = 'archiveSeries';
  const descriptor = attachmentDescriptorSchema.parse({
    id: randomUUID(),
    kind,
    sourcePatient: { ...readIdentity(summary), id: patientId },
    capturedAt: now.toISOString(),
  });
  return {
    attachment: { ...descriptor, kind },
    studyUid,
    seriesUid,
    label: readSeriesLabel(summary),
  };
}
