import { mediaRoutes } from '@tele/contract/media';
import type { ServerFeature } from '../platform/feature';
import { handleUserRoute } from '../platform/http/handlers';
import { handleSignedRoute } from '../platform/storage/signed-urls';
import { putUploadChunk, startUpload, verifyUpload } from './receive-upload';
import { deleteChunksJob, uploadRetentionJob } from './retention';

export const mediaFeature: ServerFeature = {
  routes: [
    handleUserRoute(mediaRoutes.startUpload, startUpload),
    handleSignedRoute(mediaRoutes.putUploadChunk, putUploadChunk),
    handleUserRoute(mediaRoutes.verifyUpload, verifyUpload),
  ],
  jobs: [deleteChunksJob, uploadRetentionJob],
};
