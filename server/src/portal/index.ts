import { portalRoutes } from '@tele/contract/portal';
import { listExpertGroups } from '../directory/expert-groups';
import type { ServerFeature } from '../platform/feature';
import { handleUserRoute } from '../platform/http/handlers';
import { handleUserAction, runUserTransaction } from '../platform/http/user-transaction';
import { createPortalKey, listPortals, revokePortalKey, savePortal } from './administration';
import { addPortalInformation, filePortalRequest } from './commands';
import { handlePortalRoute } from './portal-route';
import { downloadPortalReport, listPortalRequests, readPortalRequest } from './queries';
import { uploadPortalAttachment } from './upload-attachment';

export const portalFeature: ServerFeature = {
  routes: [
    handleUserRoute(portalRoutes.listPortals, async ({ reader }) => ({
      portals: await listPortals(reader.db),
    })),
    handleUserAction(portalRoutes.savePortal, savePortal),
    handleUserRoute(portalRoutes.createPortalKey, (call) =>
      runUserTransaction(call, (work) => createPortalKey(work, call.input)),
    ),
    handleUserAction(portalRoutes.revokePortalKey, revokePortalKey),

    handlePortalRoute(portalRoutes.listPortalGroups, async ({ db, now }) => ({
      groups: await listExpertGroups(db, now),
    })),
    handlePortalRoute(portalRoutes.filePortalRequest, filePortalRequest),
    handlePortalRoute(portalRoutes.uploadPortalAttachment, uploadPortalAttachment),
    handlePortalRoute(portalRoutes.addPortalInformation, addPortalInformation),
    handlePortalRoute(portalRoutes.listPortalRequests, listPortalRequests),
    handlePortalRoute(portalRoutes.getPortalRequest, (call) =>
      readPortalRequest(call, call.input.requestId),
    ),
    handlePortalRoute(portalRoutes.downloadPortalReport, downloadPortalReport),
  ],
};
