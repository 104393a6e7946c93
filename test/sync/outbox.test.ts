import { requestRoutes } from '@tele/contract/requests';
import { sendReply } from '../../app/src/features/requests/case/reply-drafts';
import { restoreRejectedDrafts } from '../../app/src/features/requests/draft/send-draft';
import { draftTable, getRequestStream, requestTable } from '../../app/src/features/requests/tables';
import { outboxTable } from '../../app/src/sync/outbox/entry';
import { registerCleanup } from '../support/cleanup';
import { startHeadlessApp } from '../support/headless-app';
import { startRegion } from '../support/region';
import { buildReply, buildRequest } from '../support/requests';
import { waitUntil } from '../support/wait-until';

const stopAfterTest = registerCleanup();
let region, app;

beforeAll(async () => {
  region = await startRegion();
});
beforeEach(async () => {
  app = await stopAfterTest(
    startHeadlessApp(region, 'gp', { sessionServices: [restoreRejectedDrafts] }),
  );
});
afterAll(() => region.stop());

async function queueRequest(overrides) {
  const request = buildRequest(region, overrides);
  await app.session.outbox.enqueueCommand(
    requestRoutes.createRequest,
    { request },
    { stream: getRequestStream(request.id) },
  );
  return request;
}

function waitForFailedAttempt() {
  return waitUntil(() =>
    app.session.store.listRows(outboxTable).find((entry) => entry.attempts === 1),
  );
}

test('commands queued offline survive a restart and arrive in order', async () => {
  app.setOffline(true);
  const { id } = await queueRequest();
  for (const text of ['first', 'second'])
    await sendReply(app.session, id, buildReply('info', text));

  await app.restart();
  app.setOffline(false);
  await app.waitUntilSynced();

  expect(app.session.store.getRow(requestTable, id).replies).toMatchObject([
    { text: 'first' },
    { text: 'second' },
  ]);
});

test('a command whose response is lost takes effect once', async () => {
  const { id } = await queueRequest();
  app.proxy.dropNextResponse(/replies/);
  await sendReply(app.session, id, buildReply('info'));

  await app.session.outbox.retryEntry(await waitForFailedAttempt());
  await app.waitUntilSynced();

  expect(app.session.store.getRow(requestTable, id).replies).toHaveLength(1);
  expect(app.session.store.listRows(outboxTable)).toEqual([]);
});

test('a failing stream does not delay another', async () => {
  app.proxy.blockRequests(/replies/);
  await sendReply(app.session, (await queueRequest()).id, buildReply('info'));
  await waitForFailedAttempt();

  const { id } = await queueRequest();

  expect(await waitUntil(() => app.session.store.getRow(requestTable, id))).toMatchObject({
    status: 'sent',
  });
});

test('a refused request returns to a draft, with its text and the reason', async () => {
  const { id, question } = await queueRequest({
    type: 'derm',
    targetGroupId: region.groupIds.stroke,
  });

  const draft = await waitUntil(() => app.session.store.getRow(draftTable, id));

  expect(draft).toMatchObject({
    question,
    derm: { duration: '3', durationUnit: 'weeks' },
    rejection: { code: 'invalidInput' },
  });
});

test('a command that cannot be saved is reported and not queued', async () => {
  app.device.databases.getDatabase(app.session.userId).writeError = new Error('Disk full');

  await expect(queueRequest()).rejects.toThrow('Disk full');

  expect(app.session.store.listRows(outboxTable)).toEqual([]);
});
