import { ApiError } from '@tele/contract/api';
import { listUploadChunks } from '@tele/contract/media';
import type { ServerContext } from '../platform/context';
import { computeSha256 } from '../platform/crypto';
import { prepareQuery } from '../platform/database/prepared-query';
import { createNotFoundError } from '../platform/errors';
import type { Reader } from '../platform/feed/sources';
import { ObjectNotFoundError } from '../platform/storage/object-storage';
import { createWorkQueue } from '../platform/work-queue';
import type { UploadRow } from './tables';

/** Bounds the memory that whole uploads take in one process. */
const queueProcessing = createWorkQueue('upload', { concurrency: 4, maxPendingCount: 200 });

export function getChunkPrefix({ storageId }: UploadRow): `${string}/` {
  return `uploads/${storageId}/`;
}

/** The prefix of the objects that a command derives from the upload. */
export function getContentStorageKey({ storageId }: UploadRow): string {
  return `media/${storageId}`;
}

const queryOwnUpload = prepareQuery((db, { id, userId }: { id: string; userId: string }) =>
  db
    .selectFrom('uploads')
    .select(['id', 'userId', 'storageId', 'sizeBytes', 'storedChunkIndexes', 'sha256'])
    .select(['isConsumed', 'updatedAt'])
    .where('id', '=', id)
    .where('userId', '=', userId),
);

/** The access predicate of uploads: only their author uses them. */
export async function loadOwnUpload({ db, userId }: Reader, uploadId: string): Promise<UploadRow> {
  const [upload] = await queryOwnUpload(db, { id: uploadId, userId });
  if (!upload) throw createNotFoundError('Upload');
  return upload;
}

export function createIncompleteUploadError({ id }: UploadRow): ApiError {
  return new ApiError(409, 'uploadIncomplete', `Upload ${id} is incomplete or not verified`);
}

/** Reads the chunks back from storage. Unless they have `sha256`, the upload starts over. */
export function processUploadBytes<Result>(
  context: ServerContext,
  upload: UploadRow,
  sha256: string,
  processBytes: (bytes: Buffer) => Promise<Result>,
): Promise<Result> {
  return queueProcessing(async () => {
    const bytes = await readChunks(context, upload);
    if (bytes && computeSha256(bytes) === sha256) return processBytes(bytes);

    await context.db
      .updateTable('uploads')
      .set({ storedChunkIndexes: [], sha256: null })
      .where('id', '=', upload.id)
      .where('isConsumed', '=', false)
      .execute();
    const message = `The stored chunks of upload ${upload.id} do not have sha256 ${sha256}`;
    throw new ApiError(409, 'checksumMismatch', message);
  });
}

/** Returns undefined when storage has lost a chunk. */
async function readChunks(context: ServerContext, upload: UploadRow): Promise<Buffer | undefined> {
  const reads = listUploadChunks(upload.sizeBytes).map(({ index }) =>
    context.mediaStore.readObject(`${getChunkPrefix(upload)}${index}`),
  );
  try {
    return Buffer.concat(await Promise.all(reads));
  } catch (error) {
    if (error instanceof ObjectNotFoundError) return undefined;
    throw error;
  }
}
