import pLimit from 'p-limit';
import { createServerBusyError } from './errors';

export type WorkQueue = <Result>(performTask: () => Promise<Result>) => Promise<Result>;

/** A full queue answers 503 at once, instead of accepting work that would outlast its caller. */
export function createWorkQueue(
  taskName: string,
  { concurrency, maxPendingCount }: { concurrency: number; maxPendingCount: number },
): WorkQueue {
  const limitConcurrency = pLimit(concurrency);
  return async (performTask) => {
    if (limitConcurrency.pendingCount >= maxPendingCount) {
      throw createServerBusyError(`${maxPendingCount} ${taskName} tasks are already pending`);
    }
    return limitConcurrency(performTask);
  };
}
