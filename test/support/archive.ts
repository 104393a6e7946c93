import { archiveRoutes, type ArchiveLink } from '@tele/contract/archive';
import { requestRoutes, type RequestContent } from '@tele/contract/requests';
import { buildImportInput } from '../../dev/sample/insert-archive';
import type { StoredSeries } from '../../dev/stand-ins/archive/series';
import { readIdentity } from '../../server/src/archive/dicom/study-attributes';
import { saveArchiveLink } from '../../server/src/archive/links';
import { runTransaction } from '../../server/src/platform/transaction';
import type { TestRegion } from './region';
import { buildPatient, buildRequest } from './requests';
import type { UserClient } from './user-client';
import { waitUntil } from './wait-until';

const IMPORT_TIMEOUT_MS = 180_000;

/** Links the archive of the establishment of the account `emergency`. */
export function linkArchive(region: TestRegion, link: ArchiveLink = region.standIns.archive.link) {
  return runTransaction(region.server.context, (work) =>
    saveArchiveLink(work, region.establishmentIds.localHospital, link),
  );
}

/** Starts the import of `series`, and sends a request for its patient with the series attached. */
export async function sendRequestWithSeries(
  region: TestRegion,
  requester: UserClient,
  series: StoredSeries,
  overrides: Partial<RequestContent> = {},
) {
  const patient = buildPatient(readIdentity(series.summary));
  const request = buildRequest(region, { patient, ...overrides });
  const input = buildImportInput(series, request.patient.id);
  await requester.sendCommand(archiveRoutes.importSeries, input);
  await requester.sendCommand(requestRoutes.createRequest, {
    request,
    attachments: [input.attachment],
  });
  return { request, requestId: request.id, attachmentId: input.attachment.id };
}

/** Resolves when the import has succeeded or failed. */
export function waitForImport(region: TestRegion, attachmentId: string) {
  const query = region.db
    .selectFrom('attachments')
    .innerJoin('archiveSeries', 'attachmentId', 'id')
    .select('failure')
    .where('id', '=', attachmentId)
    .where('uploadState', '<>', 'uploading');
  return waitUntil(() => query.executeTakeFirst(), IMPORT_TIMEOUT_MS);
}

/** Puts `series` in the stand-in archive, and returns a request in which it is ready to view. */
export async function attachSeries(
  region: TestRegion,
  requester: UserClient,
  series: StoredSeries,
  overrides: Partial<RequestContent> = {},
) {
  await linkArchive(region);
  region.standIns.archive.addSeries(series);
  const attached = await sendRequestWithSeries(region, requester, series, overrides);
  const { failure } = await waitForImport(region, attached.attachmentId);
  if (failure) throw new Error(`The import failed: ${failure.message}`);
  return attached;
}

/** Makes the archive withhold the last instance of `series` until `release` is called. */
export function blockLastInstance(series: StoredSeries) {
  const instance = series.instances.at(-1);
  if (!instance) throw new Error('series has no instance');
  const { loadFile } = instance;
  const block = { requestCount: 0, release: () => {} };
  const released = new Promise<void>((resolve) => (block.release = resolve));
  instance.loadFile = () => {
    block.requestCount++;
    return released.then(loadFile);
  };
  return block;
}
