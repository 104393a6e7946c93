import { mediaRoutes } from '@tele/contract/media';
import { putChunk, startUpload } from '../../support/uploads';
import type { AccessProbe } from '../scenario';

export const probes: AccessProbe[] = [
  {
    route: mediaRoutes.startUpload,
    expected: 404,
    async callAsOutsider({ requester, outsider }) {
      const { uploadId } = await startUpload(requester, 1);
      return startUpload(outsider, 1, uploadId);
    },
  },
  {
    route: mediaRoutes.putUploadChunk,
    expected: 401,
    async callAsOutsider({ requester, outsider }) {
      const { uploadId } = await startUpload(requester, 1);
      const own = await startUpload(outsider, 1);
      return putChunk(outsider, own.url.replace(own.uploadId, uploadId), 0, Buffer.of(1));
    },
  },
  {
    route: mediaRoutes.verifyUpload,
    expected: 404,
    async callAsOutsider({ requester, outsider }) {
      const { uploadId } = await startUpload(requester, 1);
      return outsider.callRoute(mediaRoutes.verifyUpload, { uploadId, sha256: '0'.repeat(64) });
    },
  },
];
