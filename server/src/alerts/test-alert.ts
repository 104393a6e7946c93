import { TEST_ALERT_DELAY_MS } from '@tele/contract/alerts';
import { MINUTE_MS } from '@tele/contract/common';
import { buildDelivery } from '../notifications/queue';
import type { UnitOfWork } from '../platform/context';
import { createRateLimitError } from '../platform/errors';
import { scheduleJob } from '../platform/jobs/job';
import { deliverAlertJob } from './delivery';

const MIN_INTERVAL_MS = MINUTE_MS;

/** Takes the path of a real alert, with its SMS fallback. */
export async function queueTestAlert(work: UnitOfWork, userId: string): Promise<void> {
  const { now } = work;
  await work.db
    .insertInto('testAlerts')
    .values({ userId, requestedAt: now })
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet({ requestedAt: now })
        .where('testAlerts.requestedAt', '<=', new Date(now.getTime() - MIN_INTERVAL_MS)),
    )
    .returning('userId')
    .executeTakeFirstOrThrow(() => createRateLimitError('A user can send one test alert a minute'));

  const runAt = new Date(now.getTime() + TEST_ALERT_DELAY_MS);
  const delivery = buildDelivery({ kind: 'test', subjectId: userId, userIds: [userId] }, runAt);
  await scheduleJob(work, deliverAlertJob, { ...delivery, smsPolicy: 'fallback' }, { runAt });
}
