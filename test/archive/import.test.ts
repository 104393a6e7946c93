import { archiveRoutes } from '@tele/contract/archive';
import { patientRoutes } from '@tele/contract/patients';
import { glob } from 'tinyglobby';
import { getOriginalKey, loadSeriesManifest } from '../../server/src/archive/series-store';
import { blockLastInstance, sendRequestWithSeries, waitForImport } from '../support/archive';
import { registerCleanup } from '../support/cleanup';
import { openFeedSocket } from '../support/feed-socket';
import { buildPatient, readRequest } from '../support/requests';
import { waitUntil } from '../support/wait-until';
import { startArchiveRegion, type ArchiveRegion } from './archive-region';

const stopAfterTest = registerCleanup();

let region: ArchiveRegion;
beforeAll(async () => (region = await startArchiveRegion()));
afterAll(() => region.stop());

function startImport(series = region.addSeries(), requestOverrides = {}) {
  return sendRequestWithSeries(region, region.requester, series, requestOverrides);
}

async function importSeries(series = region.addSeries(), requestOverrides = {}) {
  const { attachmentId } = await startImport(series, requestOverrides);
  return region.finishImport(attachmentId);
}

function listStoredObjects() {
  return glob('**', { cwd: region.standIns.storage.bucket.directory });
}

describe('import', () => {
  test('every page of a paging archive is imported', async () => {
    const record = await importSeries(region.addSeries({ instanceCount: 101 }));

    expect(record).toMatchObject({ state: 'ready', frameCount: 101, refusals: [] });
  });

  test('the original file is kept', async () => {
    const series = region.addSeries();
    const { storageKey } = await loadSeriesManifest(region.db, (await importSeries(series)).id);

    const original = await region.services.mediaStore.readObject(getOriginalKey(storageKey, 2));

    expect(original.equals(await series.instances[2].loadFile())).toBe(true);
  });

  test.each(['requester', 'expert'])('the %s receives its progress', async (role) => {
    const series = region.addSeries({ instanceCount: 2 });
    const block = blockLastInstance(series);
    const feed = await stopAfterTest(openFeedSocket(region, region[role].getAccessToken()));

    const { attachmentId } = await startImport(series);

    await waitUntil(() => JSON.stringify(feed.updates).includes('"progress":0.5'));
    block.release();
    await waitForImport(region, attachmentId);
  });

  test('a series cannot be viewed before its last instance', async () => {
    const series = region.addSeries();
    const block = blockLastInstance(series);
    const { attachmentId } = await startImport(series);
    await waitUntil(async () => (await region.readSeries(attachmentId)).progress > 0);

    expect(await loadSeriesManifest(region.db, attachmentId)).toBeUndefined();
    block.release();
  });

  test('2,001 frames are refused with the count', async () => {
    const { failure } = await importSeries(region.addSeries({ instanceCount: 2001 }));

    expect(failure).toMatchObject({ code: 'tooManyFrames', details: { frameCount: '2001' } });
  });

  test('frames that the archive did not list count towards the limit', async () => {
    const buildContent = () => ({ NumberOfFrames: 2500, pixels: new Uint16Array(10_000) });

    const { failure } = await importSeries(region.addSeries({ instanceCount: 2, buildContent }));

    expect(failure).toMatchObject({ code: 'tooManyFrames', details: { frameCount: '5000' } });
  });

  test('a damaged instance is named beside the frames that can be shown', async () => {
    const series = region.addSeries({ buildContent: (index) => ({ Rows: index === 1 ? 9 : 2 }) });

    expect(await importSeries(series)).toMatchObject({
      frameCount: 2,
      refusals: [{ code: 'damaged', instanceCount: 1 }],
    });
  });

  test('a series of reports fails, and says that they are not images', async () => {
    const buildContent = () => ({ pixels: undefined, BitsAllocated: undefined });

    expect(await importSeries(region.addSeries({ buildContent }))).toMatchObject({
      failure: { code: 'noImages' },
      refusals: [{ code: 'notImage', instanceCount: 3 }],
    });
  });

  test('slices that reach the archive during the import are included', async () => {
    const series = region.addSeries({ instanceCount: 4 });
    const lateInstances = series.instances.splice(2);
    const block = blockLastInstance(series);
    const { attachmentId } = await startImport(series);
    await waitUntil(() => block.requestCount > 0);

    series.instances.push(...lateInstances);
    block.release();

    expect(await region.finishImport(attachmentId)).toMatchObject({ frameCount: 4 });
  });

  test('an instance that the archive cannot send fails the whole series', async () => {
    const series = region.addSeries();
    series.instances[1].loadFile = () => Promise.reject(new Error('Disk failure'));

    expect(await importSeries(series)).toMatchObject({ state: 'failed', frameCount: 0 });
  });

  test('the requester can retry a failed import', async () => {
    const series = region.addSeries();
    const instances = series.instances.splice(0);
    const { id: attachmentId } = await importSeries(series);
    series.instances.push(...instances);

    await region.requester.sendCommand(archiveRoutes.retrySeriesImport, { attachmentId });

    expect(await region.finishImport(attachmentId)).toMatchObject({ state: 'ready' });
  });
});

describe('identity', () => {
  const identity = buildPatient({ localId: 'A-1' });

  function correctPatient(patientId: string, changes = {}) {
    const input = { patientId, identity: { ...identity, ...changes } };
    return region.requester.sendCommand(patientRoutes.correctPatient, input);
  }

  function addSeriesWithLastInstance(attributes: object) {
    return region.addSeries({ identity, buildContent: (index) => (index === 2 ? attributes : {}) });
  }

  test.each([
    { PatientName: 'MARTIN^Hélène' },
    { PatientBirthDate: '19500102' },
    { PatientBirthDate: '' },
    { PatientSex: 'M' },
    { PatientID: 'A-2' },
    { PatientID: '' },
  ])('one instance with %j fails the series', async (attributes) => {
    const { failure } = await importSeries(addSeriesWithLastInstance(attributes));

    expect(failure).toMatchObject({ code: 'instanceMismatch' });
  });

  test('nothing of a mismatched series stays in storage', async () => {
    await region.server.jobs.runDueJobs();
    const objectsBefore = await listStoredObjects();

    await importSeries(addSeriesWithLastInstance({ PatientSex: 'M' }));
    await region.server.jobs.runDueJobs();

    expect(await listStoredObjects()).toHaveLength(objectsBefore.length);
  });

  test('case, accents and a middle name are no mismatch', async () => {
    const series = addSeriesWithLastInstance({ PatientName: 'LEBOEUF^HELENE^Marie' });

    expect(await importSeries(series)).toMatchObject({ state: 'ready' });
  });

  test.each([{ lastName: 'Martin' }, { localId: 'A-2' }, { lastName: 'X', isProvisional: true }])(
    'a request for a patient with %j cannot carry the series',
    async (changes) => {
      const sending = startImport(region.addSeries({ identity }), {
        patient: buildPatient(changes),
      });

      await expect(sending).rejects.toMatchObject({ code: 'attachmentMismatch' });
    },
  );

  test("a patient with no local ID takes the archive's", async () => {
    const patient = buildPatient({ localId: null });

    const { requestId } = await importSeries(region.addSeries({ identity }), { patient });

    expect((await readRequest(region.expert, requestId)).patient.localId).toBe('A-1');
  });

  test('a correction to another identity withholds the series', async () => {
    const { id, patientId } = await importSeries(region.addSeries({ identity }));

    await correctPatient(patientId, { birthDate: '1960-01-01' });

    expect(await region.readSeries(id)).toMatchObject({ state: 'mismatched' });
    expect(await loadSeriesManifest(region.db, id)).toBeUndefined();
  });

  test('a correction back to the matching identity restores the series', async () => {
    const { id, patientId } = await importSeries(region.addSeries({ identity }));
    await correctPatient(patientId, { birthDate: '1960-01-01' });

    await correctPatient(patientId);

    expect(await region.readSeries(id)).toMatchObject({ state: 'ready' });
  });
});
