import { ApiError } from '@tele/contract/api';
import { idSchema } from '@tele/contract/common';
import * as z from 'zod';
import type { JobRun, JobType } from '../../platform/jobs/job';
import { requireArchiveLink } from '../links';
import { getOriginalKey, getPackKey } from '../series-store';
import { copySeries, type CopiedSeries } from './copy-series';
import {
  beginAttempt,
  completeAttempt,
  failAttempt,
  saveProgress,
  type ImportAttempt,
} from './import-attempt';
import type { Transcoder } from './transcoder-pool';

/** The requester learns of a dead archive within seconds, and can retry. */
const MAX_ARCHIVE_ATTEMPT_COUNT = 3;
/** With the queue's backoff, this outlasts two minutes without storage. */
const MAX_ATTEMPT_COUNT = 8;
const PROGRESS_INTERVAL_MS = 500;

const INTERNAL_FAILURE = { code: 'importFailed', message: 'The import kept failing', details: {} };

export const importJobType: JobType<{ attachmentId: string }> = {
  name: 'archive.importSeries',
  payloadSchema: z.object({ attachmentId: idSchema }),
};

export interface ImportDependencies {
  transcodeInstance: Transcoder;
  idleTimeoutMs: number;
}

export async function runImportJob(
  dependencies: ImportDependencies,
  { context, attemptCount, signal }: JobRun,
  attachmentId: string,
): Promise<void> {
  const attempt = await beginAttempt(context, attachmentId);
  if (!attempt) return;
  // Checked before the work, so that it also ends an import that crashes the process.
  if (attemptCount > MAX_ATTEMPT_COUNT) return failAttempt(attempt, INTERNAL_FAILURE);
  try {
    await completeAttempt(attempt, await copyToStorage(dependencies, attempt, signal));
  } catch (error) {
    if (!(error instanceof ApiError) || shouldRetry(error, attemptCount)) throw error;
    await failAttempt(attempt, error.toBody());
  }
}

function shouldRetry(error: ApiError, attemptCount: number): boolean {
  const isTransient = error.status === 502 && error.code !== 'archiveUnauthorized';
  return isTransient && attemptCount < MAX_ARCHIVE_ATTEMPT_COUNT;
}

async function copyToStorage(
  { transcodeInstance, idleTimeoutMs }: ImportDependencies,
  attempt: ImportAttempt,
  signal: AbortSignal,
): Promise<CopiedSeries> {
  const { context, storageKey } = attempt;
  const { mediaStore } = context;
  const link = await requireArchiveLink(context, attempt.establishmentId);
  let reportedAtMs = -Infinity;
  return copySeries({
    connection: { ...link, idleTimeoutMs, signal },
    uids: attempt,
    identity: attempt.sourcePatient,
    transcodeInstance,
    writeOriginal: (index, file) => mediaStore.writeObject(getOriginalKey(storageKey, index), file),
    writePack: (index, bytes) => mediaStore.writeObject(getPackKey(storageKey, index), bytes),
    async reportProgress(progress) {
      if (performance.now() - reportedAtMs < PROGRESS_INTERVAL_MS) return;
      reportedAtMs = performance.now();
      await saveProgress(attempt, progress);
    },
  });
}
