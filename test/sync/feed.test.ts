import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tele/contract/common';
import { feedRoutes } from '@tele/contract/feed';
import { requestRoutes } from '@tele/contract/requests';
import { sql } from 'kysely';
import { WebSocket } from 'ws';
import { requestHistoryTable, requestTable } from '../../app/src/features/requests/tables';
import { putRow } from '../../app/src/sync/tables';
import { setUserGroups } from '../../server/src/directory/membership';
import { runTransaction } from '../../server/src/platform/transaction';
import { registerCleanup } from '../support/cleanup';
import { startHeadlessApp, type HeadlessApp } from '../support/headless-app';
import { startRegion } from '../support/region';
import { readRequest, sendRequest } from '../support/requests';
import { signIn } from '../support/user-client';
import { waitUntil } from '../support/wait-until';

const stopAfterTest = registerCleanup();
let region, gp;

beforeEach(async () => {
  region = await stopAfterTest(startRegion());
  gp = await signIn(region, 'gp');
});

async function readPage(cursor = {}) {
  return (await gp.callRoute(feedRoutes.readFeed, cursor)).page;
}

test('a reader misses none of many concurrent writes', async () => {
  const expert = await stopAfterTest(startHeadlessApp(region, 'internist'));

  await Promise.all(Array.from({ length: 40 }, () => sendRequest(region, gp)));
  await expert.waitUntilSynced();

  expect(expert.session.store.listRows(requestTable)).toHaveLength(40);
});

test('leaving a group removes its requests from a connected device', async () => {
  await sendRequest(region, gp);
  const expert = await stopAfterTest(startHeadlessApp(region, 'internist'));

  await runTransaction(region.server.context, (work) =>
    setUserGroups(work, region.userIds.internist, []),
  );
  await expert.waitUntilSynced();

  expect(expert.session.store.listRows(requestTable)).toEqual([]);
});

test('a delivery that fails in the database is repeated on the same socket', async () => {
  const socket = new WebSocket(region.url.replace('http', 'ws') + feedRoutes.openFeedSocket.path);
  const frames: Buffer[] = [];
  socket.on('message', (frame) => frames.push(frame));
  socket.on('open', () => socket.send(JSON.stringify({ accessToken: gp.getAccessToken() })));
  await waitUntil(() => frames.some((frame) => frame.includes('"page"')));
  await sql`alter table replies rename to missing_replies`.execute(region.db);
  const { id } = await sendRequest(region, gp);
  await waitUntil(() => region.logLines.some((line) => line.includes('feed delivery failed')));

  await sql`alter table missing_replies rename to replies`.execute(region.db);

  await waitUntil(() => frames.some((frame) => frame.includes(id)));
  expect(socket.readyState).toBe(WebSocket.OPEN);
  socket.close();
});

test('changes arrive where a proxy blocks WebSocket', async () => {
  const expert = await stopAfterTest(startHeadlessApp(region, 'internist'));
  expert.proxy.blockRequests(/socket/);
  await expert.restart();
  await waitUntil(() => expert.session.connection.getStatus() === 'online');

  const { id } = await sendRequest(region, gp);

  expect(await waitUntil(() => expert.session.store.getRow(requestTable, id))).toMatchObject({
    id,
  });
});

test('a cursor ahead of the server starts a snapshot in a new epoch', async () => {
  const { cursor } = await readPage();

  const page = await readPage({ ...cursor, sequence: cursor.sequence + 5 });

  expect(page.previousCursor).toBeNull();
  expect(page.cursor.epoch).not.toBe(cursor.epoch);
});

test('a cursor older than the retained feed rows gets a snapshot', async () => {
  const { cursor } = await readPage();
  const { id } = await sendRequest(region, gp);
  region.clock.advanceBy(8 * DAY_MS);
  await region.server.jobs.runDueJobs();

  const page = await readPage(cursor);

  expect(page.previousCursor).toBeNull();
  expect(page.changes).toContainEqual(expect.objectContaining({ type: 'request', id }));
});

describe('a request that was fetched on demand', () => {
  let expert: HeadlessApp;
  let requestId: string;

  beforeEach(async () => {
    requestId = (await sendRequest(region, gp)).id;
    expert = await stopAfterTest(startHeadlessApp(region, 'internist'));
    const record = await readRequest(gp, requestId);
    await expert.session.store.write([putRow(requestHistoryTable, requestId, record)]);
  });

  test('is removed when it is redirected to another group', async () => {
    const input = { requestId, targetGroupId: region.groupIds.derm, reason: '' };

    await expert.session.outbox.enqueueCommand(requestRoutes.redirectRequest, input, {
      stream: requestId,
    });
    await expert.waitUntilSynced();

    expect(expert.session.store.listRows(requestHistoryTable)).toEqual([]);
  });

  test('is removed by the weekly snapshot of a device that stays connected', async () => {
    region.clock.advanceBy(8 * DAY_MS);

    await sendRequest(region, gp);

    await waitUntil(() => expert.session.store.listRows(requestHistoryTable).length === 0);
  });
});

describe('the estimated server time', () => {
  function isAccurate({ session }: HeadlessApp) {
    return Math.abs(session.feed.getServerTime().getTime() - Date.now()) < MINUTE_MS;
  }

  test('is not set back by a heartbeat that a suspended app reads hours late', async () => {
    const app = await stopAfterTest(startHeadlessApp(region, 'emergency'));
    app.setOffline(true);

    await app.session.feed.applyUpdate({
      serverTime: new Date(Date.now() - 3 * HOUR_MS).toISOString(),
    });

    expect(isAccurate(app)).toBe(true);
  });

  test('recovers when the clock of a connected device is set forward', async () => {
    const app = await stopAfterTest(startHeadlessApp(region, 'internist'));
    app.device.clock.setOffset(3 * HOUR_MS);

    await sendRequest(region, gp);

    await waitUntil(() => isAccurate(app));
  });
});
