import { readFile } from 'node:fs/promises';
import type { ArchiveIdentity } from '@tele/contract/archive';
import dcmjs from 'dcmjs';
import { pick } from 'es-toolkit/object';
import { attempt } from 'es-toolkit/util';
import { glob } from 'tinyglobby';
import { getTag, readText, type Keyword } from '../../../server/src/archive/dicom/dataset';
import { readIdentity } from '../../../server/src/archive/dicom/study-attributes';
import { isNativeTransferSyntax } from '../../../server/src/archive/transcode/native-frames';
import {
  buildIdentityAttributes,
  createUid,
  EXPLICIT_LITTLE_ENDIAN,
  type StoredSeries,
} from './series';

const { DicomMessage, DicomMetaDictionary } = dcmjs.data;

type DicomFile = ReturnType<typeof DicomMessage.readFile>;

const SUMMARY_KEYWORDS: Keyword[] = [
  'PatientName',
  'PatientID',
  'PatientBirthDate',
  'PatientSex',
  'StudyInstanceUID',
  'StudyDate',
  'StudyTime',
  'StudyDescription',
  'AccessionNumber',
  'SeriesInstanceUID',
  'SeriesNumber',
  'SeriesDescription',
  'Modality',
];
const INSTANCE_KEYWORDS: Keyword[] = ['SOPInstanceUID', 'NumberOfFrames', 'Rows', 'Columns'];

/**
 * Indexes the DICOM files under `directory`. A file is served under the identity that
 * `replaceIdentity` returns for it, or byte for byte when that is undefined.
 */
export async function indexDirectory(
  directory: string,
  replaceIdentity: (identity: ArchiveIdentity) => ArchiveIdentity | undefined,
): Promise<StoredSeries[]> {
  const seriesByUid = new Map<string, StoredSeries>();
  for (const filePath of (await glob('**', { cwd: directory, absolute: true })).sort()) {
    const bytes = await readFile(filePath);
    const [, file] = attempt(() => parseFile(bytes));
    if (!file?.dict[getTag('SeriesInstanceUID')]) continue;
    const identity = replaceIdentity(readIdentity(file.dict));
    if (identity) assignIdentity(file, filePath, identity);

    const seriesUid = readText(file.dict, 'SeriesInstanceUID');
    const series = seriesByUid.get(seriesUid) ?? {
      studyUid: readText(file.dict, 'StudyInstanceUID'),
      seriesUid,
      summary: pick(file.dict, SUMMARY_KEYWORDS.map(getTag)),
      instances: [],
    };
    seriesByUid.set(seriesUid, series);
    series.instances.push({
      summary: pick(file.dict, INSTANCE_KEYWORDS.map(getTag)),
      loadFile: () => (identity ? rewriteFile(filePath, identity) : readFile(filePath)),
    });
  }
  return [...seriesByUid.values()];
}

function parseFile(bytes: Uint8Array): DicomFile {
  return DicomMessage.readFile(new Uint8Array(bytes).buffer);
}

/** UIDs change with the patient. Public test files also share UIDs with each other. */
function assignIdentity(file: DicomFile, filePath: string, identity: ArchiveIdentity): void {
  const deriveUid = (seed: string): string => createUid(JSON.stringify([identity, seed]));
  const attributes = {
    ...buildIdentityAttributes(identity),
    StudyInstanceUID: deriveUid(readText(file.dict, 'StudyInstanceUID')),
    SeriesInstanceUID: deriveUid(readText(file.dict, 'SeriesInstanceUID')),
    SOPInstanceUID: deriveUid(filePath),
  };
  Object.assign(file.dict, DicomMetaDictionary.denaturalizeDataset(attributes));
}

async function rewriteFile(
  filePath: string,
  identity: ArchiveIdentity,
): Promise<Uint8Array<ArrayBuffer>> {
  const file = parseFile(await readFile(filePath));
  assignIdentity(file, filePath, identity);
  if (isNativeTransferSyntax(readText(file.meta, 'TransferSyntaxUID'))) {
    file.meta[getTag('TransferSyntaxUID')] = { vr: 'UI', Value: [EXPLICIT_LITTLE_ENDIAN] };
  }
  return new Uint8Array(file.write({ allowInvalidVRLength: true, fragmentMultiframe: false }));
}
