import { accountsFeature } from '../features/accounts';
import { adminFeature } from '../features/admin';
import { alertsFeature } from '../features/alerts';
import { archiveFeature } from '../features/archive';
import { attachmentsFeature } from '../features/attachments';
import { authFeature } from '../features/auth';
import { callsFeature } from '../features/calls';
import { lockFeature } from '../features/lock';
import { messagesFeature } from '../features/messages';
import { notificationsFeature } from '../features/notifications';
import { operationsFeature } from '../features/operations';
import { outboxFeature } from '../features/outbox';
import { patientsFeature } from '../features/patients';
import { phrasesFeature } from '../features/phrases';
import { portalFeature } from '../features/portal';
import { privacyFeature } from '../features/privacy';
import { profileFeature } from '../features/profile';
import { reportsFeature } from '../features/reports';
import { requestsFeature } from '../features/requests';
import { roundsFeature } from '../features/rounds';
import { viewerFeature } from '../features/viewer';
import type { AppFeature } from '../runtime/feature';

/** The order is that of tabs and of slot contents. An earlier wrapper encloses a later one. */
export const features: AppFeature[] = [
  authFeature,
  lockFeature,
  notificationsFeature,
  alertsFeature,
  callsFeature,
  outboxFeature,
  operationsFeature,
  patientsFeature,
  requestsFeature,
  attachmentsFeature,
  roundsFeature,
  archiveFeature,
  viewerFeature,
  reportsFeature,
  phrasesFeature,
  messagesFeature,
  adminFeature,
  portalFeature,
  accountsFeature,
  privacyFeature,
  profileFeature,
];
