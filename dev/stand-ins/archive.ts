import path from 'node:path';
import { MINUTE_MS } from '@tele/contract/common';
import { once } from 'es-toolkit/function';
import type { ArchiveServices } from '../../server/src/archive';
import { archiveSettingsSchema, createArchiveServices } from '../../server/src/production/archive';
import { sampleCases, type SampleCase } from '../sample/cases';
import { startDicomwebServer, type DicomwebServer } from './archive/dicomweb-server';
import { indexDirectory } from './archive/directory-series';
import { generateDiffusionMr, generateHeadCt, type PhantomOptions } from './archive/phantoms';
import type { StoredSeries } from './archive/series';
import type { StandIn, StandInOptions } from './stand-in';

const MINUTES_FROM_SCAN_TO_REQUEST = 10;

export interface ArchiveStandIn extends StandIn<ArchiveServices>, Pick<DicomwebServer, 'link'> {
  addSeries(series: StoredSeries): void;
  getStrokeCt(): StoredSeries;
}

/** A DICOMweb archive with phantoms of the sample patients, and the files in `DEV_ARCHIVE_DIR`. */
export async function startArchiveStandIn({
  clock,
}: Pick<StandInOptions, 'clock'>): Promise<ArchiveStandIn> {
  const startedAt = clock.now();
  const addedSeries: StoredSeries[] = [];
  const loadSampleSeries = once(async () => [
    ...generatePhantoms(startedAt),
    ...(await indexDevDirectory()),
  ]);
  const server = await startDicomwebServer(async () => [
    ...addedSeries,
    ...(await loadSampleSeries()),
  ]);
  return {
    ...server,
    addSeries: (series) => addedSeries.push(series),
    getStrokeCt: () => generateHeadCt(buildPhantomOptions(sampleCases.stroke, startedAt)),
    services: {
      ...createArchiveServices(archiveSettingsSchema.parse({})),
      transcodeWorkerPath: path.join(import.meta.dirname, 'archive/transcode-worker.js'),
    },
  };
}

function generatePhantoms(now: Date): StoredSeries[] {
  return Object.values(sampleCases)
    .filter(({ patient }) => patient.localId !== null)
    .map((sample) => buildPhantomOptions(sample, now))
    .flatMap((options) => [generateHeadCt(options), generateDiffusionMr(options)]);
}

function buildPhantomOptions({ patient, type, minutesAgo }: SampleCase, now: Date): PhantomOptions {
  const studyAtMs = now.getTime() - (minutesAgo + MINUTES_FROM_SCAN_TO_REQUEST) * MINUTE_MS;
  return { identity: patient, studyAt: new Date(studyAtMs), hasInfarct: type === 'stroke' };
}

/** De-identified files would match no patient, so they get the stroke patient's identity. */
async function indexDevDirectory(): Promise<StoredSeries[]> {
  const directory = process.env.DEV_ARCHIVE_DIR;
  if (!directory) return [];
  return indexDirectory(directory, (identity) =>
    Object.values(identity).every(Boolean) ? undefined : sampleCases.stroke.patient,
  );
}
