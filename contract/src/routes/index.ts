import { accountRoutes } from '../accounts';
import { adminRoutes } from '../admin';
import { alertRoutes } from '../alerts';
import type { Route } from '../api';
import { archiveRoutes } from '../archive';
import { attachmentRoutes } from '../attachments';
import { authRoutes } from '../auth';
import { callRoutes } from '../calls';
import { directoryRoutes } from '../directory';
import { feedRoutes } from '../feed';
import { mediaRoutes } from '../media';
import { messageRoutes } from '../messages';
import { notificationRoutes } from '../notifications';
import { operationRoutes } from '../operations';
import { patientRoutes } from '../patients';
import { phraseRoutes } from '../phrases';
import { portalRoutes } from '../portal';
import { privacyRoutes } from '../privacy';
import { reportRoutes } from '../reports';
import { requestRoutes } from '../requests';
import { roundRoutes } from '../rounds';
import { systemRoutes } from '../system';
import { viewerRoutes } from '../viewer';

const routeGroups: Record<string, Route>[] = [
  systemRoutes,
  operationRoutes,
  authRoutes,
  feedRoutes,
  patientRoutes,
  requestRoutes,
  directoryRoutes,
  accountRoutes,
  attachmentRoutes,
  mediaRoutes,
  roundRoutes,
  archiveRoutes,
  viewerRoutes,
  alertRoutes,
  notificationRoutes,
  messageRoutes,
  callRoutes,
  reportRoutes,
  phraseRoutes,
  portalRoutes,
  adminRoutes,
  privacyRoutes,
];

/** Every route of the API. */
export const routeTable: Route[] = routeGroups.flatMap((group) => Object.values(group));
