import { DAY_MS, HOUR_MS, idSchema } from '@tele/contract/common';
import * as z from 'zod';
import type { UnitOfWork } from '../platform/context';
import { handleJob, handleRecurringJob } from '../platform/jobs/job';
import { runTransaction } from '../platform/transaction';
import { getChunkPrefix, getContentStorageKey } from './upload-storage';

/** Nothing is lost after it: the device keeps its copy until a command has consumed the upload. */
const UPLOAD_RETENTION_MS = 7 * DAY_MS;

export const deleteChunksJobType = {
  name: 'media.deleteChunks',
  payloadSchema: z.object({ uploadId: idSchema }),
};

export const deleteChunksJob = handleJob(
  deleteChunksJobType,
  { concurrency: 2 },
  async ({ context: { db, mediaStore } }, { uploadId }) => {
    const upload = await db
      .selectFrom('uploads')
      .selectAll()
      .where('id', '=', uploadId)
      .executeTakeFirst();
    if (upload) await mediaStore.deleteObjectsByPrefix(getChunkPrefix(upload));
  },
);

export const uploadRetentionJob = handleRecurringJob(
  'media.deleteExpiredUploads',
  HOUR_MS,
  async ({ context, signal }) => {
    while (await runTransaction(context, deleteOneExpiredUpload)) signal.throwIfAborted();
  },
);

/** Returns false when none is left. The row's deletion commits only after that of its objects. */
async function deleteOneExpiredUpload({ context, db, now }: UnitOfWork): Promise<boolean> {
  const expiredId = db
    .selectFrom('uploads')
    .select('id')
    .where('updatedAt', '<', new Date(now.getTime() - UPLOAD_RETENTION_MS))
    .limit(1)
    .forUpdate();
  const upload = await db
    .deleteFrom('uploads')
    .where('id', '=', expiredId)
    .returningAll()
    .executeTakeFirst();
  if (!upload) return false;

  await context.mediaStore.deleteObjectsByPrefix(getChunkPrefix(upload));
  if (!upload.isConsumed) {
    await context.mediaStore.deleteObjectsByPrefix(`${getContentStorageKey(upload)}/`);
  }
  return true;
}
