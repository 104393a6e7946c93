import { DAY_MS } from '@tele/contract/common';
import { requestRoutes } from '@tele/contract/requests';
import { requestTable } from '../../app/src/features/requests/tables';
import { registerCleanup } from '../support/cleanup';
import { startHeadlessApp } from '../support/headless-app';
import { startRegion } from '../support/region';
import { buildPatient, sendRequest } from '../support/requests';
import { signIn } from '../support/user-client';
import { waitUntil } from '../support/wait-until';

const stopAfterTest = registerCleanup();
let region, gp;

beforeEach(async () => {
  region = await stopAfterTest(startRegion({ sessionLifetimesMs: { phone: 90 * DAY_MS } }));
  gp = await signIn(region, 'gp');
});

async function sendAndCancelRequest(overrides) {
  const { id } = await sendRequest(region, gp, overrides);
  await gp.sendCommand(requestRoutes.cancelRequest, { requestId: id });
  return id;
}

function listIds(requests) {
  return requests.map((request) => request.id);
}

test('history pages hold each finished request once, newest first', async () => {
  const ids = [];
  for (let index = 0; index < 52; index++) ids.unshift(await sendAndCancelRequest());
  const expert = await signIn(region, 'internist');

  const firstPage = await expert.callRoute(requestRoutes.listFinishedRequests, {
    mailbox: 'received',
  });
  const before = firstPage.requests.at(-1);
  const secondPage = await expert.callRoute(requestRoutes.listFinishedRequests, {
    mailbox: 'received',
    before,
  });

  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  expect(listIds([...firstPage.requests, ...secondPage.requests])).toEqual(ids);
});

test('history is searched by patient, ignoring accents', async () => {
  const id = await sendAndCancelRequest();
  await sendAndCancelRequest({ patient: buildPatient({ lastName: 'Roux' }) });

  const { requests } = await gp.callRoute(requestRoutes.listFinishedRequests, {
    mailbox: 'sent',
    search: 'helene LEBOEUF',
  });

  expect(listIds(requests)).toEqual([id]);
});

test('after 30 days a device drops a finished request and keeps an open one', async () => {
  await sendAndCancelRequest();
  const openRequest = await sendRequest(region, gp);
  const app = await stopAfterTest(startHeadlessApp(region, 'gp'));

  region.clock.advanceBy(31 * DAY_MS);
  app.device.clock.advanceBy(31 * DAY_MS);
  await app.restart();

  await waitUntil(() => app.session.store.listRows(requestTable).length < 2);
  expect(listIds(app.session.store.listRows(requestTable))).toEqual([openRequest.id]);
});
