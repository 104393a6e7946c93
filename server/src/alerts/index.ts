import { alertRecordType, alertRoutes, dutyRecordType } from '@tele/contract/alerts';
import { findSessionUserId } from '../auth/sessions';
import { createUnauthenticatedError } from '../platform/errors';
import type { ServerFeature } from '../platform/feature';
import { handlePublicRoute } from '../platform/http/handlers';
import { handleUserAction } from '../platform/http/user-transaction';
import { handleJob } from '../platform/jobs/job';
import { runTransaction } from '../platform/transaction';
import { loadAlerts, loadAlertSnapshot } from './alert-records';
import { loadAlertStatus } from './alert-status';
import { deliverAlert, deliverAlertJob, sendAlertSms, sendSmsJob } from './delivery';
import { dutyExpiryJob, endDuty, loadOwnDuty, startDuty, warnIfLastOnDuty } from './duty';
import { deadlineJob } from './lifecycle';
import { processDeadline } from './process-deadline';
import { requestEventHandlers } from './request-notifications';
import { queueTestAlert } from './test-alert';

export const alertsFeature: ServerFeature = {
  routes: [
    handleUserAction(alertRoutes.startDuty, (work, { until }) => startDuty(work, new Date(until))),
    handleUserAction(alertRoutes.endDuty, (work, { isConfirmed }) => endDuty(work, isConfirmed)),
    handleUserAction(alertRoutes.sendTestAlert, (work) => queueTestAlert(work, work.user.id)),
    handlePublicRoute(alertRoutes.getAlertStatus, async ({ context, input }) => {
      const userId = await findSessionUserId(context, input.revocationToken);
      if (userId === undefined) throw createUnauthenticatedError();
      return loadAlertStatus({ db: context.db, userId, now: context.clock.now() });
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
