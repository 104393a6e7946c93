export const MEGABYTE = 1_000_000;
export const MAX_UPLOAD_BYTES = 25 * MEGABYTE;
export const MAX_SINGLE_CHUNK_BYTES = 5 * MEGABYTE;

export interface UploadChunk {
  index: number;
  offset: number;
  length: number;
}

/** A small upload is one chunk. A larger one is cut so that an interruption costs little. */
export function listUploadChunks(sizeBytes: number): UploadChunk[] {
  const chunkBytes = sizeBytes > MAX_SINGLE_CHUNK_BYTES ? MEGABYTE : sizeBytes;
  return Array.from({ length: Math.ceil(sizeBytes / chunkBytes) }, (_value, index) => {
    const offset = index * chunkBytes;
    return { index, offset, length: Math.min(chunkBytes, sizeBytes - offset) };
  });
}
