import { DAY_MS } from '@tele/contract/common';
import { feedRoutes } from '@tele/contract/feed';
import { requestTable } from '../../app/src/features/requests/tables';
import { setUserGroups } from '../../server/src/directory/membership';
import { runTransaction } from '../../server/src/platform/transaction';
import { registerCleanup } from '../support/cleanup';
import { startHeadlessApp } from '../support/headless-app';
import { startRegion } from '../support/region';
import { sendRequest } from '../support/requests';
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
