import { MINUTE_MS, SECOND_MS } from '@tele/contract/common';
import { sql } from 'kysely';
import { deliverAlertJob } from '../../server/src/alerts/delivery';
import { collectDeliveries, resetAlerts, signInWithPush } from '../support/alerts';
import { registerCleanup } from '../support/cleanup';
import { startRegion } from '../support/region';
import { sendRequest } from '../support/requests';
import { startServerProcess } from '../support/server-process';
import { signIn } from '../support/user-client';
import { waitUntil } from '../support/wait-until';

const stopAfterTest = registerCleanup();

test('when a server is killed while sending an alert, another sends it within 15 s, and each repeat', async () => {
  const region = await stopAfterTest(startRegion());
  await resetAlerts(region, ['neurologist']);
  await signInWithPush(region, 'neurologist');
  // The survivor runs no jobs until the other process has leased the delivery.
  await region.server.jobs.stop();
  const killedServer = await stopAfterTest(startServerProcess(region));
  const requester = await signIn({ ...region, url: killedServer.url }, 'emergency');

  await region.db.transaction().execute(async (db) => {
    // The delivery blocks on this lock, between its lease and its first push.
    await sql`lock table push_tokens`.execute(db);
    await sendRequest(region, requester, { type: 'stroke' });
    await waitUntil(() =>
      db
        .selectFrom('jobs')
        .select('id')
        .where('type', '=', deliverAlertJob.name)
        .where('leaseId', 'is not', null)
        .executeTakeFirst(),
    );
    await killedServer.stop();
  });
  await Promise.all([
    region.restartServer(),
    waitUntil(
      () => region.inbox.messages.some(({ channel }) => channel === 'push'),
      15 * SECOND_MS,
    ),
  ]);

  expect(await collectDeliveries(region)).toEqual(['neurologist: urgentRequest']);
  expect(await collectDeliveries(region, 2 * MINUTE_MS)).toContain('neurologist: urgentRepeat');
  expect(await collectDeliveries(region, 2 * MINUTE_MS)).toEqual(['neurologist: urgentRepeat']);
}, 90_000);
