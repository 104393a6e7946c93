import { ApiError, type RouteOutput } from '@tele/contract/api';
import { listUploadChunks, mediaRoutes } from '@tele/contract/media';
import { sql } from 'kysely';
import { createRateLimitError, createValidationError } from '../platform/errors';
import type { Reader } from '../platform/feed/sources';
import type { UserRouteCall } from '../platform/http/handlers';
import { signUrl } from '../platform/storage/signed-urls';
import {
  createIncompleteUploadError,
  getChunkPrefix,
  loadOwnUpload,
  processUploadBytes,
} from './upload-storage';

const MAX_OPEN_UPLOADS_PER_USER = 200;

export async function startUpload(
  call: UserRouteCall<typeof mediaRoutes.startUpload>,
): Promise<RouteOutput<typeof mediaRoutes.startUpload>> {
  const { reader } = call;
  const { uploadId, sizeBytes } = call.input;
  await assertUploadQuota(reader, uploadId);
  await reader.db
    .insertInto('uploads')
    .values({ id: uploadId, userId: reader.userId, sizeBytes, updatedAt: reader.now })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ updatedAt: reader.now })
        .where('uploads.userId', '=', reader.userId),
    )
    .execute();

  const upload = await loadOwnUpload(reader, uploadId);
  if (upload.sizeBytes !== sizeBytes) {
    const message = `Upload ${uploadId} was started with sizeBytes ${upload.sizeBytes}`;
    throw new ApiError(409, 'uploadConflict', message);
  }
  return {
    ...signUrl(call, mediaRoutes.putUploadChunk, { uploadId }),
    storedChunkIndexes: upload.storedChunkIndexes,
  };
}

export async function putUploadChunk({
  context,
  reader,
  request: { body },
  input: { uploadId, chunkIndex },
}: UserRouteCall<typeof mediaRoutes.putUploadChunk>): Promise<Record<string, never>> {
  const upload = await loadOwnUpload(reader, uploadId);
  const chunk = listUploadChunks(upload.sizeBytes)[chunkIndex];
  if (!chunk) throw createValidationError({ chunkIndex: 'outOfRange' });
  if (!Buffer.isBuffer(body) || body.length !== chunk.length) {
    throw createValidationError({ body: `expected ${chunk.length} bytes of octet-stream` });
  }
  if (upload.storedChunkIndexes.includes(chunkIndex)) return {};

  await context.mediaStore.writeObject(`${getChunkPrefix(upload)}${chunkIndex}`, body);
  await context.db
    .updateTable('uploads')
    .set({ storedChunkIndexes: sql`array_append(stored_chunk_indexes, ${chunkIndex})` })
    .where('id', '=', uploadId)
    .where(sql<boolean>`${chunkIndex} <> all(stored_chunk_indexes)`)
    .execute();
  return {};
}

export async function verifyUpload({
  context,
  reader,
  input: { uploadId, sha256 },
}: UserRouteCall<typeof mediaRoutes.verifyUpload>): Promise<{ sha256: string }> {
  const upload = await loadOwnUpload(reader, uploadId);
  if (upload.sha256 === sha256) return { sha256 };
  if (upload.storedChunkIndexes.length < listUploadChunks(upload.sizeBytes).length) {
    throw createIncompleteUploadError(upload);
  }
  await processUploadBytes(context, upload, sha256, () =>
    context.db.updateTable('uploads').set({ sha256 }).where('id', '=', uploadId).execute(),
  );
  return { sha256 };
}

async function assertUploadQuota({ db, userId }: Reader, uploadId: string): Promise<void> {
  const { count } = await db
    .selectFrom('uploads')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where(sql<boolean>`not is_consumed`)
    .where('id', '<>', uploadId)
    .executeTakeFirstOrThrow();
  if (count >= MAX_OPEN_UPLOADS_PER_USER) {
    const message = `A user can have ${MAX_OPEN_UPLOADS_PER_USER} unfinished uploads`;
    throw createRateLimitError(message);
  }
}
