import { setMaxListeners } from 'node:events';
import type { ServerContext } from '../context';
import { JOB_DUE_TOPIC, type JobHandler } from './job';
import { listDueJobTypes } from './job-leases';
import { JobPool } from './job-pool';

const POLL_INTERVAL_MS = 1000;

/** Starts a job as soon as this process has committed it. Polling finds all other due jobs. */
export class JobRunner {
  private readonly poolsByType: Map<string, JobPool>;
  private readonly stopController = new AbortController();
  private pollTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly context: ServerContext,
    private readonly handlers: JobHandler[],
  ) {
    const { signal } = this.stopController;
    this.poolsByType = new Map(
      handlers.map((handler) => [handler.name, new JobPool(context, handler, signal)]),
    );
    setMaxListeners(0, signal);
  }

  async start(): Promise<void> {
    const { bus, logger } = this.context;
    await this.insertRecurringJobs();
    bus.subscribe(JOB_DUE_TOPIC, (type) => this.poolsByType.get(type)?.startDueJobs());
    this.pollTimer = setInterval(() => {
      this.pollDueJobs().catch((err: unknown) => logger.error({ err }, 'job polling failed'));
    }, POLL_INTERVAL_MS);
  }

  /** Polls immediately, and resolves when this process has no job running. */
  async runDueJobs(): Promise<void> {
    await this.waitForTasks();
    await this.pollDueJobs();
    await this.waitForTasks();
  }

  async stop(): Promise<void> {
    clearInterval(this.pollTimer);
    this.stopController.abort();
    await this.waitForTasks();
  }

  private async insertRecurringJobs(): Promise<void> {
    const { db, clock } = this.context;
    for (const { name, intervalMs } of this.handlers) {
      if (intervalMs === undefined) continue;
      const runAt = new Date(clock.now().getTime() + intervalMs);
      await db
        .insertInto('jobs')
        .values({ type: name, key: 'recurring', payload: {}, runAt })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  }

  private async pollDueJobs(): Promise<void> {
    const types = await listDueJobTypes(this.context.db, this.context.clock.now());
    for (const type of types) this.poolsByType.get(type)?.startDueJobs();
  }

  private async waitForTasks(): Promise<void> {
    const tasks = [...this.poolsByType.values()].flatMap((pool) => [...pool.tasks]);
    if (tasks.length === 0) return;
    await Promise.all(tasks);
    await this.waitForTasks();
  }
}
