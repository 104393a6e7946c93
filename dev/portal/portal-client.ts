import type { RouteInput } from '@tele/contract/api';
import { portalRoutes } from '@tele/contract/portal';
import { createApiClient, type ApiClient } from '../../app/src/sync/api-client';

type AttachmentPath = RouteInput<typeof portalRoutes.uploadPortalAttachment>;
type ReportInput = RouteInput<typeof portalRoutes.downloadPortalReport>;

export interface PortalClient extends ApiClient {
  uploadAttachment(path: AttachmentPath, bytes: Uint8Array): Promise<{ sha256: string }>;
  downloadReport(input: ReportInput): Promise<Uint8Array<ArrayBuffer>>;
}

/** Calls the portal API over HTTP, with nothing but `key`. */
export function createPortalClient(serverUrl: string, key: string): PortalClient {
  const client = createApiClient(serverUrl);
  const callRoute: ApiClient['callRoute'] = (route, input, config) =>
    client.callRoute(route, input, {
      ...config,
      headers: {
        authorization: `Bearer ${key}`,
        ...(route.hasBinaryBody && { 'Content-Type': 'application/octet-stream' }),
      },
    });
  return {
    callRoute,
    uploadAttachment: (path, data) =>
      callRoute(portalRoutes.uploadPortalAttachment, path, { data }),
    async downloadReport(input) {
      const config = { responseType: 'arraybuffer' } as const;
      const bytes = await callRoute(portalRoutes.downloadPortalReport, input, config);
      return new Uint8Array(bytes as ArrayBuffer);
    },
  };
}
