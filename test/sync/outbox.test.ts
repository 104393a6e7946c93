import { SECOND_MS } from '@tele/contract/common';
import { requestRoutes } from '@tele/contract/requests';
import { readSelection } from '../../app/src/features/attachments/selections';
import { sendPatientCorrection } from '../../app/src/features/patients/send-correction';
import {
  replyDraftTable,
  restoreReplyDraft,
  sendReply,
} from '../../app/src/features/requests/case/reply-drafts';
import { convertRequestToDraft } from '../../app/src/features/requests/draft/request-draft';
import { restoreRejectedDrafts } from '../../app/src/features/requests/draft/restore-draft';
import { saveDraft, sendDraft } from '../../app/src/features/requests/draft/send-draft';
import { draftTable, getRequestStream, requestTable } from '../../app/src/features/requests/tables';
import { outboxTable } from '../../app/src/sync/outbox/entry';
import { savePhoto } from '../support/attachments';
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
  await sendDraft(app.session, request);
  return request;
}

function waitForFailedAttempt() {
  return waitUntil(() =>
    app.session.store.listRows(outboxTable).find((entry) => entry.attempts === 1),
  );
}

test('commands queued offline survive a restart and arrive in order', async () => {
  app.setOffline(true);
  const { id, urgency } = await queueRequest();
  for (const text of ['first', 'second'])
    await sendReply(app.session, { id, urgency }, buildReply('info', text));

  await app.restart();
  app.setOffline(false);
  await app.waitUntilSynced();

  expect(app.session.store.getRow(requestTable, id).replies).toMatchObject([
    { text: 'first' },
    { text: 'second' },
  ]);
});

test('a command whose response is lost takes effect once', async () => {
  const { id, urgency } = await queueRequest();
  app.proxy.dropNextResponse(/replies/);
  await sendReply(app.session, { id, urgency }, buildReply('info'));

  await app.session.outbox.retryEntry(await waitForFailedAttempt());
  await app.waitUntilSynced();

  expect(app.session.store.getRow(requestTable, id).replies).toHaveLength(1);
  expect(app.session.store.listRows(outboxTable)).toEqual([]);
});

test('a failing stream does not delay another', async () => {
  app.proxy.blockRequests(/replies/);
  await sendReply(app.session, await queueRequest(), buildReply('info'));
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

test('an Add info queued behind a refused request joins its draft, with its photo', async () => {
  app.setOffline(true);
  const request = await queueRequest({ type: 'derm', targetGroupId: region.groupIds.stroke });
  const photo = await savePhoto(app, request.patient, { requestId: request.id });
  await sendReply(app.session, request, buildReply('info', 'Fever since noon'));

  app.setOffline(false);
  await app.waitUntilSynced();

  const { store } = app.session;
  expect(store.getRow(draftTable, request.id).history).toBe('Fever since noon');
  expect(readSelection(store, request.id).attachments).toEqual([photo]);
  expect(store.listRows(outboxTable)).toEqual([]);
});

test('a refused reply returns to the composer, with its photo', async () => {
  const request = await queueRequest();
  const otherPatient = { ...request.patient, lastName: 'Martin' };
  const photo = await savePhoto(app, otherPatient, { requestId: request.id });
  await sendReply(app.session, request, buildReply('info', 'Day 3'));
  await app.waitUntilSynced();
  const { store } = app.session;

  await restoreReplyDraft(app.session, store.listRows(outboxTable)[0]);

  expect(store.getRow(replyDraftTable, request.id).text).toBe('Day 3');
  expect(readSelection(store, request.id).attachments).toEqual([photo]);
});

test('photos of a corrected identity wait for the correction', async () => {
  const request = await queueRequest();
  await app.waitUntilSynced();
  const identity = { ...request.patient, lastName: 'Martin' };
  app.proxy.blockRequests(/patients/);
  await sendPatientCorrection(app.session, { patientId: identity.id, identity });
  await savePhoto(app, identity, { requestId: request.id });
  await waitForFailedAttempt();

  app.proxy.blockRequests(undefined);
  await sendReply(app.session, request, buildReply('info'));
  await app.waitUntilSynced();

  expect(app.session.store.getRow(requestTable, request.id).replies).toHaveLength(1);
});

test('a save that follows Send does not bring the draft back', async () => {
  const request = buildRequest(region);

  await Promise.all([
    sendDraft(app.session, request),
    saveDraft(app.session, convertRequestToDraft(request, new Date())),
  ]);

  expect(app.session.store.listRows(draftTable)).toEqual([]);
});

test('a background entry has no limit on its attempts', async () => {
  const { outbox, store } = app.session;
  const { id: requestId } = buildRequest(region);
  const options = { stream: getRequestStream(requestId), isBackground: true };

  await outbox.enqueueCommand(requestRoutes.openRequest, { requestId, version: 1 }, options);

  expect(store.listRows(outboxTable)[0].retryPolicy.maxAttempts).toBeUndefined();
});

describe('entries that wait for a connection', () => {
  function listStates() {
    return app.session.store.listRows(outboxTable).map(({ state }) => state);
  }

  beforeEach(async () => {
    // Without the connection's own retries, only the outbox's probe can find the server.
    app.session.connection.stop();
    app.proxy.setOffline(true);
    await Promise.all([queueRequest(), queueRequest(), queueRequest()]);
    // An empty write resolves after the pending ones, which mark the entries as sending.
    await app.session.store.write([]);
    await waitUntil(() => listStates().every((state) => state === 'queued'));
  });

  test('share one probe', () => {
    const callRoute = jest.spyOn(app.session.api, 'callRoute');

    app.device.clock.advanceBy(10 * SECOND_MS);

    expect(callRoute.mock.calls.map(([route]) => route.name)).toEqual(['getHealth']);
  });

  test('are sent once the probe finds the server', async () => {
    app.proxy.setOffline(false);

    app.device.clock.advanceBy(10 * SECOND_MS);

    await waitUntil(() => listStates().every((state) => state === 'sent'));
  });
});
