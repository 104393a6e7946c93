import { alertRecordType, alertRoutes, dutyRecordType } from '@tele/contract/alerts';
import type { ServerFeature } from '../platform/feature';
import { handleUserRoute } from '../platform/http/handlers';
import { handleJob } from '../platform/jobs/job';
import { runTransaction } from '../platform/transaction';
import { loadAlerts, loadAlertSnapshot } from './alert-records';
import { deliverAlert, deliverAlertJob, sendAlertSms, sendSmsJob } from './delivery';
import { dutyExpiryJob, endDuty, loadOwnDuty, startDuty, warnIfLastOnDuty } from './duty';
import { deadlineJob } from './lifecycle';
import { processDeadline } from './process-deadline';
import { requestEventHandlers } from './request-notifications';
import { queueTestAlert } from './test-alert';

export const alertsFeature: ServerFeature = {
  routes: [
    handleUserRoute(alertRoutes.startDuty, async ({ context, user, input }) => {
      await runTransaction(context, (work) => startDuty(work, user, new Date(input.until)));
      return {};
    }),
    handleUserRoute(alertRoutes.endDuty, async ({ context, user, input }) => {
      await runTransaction(context, (work) => endDuty(work, user, input.isConfirmed));
      return {};
    }),
    handleUserRoute(alertRoutes.sendTestAlert, async ({ context, user }) => {
      await runTransaction(context, (work) => queueTestAlert(work, user.id));
      return {};
    }),
  ],
  recordSources: [
    { type: alertRecordType, loadRecords: loadAlerts, loadSnapshot: loadAlertSnapshot },
    { type: dutyRecordType, loadRecords: loadOwnDuty, loadSnapshot: loadOwnDuty },
  ],
  jobs: [
    handleJob(deliverAlertJob, { concurrency: 16 }, deliverAlert),
    handleJob(sendSmsJob, { concurrency: 8 }, sendAlertSms),
    handleJob(deadlineJob, { concurrency: 2 }, ({ context }, { requestId }) =>
      runTransaction(context, (work) => processDeadline(work, requestId)),
    ),
    handleJob(dutyExpiryJob, { concurrency: 1 }, ({ context }, { userId }) =>
      runTransaction(context, (work) => warnIfLastOnDuty(work, userId)),
    ),
  ],
  eventHandlers: requestEventHandlers,
};
