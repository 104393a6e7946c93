import { randomUUID } from 'node:crypto';
import type { Route } from '@tele/contract/api';
import { listUploadChunks, mediaRoutes } from '@tele/contract/media';
import type { ApiClient } from '../../app/src/sync/api-client';
import { computeSha256 } from '../../server/src/platform/crypto';

export async function startUpload(
  client: ApiClient,
  sizeBytes: number,
  uploadId: string = randomUUID(),
) {
  return {
    uploadId,
    ...(await client.callRoute(mediaRoutes.startUpload, { uploadId, sizeBytes })),
  };
}

export function putChunk(client: ApiClient, url: string, chunkIndex: number, data: Buffer) {
  const headers = { 'content-type': 'application/octet-stream' };
  return client.callRoute<Route>(
    mediaRoutes.putUploadChunk,
    { chunkIndex },
    { url, data, headers },
  );
}

/** Returns the id of a verified upload that no command has consumed. */
export async function uploadBytes(client: ApiClient, bytes: Buffer) {
  const { uploadId, url } = await startUpload(client, bytes.length);
  for (const { index, offset, length } of listUploadChunks(bytes.length)) {
    await putChunk(client, url, index, bytes.subarray(offset, offset + length));
  }
  await client.callRoute(mediaRoutes.verifyUpload, { uploadId, sha256: computeSha256(bytes) });
  return uploadId;
}
