import { accountsFeature } from './accounts';
import { createAdminFeature, type AdminServices } from './admin';
import { alertsFeature } from './alerts';
import { createArchiveFeature, type ArchiveServices } from './archive';
import { attachmentsFeature } from './attachments';
import { createAuthFeature, type AuthServices } from './auth';
import { createCallsFeature, type CallServices } from './calls';
import { directoryFeature } from './directory';
import { mediaFeature } from './media';
import { messagesFeature } from './messages';
import { notificationsFeature } from './notifications';
import { createOperationsFeature, type OperationServices } from './operations';
import { patientsFeature } from './patients';
import { phrasesFeature } from './phrases';
import type { PlatformServices } from './platform/context';
import type { ServerFeature } from './platform/feature';
import { portalFeature } from './portal';
import { createPrivacyFeature, type PrivacyServices } from './privacy';
import { profileFeature } from './profile';
import { reportsFeature } from './reports';
import { requestsFeature } from './requests';
import { roundsFeature } from './rounds';
import { viewerFeature } from './viewer';

/** Everything outside the server. Production passes real adapters; dev/ and tests pass stand-ins. */
export type ServerServices = PlatformServices &
  AuthServices &
  ArchiveServices &
  CallServices &
  AdminServices &
  PrivacyServices &
  OperationServices;

export function createFeatures(services: ServerServices): ServerFeature[] {
  return [
    createAuthFeature(services),
    directoryFeature,
    profileFeature,
    patientsFeature,
    requestsFeature,
    accountsFeature,
    attachmentsFeature,
    mediaFeature,
    roundsFeature,
    createArchiveFeature(services),
    viewerFeature,
    alertsFeature,
    notificationsFeature,
    messagesFeature,
    createCallsFeature(services),
    reportsFeature,
    phrasesFeature,
    portalFeature,
    createAdminFeature(services),
    createPrivacyFeature(services),
    createOperationsFeature(services),
  ];
}
