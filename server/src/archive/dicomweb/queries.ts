import type { ArchiveSearchField, ArchiveSeries, ArchiveStudy } from '@tele/contract/archive';
import { mapAsync, sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import {
  getTag,
  readFrameCount,
  readNumber,
  readText,
  type Dataset,
  type Keyword,
} from '../dicom/dataset';
import { readIdentity, readSeriesLabel, readStudyLabel } from '../dicom/study-attributes';
import type { ArchiveConnection } from './http';
import { fetchAllMatches, fetchMatchPage } from './qido';

export interface SeriesUids {
  studyUid: string;
  seriesUid: string;
}

export interface ListedInstance {
  instanceUid: string;
  frameCount: number;
  /** Of one frame. It is 0 when the archive does not list Rows and Columns. */
  pixelCount: number;
}

const QUERY_CONCURRENCY = 4;
const SAMPLED_INSTANCE_COUNT = 10;
const INSTANCE_FIELDS = buildIncludeField(['NumberOfFrames', 'Rows', 'Columns']);

export function getSeriesPath({ studyUid, seriesUid }: SeriesUids): string {
  return `studies/${studyUid}/series/${seriesUid}`;
}

export async function searchStudies(
  connection: ArchiveConnection,
  { field, text }: { field: ArchiveSearchField; text: string },
): Promise<ArchiveStudy[]> {
  const parameters = { [field]: text, ...buildIncludeField(['StudyDescription']) };
  const matches = await fetchAllMatches(connection, 'studies', parameters, 'StudyInstanceUID');
  const studies = matches
    // Some archives match by prefix, which would show other patients.
    .filter((match) => readText(match, field).toUpperCase() === text.toUpperCase())
    .map((match) => ({
      ...readStudyLabel(match),
      studyUid: readText(match, 'StudyInstanceUID'),
      accessionNumber: readText(match, 'AccessionNumber'),
      identity: readIdentity(match),
    }));
  return sortBy(studies, [(study) => [study.studyDate, study.studyTime].join(' ')]).reverse();
}

export async function listSeries(
  connection: ArchiveConnection,
  studyUid: string,
): Promise<ArchiveSeries[]> {
  const matches = await fetchSeriesMatches(connection, studyUid);
  return mapAsync(
    sortBy(matches, [(match) => readNumber(match, 'SeriesNumber') ?? 0]),
    async (match) => {
      const { modality, description } = readSeriesLabel(match);
      const seriesUid = readText(match, 'SeriesInstanceUID');
      const instanceCount = readNumber(match, 'NumberOfSeriesRelatedInstances');
      const frameCount = await countFrames(connection, { studyUid, seriesUid }, instanceCount);
      return { seriesUid, modality, description, frameCount };
    },
    { concurrency: QUERY_CONCURRENCY },
  );
}

export async function listInstances(
  connection: ArchiveConnection,
  uids: SeriesUids,
): Promise<ListedInstance[]> {
  const path = `${getSeriesPath(uids)}/instances`;
  const matches = await fetchAllMatches(connection, path, INSTANCE_FIELDS, 'SOPInstanceUID');
  return matches.map((match) => ({
    instanceUid: readText(match, 'SOPInstanceUID'),
    frameCount: readFrameCount(match),
    pixelCount: (readNumber(match, 'Rows') ?? 0) * (readNumber(match, 'Columns') ?? 0),
  }));
}

/** Prefers the archive's own count, which a cap on search results does not affect. */
export async function countInstances(
  connection: ArchiveConnection,
  uids: SeriesUids,
): Promise<number> {
  const matches = await fetchSeriesMatches(connection, uids.studyUid);
  const series = matches.find((match) => readText(match, 'SeriesInstanceUID') === uids.seriesUid);
  const reportedCount = series && readNumber(series, 'NumberOfSeriesRelatedInstances');
  return reportedCount || (await listInstances(connection, uids)).length;
}

function fetchSeriesMatches(connection: ArchiveConnection, studyUid: string): Promise<Dataset[]> {
  const fields = buildIncludeField(['SeriesDescription', 'NumberOfSeriesRelatedInstances']);
  return fetchAllMatches(connection, `studies/${studyUid}/series`, fields, 'SeriesInstanceUID');
}

/** Listing every instance is slow, so it is done only when the first ones include a multi-frame. */
async function countFrames(
  connection: ArchiveConnection,
  uids: SeriesUids,
  instanceCount: number | undefined,
): Promise<number> {
  const parameters = { ...INSTANCE_FIELDS, limit: String(SAMPLED_INSTANCE_COUNT) };
  const sample = await fetchMatchPage(connection, `${getSeriesPath(uids)}/instances`, parameters);
  if (instanceCount && sample.every((match) => readFrameCount(match) === 1)) return instanceCount;
  return sumBy(await listInstances(connection, uids), (instance) => instance.frameCount);
}

function buildIncludeField(keywords: Keyword[]): { includefield: string } {
  return { includefield: keywords.map(getTag).join(',') };
}
