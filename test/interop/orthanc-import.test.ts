import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { archiveRoutes, RESOLUTION_LEVELS } from '@tele/contract/archive';
import { sortBy } from 'es-toolkit/array';
import { indexDirectory } from '../../dev/stand-ins/archive/directory-series';
import { generateSeries, type StoredSeries } from '../../dev/stand-ins/archive/series';
import { createFrameDecoder } from '../../pages/viewer/src/pixels/frame-decoder';
import { testArchiveConnection } from '../../server/src/archive/dicomweb/qido';
import { getPackKey, loadSeriesManifest } from '../../server/src/archive/series-store';
import { computeSha256 } from '../../server/src/platform/crypto';
import { startArchiveRegion, type ArchiveRegion } from '../archive/archive-region';
import { linkArchive, sendRequestWithSeries } from '../support/archive';
import { buildPatient } from '../support/requests';
import { getDicomDataPath } from './support/dicom-data';
import { startOrthanc, type Orthanc } from './support/orthanc';

let orthanc: Orthanc;
let region: ArchiveRegion;
beforeAll(async () => {
  orthanc = await startOrthanc();
  region = await startArchiveRegion();
  await linkArchive(region, orthanc.link);
});
afterAll(async () => {
  await orthanc.stop();
  await region.stop();
});

async function storeSeries(series: StoredSeries) {
  for (const instance of series.instances) await orthanc.storeInstance(await instance.loadFile());
}

/** The digest of each frame as the viewer decodes it, in display order. */
async function digestViewerFrames(attachmentId: string) {
  const { manifest, storageKey } = await loadSeriesManifest(region.db, attachmentId);
  const decodeFrame = await createFrameDecoder();
  const digests: string[] = [];
  for (const frame of manifest.stacks[0].frames) {
    const segments = await Promise.all(
      RESOLUTION_LEVELS.map((level) =>
        region.services.mediaStore.readRange(getPackKey(storageKey, frame.packIndex), {
          offset: frame.segmentOffsets[level],
          length: frame.segmentLengths[level],
        }),
      ),
    );
    const { samples } = decodeFrame(segments, manifest.formats[frame.formatIndex].sampleType);
    digests.push(computeSha256(new Uint8Array(samples.buffer)));
  }
  return digests;
}

/** The digest of the pixel data that DCMTK extracts from each file, from the feet to the head. */
function digestDcmtkFrames(directory: string) {
  const outputDirectory = mkdtempSync(path.join(region.dataDirectory, 'dcmtk-'));
  const slices = readdirSync(directory).map((fileName) => {
    const args = ['--write-pixel', outputDirectory, path.join(directory, fileName)];
    const dump = execFileSync('dcmdump', args, { encoding: 'latin1' });
    return {
      z: Number(/^\(0020,0032\) DS \[.*\\(.*)\]/m.exec(dump)[1]),
      digest: computeSha256(readFileSync(path.join(outputDirectory, `${fileName}.0.raw`))),
    };
  });
  return sortBy(slices, ['z']).map((slice) => slice.digest);
}

test('the connection test accepts the link', async () => {
  expect(await testArchiveConnection(orthanc.link)).toBe('ok');
});

test.each([
  ['PatientID', 'T-0412/A'],
  ['AccessionNumber', 'ACC-7'],
])('a search by %s lists the study and its series', async (field, text) => {
  const identity = buildPatient({ localId: 'P-1' });
  const attributes = { [field]: text, StudyDate: '20250314', StudyDescription: 'Crâne' };
  await storeSeries(generateSeries({ identity, attributes, instanceCount: 3 }));

  const { studies } = await region.requester.callRoute(archiveRoutes.searchArchive, {
    field,
    text,
  });
  const { series } = await region.requester.callRoute(archiveRoutes.listArchiveSeries, studies[0]);

  expect(studies).toMatchObject([
    {
      modality: 'CT',
      description: 'Crâne',
      studyDate: '2025-03-14',
      identity: { lastName: 'LEBŒUF', firstName: 'Hélène', birthDate: '1950-01-01', sex: 'F' },
    },
  ]);
  expect(series).toMatchObject([{ description: 'Generated series', frameCount: 3 }]);
});

test.each(['ct-chest-nlst', 'ct-head-ge'])(
  "%s reaches the viewer in order, with DCMTK's pixels",
  async (name) => {
    const directory = getDicomDataPath(name);
    const identity = buildPatient({ localId: name });
    const [series] = await indexDirectory(directory, () => identity);
    await storeSeries(series);

    const { attachmentId } = await sendRequestWithSeries(region, region.requester, series);
    await region.finishImport(attachmentId);

    expect(await digestViewerFrames(attachmentId)).toEqual(digestDcmtkFrames(directory));
  },
  180_000,
);
