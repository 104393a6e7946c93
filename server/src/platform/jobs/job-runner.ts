import { setMaxListeners } from 'node:events';
import type { ServerContext } from '../context';
import { executeJob } from './execute-job';
import { JOB_DUE_TOPIC, type JobHandler } from './job';
import { leaseNextJob, listDueJobTypes } from './job-leases';

const POLL_INTERVAL_MS = 1000;

interface WorkerPool {
  handler: JobHandler;
  workers: Set<Promise<void>>;
}

export class JobRunner {
  private readonly poolsByType: Map<string, WorkerPool>;
  private readonly stopController = new AbortController();
  private pollTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly context: ServerContext,
    handlers: JobHandler[],
  ) {
    this.poolsByType = new Map(
      handlers.map((handler) => [handler.name, { handler, workers: new Set() }]),
    );
    setMaxListeners(0, this.stopController.signal);
  }

  async start(): Promise<void> {
    await this.insertRecurringJobs();
    this.context.bus.subscribe(JOB_DUE_TOPIC, (type) => this.startWorker(type));
    this.pollTimer = setInterval(() => {
      this.startDueWorkers().catch((error: unknown) => this.logFailure(error));
    }, POLL_INTERVAL_MS);
  }

  /** Polls immediately, and resolves when this process has no job running. */
  async runDueJobs(): Promise<void> {
    await this.waitForWorkers();
    await this.startDueWorkers();
    await this.waitForWorkers();
  }

  async stop(): Promise<void> {
    clearInterval(this.pollTimer);
    this.stopController.abort();
    await this.waitForWorkers();
  }

  private async insertRecurringJobs(): Promise<void> {
    const { db, clock } = this.context;
    for (const { handler } of this.poolsByType.values()) {
      if (handler.intervalMs === undefined) continue;
      const runAt = new Date(clock.now().getTime() + handler.intervalMs);
      await db
        .insertInto('jobs')
        .values({ type: handler.name, key: 'recurring', payload: {}, runAt })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  }

  private async startDueWorkers(): Promise<void> {
    const types = await listDueJobTypes(this.context.db, this.context.clock.now());
    for (const type of types) this.startWorker(type);
  }

  private startWorker(type: string): void {
    const pool = this.poolsByType.get(type);
    if (!pool || pool.workers.size >= pool.handler.concurrency) return;
    const worker: Promise<void> = this.drainJobs(pool.handler)
      .catch((error: unknown) => this.logFailure(error))
      .finally(() => pool.workers.delete(worker));
    pool.workers.add(worker);
  }

  private async drainJobs(handler: JobHandler): Promise<void> {
    const { signal } = this.stopController;
    while (!signal.aborted) {
      const job = await leaseNextJob(this.context.db, handler.name, this.context.clock.now());
      if (!job) return;
      this.startWorker(handler.name);
      await executeJob(this.context, handler, job, signal);
    }
  }

  private async waitForWorkers(): Promise<void> {
    const workers = [...this.poolsByType.values()].flatMap((pool) => [...pool.workers]);
    if (workers.length === 0) return;
    await Promise.all(workers);
    await this.waitForWorkers();
  }

  private logFailure(err: unknown): void {
    this.context.logger.error({ err }, 'job queue query failed');
  }
}
