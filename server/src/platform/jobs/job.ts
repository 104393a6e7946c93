import type * as z from 'zod';
import type { ServerContext, UnitOfWork } from '../context';
import { prepareQuery } from '../database/prepared-query';

export const JOB_DUE_TOPIC = 'jobs.due';

export interface JobType<Payload extends object> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

export interface JobRun {
  context: ServerContext;
  /** 1 on the first run. A handler that throws is retried without limit: return to give up. */
  attemptCount: number;
  /** Aborted when the server stops or the lease is lost. */
  signal: AbortSignal;
}

export interface JobHandler {
  name: string;
  /** Each job type has its own slots, so a slow type never delays another. */
  concurrency: number;
  /** Set for a recurring job. */
  intervalMs?: number;
  runJob(run: JobRun, payload: unknown): Promise<void>;
}

/** A job runs at least once, so `runJob` must be idempotent. */
export function handleJob<Payload extends object>(
  type: JobType<Payload>,
  options: { concurrency: number },
  runJob: (run: JobRun, payload: Payload) => Promise<void>,
): JobHandler {
  return {
    name: type.name,
    concurrency: options.concurrency,
    runJob: (run, payload) => runJob(run, type.payloadSchema.parse(payload)),
  };
}

/** Runs `runJob` every `intervalMs`, on one server at a time. */
export function handleRecurringJob(
  name: string,
  intervalMs: number,
  runJob: (run: JobRun) => Promise<void>,
): JobHandler {
  return { name, intervalMs, concurrency: 1, runJob };
}

const upsertJob = prepareQuery(
  (
    db,
    { type, key, payload, runAt }: { type: string; key?: string; payload: object; runAt: Date },
  ) =>
    db
      .insertInto('jobs')
      .values({ type, key, payload, runAt })
      .onConflict((conflict) =>
        conflict
          .columns(['type', 'key'])
          .doUpdateSet({ payload, runAt, attemptCount: 0, leaseId: null, leaseExpiresAt: null }),
      ),
);

/** Adds a job to the transaction. A job of the same type and `key` is replaced. */
export async function scheduleJob<Payload extends object>(
  work: UnitOfWork,
  type: JobType<Payload>,
  payload: Payload,
  { runAt = work.now, key }: { runAt?: Date; key?: string } = {},
): Promise<void> {
  await upsertJob(work.db, { type: type.name, key, payload, runAt });
  if (runAt <= work.now) work.dueJobTypes.add(type.name);
}
