import { archiveRoutes } from '@tele/contract/archive';
import { sampleCases } from '../../dev/sample/cases';
import { getTag } from '../../server/src/archive/dicom/dataset';
import { linkArchive } from '../support/archive';
import { findFreePort } from '../support/program';
import { signIn } from '../support/user-client';
import { startArchiveRegion, type ArchiveRegion } from './archive-region';

const { patient } = sampleCases.stroke;
const BY_PATIENT_ID = { field: 'PatientID', text: patient.localId } as const;

let region: ArchiveRegion;
beforeAll(async () => (region = await startArchiveRegion()));
afterEach(() => linkArchive(region));
afterAll(() => region.stop());

async function searchStudies(query = BY_PATIENT_ID) {
  return (await region.requester.callRoute(archiveRoutes.searchArchive, query)).studies;
}

async function listSeries({ studyUid }: { studyUid: string }) {
  return (await region.requester.callRoute(archiveRoutes.listArchiveSeries, { studyUid })).series;
}

test('a patient ID finds the studies of that patient', async () => {
  const identity = { ...patient, lastName: 'ROUSSEL' };

  expect(await searchStudies()).toMatchObject([
    { modality: 'MR', description: 'Brain MRI', identity },
    { modality: 'CT', description: 'Head CT without contrast', identity },
  ]);
});

test('an accession number finds its study, whose series has a frame count', async () => {
  const [study] = await searchStudies({ field: 'AccessionNumber', text: 'CT204817' });

  expect(await listSeries(study)).toMatchObject([{ description: 'Head 0.5 mm', frameCount: 300 }]);
});

test('the frame count includes each frame of a multi-frame instance', async () => {
  const series = region.addSeries({ instanceCount: 2 });
  series.instances[0].summary[getTag('NumberOfFrames')] = { Value: [40] };

  expect(await listSeries(series)).toMatchObject([{ frameCount: 41 }]);
});

test('a search is audited even when it finds nothing', async () => {
  await searchStudies({ field: 'PatientID', text: 'UNKNOWN-1' });

  const event = await region.db
    .selectFrom('auditEvents')
    .selectAll()
    .orderBy('id', 'desc')
    .executeTakeFirst();
  expect(event).toMatchObject({
    action: 'archive.searched',
    userId: region.requester.userId,
    details: { searchedIdentity: 'PatientID UNKNOWN-1' },
  });
});

test('a wildcard is refused', async () => {
  await expect(searchStudies({ field: 'PatientID', text: 'BR*' })).rejects.toMatchObject({
    details: { text: 'searchWildcard' },
  });
});

test('an establishment with no link is told so', async () => {
  const nurse = await signIn(region, 'nurse');

  await expect(nurse.callRoute(archiveRoutes.searchArchive, BY_PATIENT_ID)).rejects.toMatchObject({
    code: 'archiveNotLinked',
  });
});

test('refused credentials are named as the cause', async () => {
  await linkArchive(region, { ...region.standIns.archive.link, credentials: { scheme: 'none' } });

  await expect(searchStudies()).rejects.toMatchObject({ status: 502, code: 'archiveUnauthorized' });
});

test('a dead archive is named as the cause', async () => {
  const url = `http://127.0.0.1:${await findFreePort()}`;
  await linkArchive(region, { url, credentials: { scheme: 'none' } });

  await expect(searchStudies()).rejects.toMatchObject({ status: 502, code: 'archiveUnreachable' });
});

test('the searched ID reaches no log line', async () => {
  await searchStudies();

  expect(region.logLines.join('')).not.toContain(patient.localId);
});
