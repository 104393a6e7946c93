import { MINUTE_MS, SECOND_MS } from '@tele/contract/common';
import type { ServerContext } from '../context';
import type { JobHandler } from './job';
import {
  deleteLeasedJob,
  LEASE_DURATION_MS,
  renewLease,
  rescheduleLeasedJob,
  type LeasedJob,
} from './job-leases';

const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;

/** Runs `job` while renewing its lease, then deletes or reschedules it. */
export async function executeJob(
  context: ServerContext,
  handler: JobHandler,
  job: LeasedJob,
  stopSignal: AbortSignal,
): Promise<void> {
  const { db, clock, logger } = context;
  const { attemptCount } = job;
  const runController = new AbortController();
  const abortRun = (): void => runController.abort();
  const getTimeAfter = (delayMs: number): Date => new Date(clock.now().getTime() + delayMs);

  stopSignal.addEventListener('abort', abortRun);
  const renewalTimer = setInterval(() => {
    renewLease(db, job).then((isHeld) => {
      if (!isHeld) abortRun();
    }, abortRun);
  }, LEASE_DURATION_MS / 3);

  try {
    stopSignal.throwIfAborted();
    await handler.runJob({ context, attemptCount, signal: runController.signal }, job.payload);
    if (handler.intervalMs === undefined) {
      await deleteLeasedJob(db, job);
    } else {
      await rescheduleLeasedJob(db, job, {
        runAt: getTimeAfter(handler.intervalMs),
        attemptCount: 0,
      });
    }
  } catch (err) {
    if (stopSignal.aborted) {
      await rescheduleLeasedJob(db, job, { runAt: clock.now(), attemptCount: attemptCount - 1 });
      return;
    }
    logger.error({ err, jobType: handler.name, attemptCount }, 'job failed');
    const delayMs = Math.min(SECOND_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
    await rescheduleLeasedJob(db, job, { runAt: getTimeAfter(delayMs), attemptCount });
  } finally {
    clearInterval(renewalTimer);
    stopSignal.removeEventListener('abort', abortRun);
  }
}
