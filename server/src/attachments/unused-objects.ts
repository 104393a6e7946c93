import * as z from 'zod';
import type { UnitOfWork } from '../platform/context';
import { handleJob, scheduleJob } from '../platform/jobs/job';

const jobType = {
  name: 'attachments.deleteUnusedObjects',
  payloadSchema: z.object({ storageKey: z.string().min(1) }),
};

/** After `delayMs`, deletes the objects under `storageKey` unless an attachment refers to them. */
export function scheduleObjectCleanup(
  work: UnitOfWork,
  storageKey: string,
  delayMs = 0,
): Promise<void> {
  const runAt = new Date(work.now.getTime() + delayMs);
  return scheduleJob(work, jobType, { storageKey }, { runAt });
}

export const deleteUnusedObjectsJob = handleJob(
  jobType,
  { concurrency: 2 },
  async ({ context: { db, mediaStore } }, { storageKey }) => {
    const attachment = await db
      .selectFrom('attachments')
      .select('id')
      .where('storageKey', '=', storageKey)
      .executeTakeFirst();
    if (!attachment) await mediaStore.deleteObjectsByPrefix(`${storageKey}/`);
  },
);
