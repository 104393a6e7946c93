import type { ServerContext } from '../context';
import { executeJob } from './execute-job';
import type { JobHandler } from './job';
import { leaseDueJobs, type LeasedJob } from './job-leases';

/** Runs the jobs of one type, at most `handler.concurrency` at a time. */
export class JobPool {
  /** The lease query and the jobs in progress. */
  readonly tasks = new Set<Promise<void>>();
  private runningJobCount = 0;
  private isLeasing = false;
  private mayHaveDueJobs = false;

  constructor(
    private readonly context: ServerContext,
    private readonly handler: JobHandler,
    private readonly stopSignal: AbortSignal,
  ) {}

  startDueJobs(): void {
    this.mayHaveDueJobs = true;
    this.fillFreeSlots();
  }

  private fillFreeSlots(): void {
    const freeSlotCount = this.handler.concurrency - this.runningJobCount;
    const canLease = freeSlotCount > 0 && !this.isLeasing && !this.stopSignal.aborted;
    if (canLease && this.mayHaveDueJobs) this.trackTask(this.leaseJobs(freeSlotCount));
  }

  private async leaseJobs(maxCount: number): Promise<void> {
    const { db, clock } = this.context;
    this.isLeasing = true;
    this.mayHaveDueJobs = false;
    try {
      const jobs = await leaseDueJobs(db, { type: this.handler.name, maxCount, now: clock.now() });
      if (jobs.length === maxCount) this.mayHaveDueJobs = true;
      for (const job of jobs) this.trackTask(this.runJob(job));
    } finally {
      this.isLeasing = false;
    }
  }

  private async runJob(job: LeasedJob): Promise<void> {
    this.runningJobCount++;
    try {
      await executeJob(this.context, this.handler, job, this.stopSignal);
    } finally {
      this.runningJobCount--;
    }
  }

  private trackTask(promise: Promise<void>): void {
    const task: Promise<void> = promise
      .catch((err: unknown) => this.context.logger.error({ err }, 'job queue query failed'))
      .finally(() => {
        this.tasks.delete(task);
        this.fillFreeSlots();
      });
    this.tasks.add(task);
  }
}
