import { requestRoutes } from '@tele/contract/requests';
import { range } from 'es-toolkit/math';
import pg from 'pg';
import { startRegion } from '../support/region';
import { readRequest, sendRequest } from '../support/requests';
import { signIn } from '../support/user-client';
import { waitUntil } from '../support/wait-until';

const BLOCKED_COMMAND_COUNT = 20;

let region;
let lockHolder;

beforeAll(async () => {
  region = await startRegion();
  lockHolder = new pg.Client(region.services.database.url);
  await lockHolder.connect();
});

afterAll(async () => {
  await lockHolder.end();
  await region.stop();
});

async function countBlockedConnections() {
  await lockHolder.query('select pg_stat_clear_snapshot()');
  const { rowCount } = await lockHolder.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rowCount;
}

test('a stroke alert is accepted and read while routine commands are blocked', async () => {
  const requester = await signIn(region, 'emergency');
  const neurologist = await signIn(region, 'neurologist');
  const { id: requestId } = await sendRequest(region, requester);
  await lockHolder.query('begin');
  await lockHolder.query('select from requests where id = $1 for update', [requestId]);
  const openings = range(BLOCKED_COMMAND_COUNT).map(() =>
    requester.sendCommand(requestRoutes.openRequest, { requestId, version: 1 }),
  );
  await waitUntil(async () => (await countBlockedConnections()) >= 3);

  const alert = await sendRequest(region, requester, { type: 'stroke' });

  expect(await readRequest(neurologist, alert.id)).toMatchObject({ urgency: 'urgent' });
  await lockHolder.query('commit');
  await Promise.all(openings);
});
