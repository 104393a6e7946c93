import * as z from 'zod';
import { defineRoute } from '../api';
import { idSchema } from '../common';
import { signedUrlInput, signedUrlSchema } from './signed-url';
import { MAX_SINGLE_CHUNK_BYTES, MAX_UPLOAD_BYTES } from './upload';

/** The bytes of an upload come first. A command that names its `uploadId` then consumes them. */
export const mediaRoutes = {
  startUpload: defineRoute({
    name: 'startUpload',
    summary: 'Start or resume an upload, and get the signed URL for its chunks',
    method: 'PUT',
    path: '/api/uploads/:uploadId',
    access: 'clinician',
    input: { uploadId: idSchema, sizeBytes: z.int().min(1).max(MAX_UPLOAD_BYTES, 'tooLarge') },
    output: signedUrlSchema.extend({ storedChunkIndexes: z.array(z.int()) }),
  }),
  putUploadChunk: defineRoute({
    name: 'putUploadChunk',
    summary: 'Store one chunk: the whole upload up to 5 MB, and 1 MB of a larger one',
    method: 'PUT',
    path: '/api/uploads/:uploadId/chunks',
    access: 'credential',
    input: {
      ...signedUrlInput,
      uploadId: idSchema,
      chunkIndex: z.coerce.number<number>().int().min(0),
    },
    hasBinaryBody: true,
    maxBodyBytes: MAX_SINGLE_CHUNK_BYTES,
    output: z.object({}),
  }),
  verifyUpload: defineRoute({
    name: 'verifyUpload',
    summary: 'Confirm that the stored chunks have this SHA-256; a mismatch restarts the upload',
    method: 'POST',
    path: '/api/uploads/:uploadId/verify',
    access: 'clinician',
    input: { uploadId: idSchema, sha256: z.hash('sha256').toLowerCase() },
    output: z.object({ sha256: z.string() }),
  }),
};
