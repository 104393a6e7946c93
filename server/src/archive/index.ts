import { archiveRoutes, seriesRecordType } from '@tele/contract/archive';
import type { ServerFeature } from '../platform/feature';
import { handleCommand, handleUserRoute } from '../platform/http/handlers';
import { handleJob } from '../platform/jobs/job';
import { importSeries, retrySeriesImport } from './commands';
import { importJobType, runImportJob } from './import/import-job';
import { createTranscoderPool } from './import/transcoder-pool';
import { adoptArchiveId, recheckSeries } from './patient-identity';
import { listArchiveSeries, searchArchive } from './search';
import { loadSeriesRecord, loadSeriesRecords, loadSeriesSnapshot } from './series-records';

const IMPORT_CONCURRENCY = 4;

export interface ArchiveServices {
  transcodeWorkerPath: string;
  /** How long an import waits for the next bytes from an archive. */
  archiveTimeoutMs: number;
}

export function createArchiveFeature(services: ArchiveServices): ServerFeature {
  const { transcodeInstance, stop } = createTranscoderPool(services.transcodeWorkerPath);
  const dependencies = { transcodeInstance, idleTimeoutMs: services.archiveTimeoutMs };
  return {
    routes: [
      handleUserRoute(archiveRoutes.searchArchive, searchArchive),
      handleUserRoute(archiveRoutes.listArchiveSeries, listArchiveSeries),
      handleUserRoute(archiveRoutes.getSeries, ({ reader, input }) =>
        loadSeriesRecord(reader, input.attachmentId),
      ),
      handleCommand(archiveRoutes.importSeries, importSeries),
      handleCommand(archiveRoutes.retrySeriesImport, retrySeriesImport),
    ],
    recordSources: [
      { type: seriesRecordType, loadRecords: loadSeriesRecords, loadSnapshot: loadSeriesSnapshot },
    ],
    jobs: [
      handleJob(importJobType, { concurrency: IMPORT_CONCURRENCY }, (run, { attachmentId }) =>
        runImportJob(dependencies, run, attachmentId),
      ),
    ],
    eventHandlers: { attachmentsLinked: adoptArchiveId, patientCorrected: recheckSeries },
    stop,
  };
}
