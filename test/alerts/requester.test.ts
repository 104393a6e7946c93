import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@tele/contract/common';
import { withdrawAlert } from '../../app/src/features/alerts/undelivered/withdraw-alert';
import { deselectLinkedAttachments } from '../../app/src/features/attachments/selections';
import { parseDraft } from '../../app/src/features/requests/draft/request-draft';
import { sendDraft } from '../../app/src/features/requests/draft/send-draft';
import { buildPickedOnset } from '../../app/src/features/requests/stroke/onset-form';
import {
  createEmptyStrokeForm,
  parseStrokeForm,
} from '../../app/src/features/requests/stroke/stroke-form';
import { draftTable, requestTable } from '../../app/src/features/requests/tables';
import { collectDeliveries, resetAlerts, signInWithPush } from '../support/alerts';
import { savePhoto } from '../support/attachments';
import { registerCleanup } from '../support/cleanup';
import { startHeadlessApp, type HeadlessApp } from '../support/headless-app';
import { startRegion, type TestRegion } from '../support/region';
import { buildRequest, readRequest } from '../support/requests';
import type { UserClient } from '../support/user-client';
import { waitUntil } from '../support/wait-until';

const stopAfterTest = registerCleanup();
let region: TestRegion;
let expert: UserClient;

beforeAll(async () => {
  region = await startRegion();
  expert = await signInWithPush(region, 'neurologist');
});
beforeEach(() => resetAlerts(region, ['neurologist']));
afterAll(() => region.stop());

/** Sends a stroke whose onset is "30 minutes ago", as the form does. */
async function sendStrokeFrom({ session }: HeadlessApp) {
  const now = session.feed.getServerTime();
  const { value: stroke } = parseStrokeForm(
    {
      ...createEmptyStrokeForm(now),
      ...buildPickedOnset(new Date(now.getTime() - 30 * MINUTE_MS)),
      onsetKind: 'witnessed',
      nihss: '12',
      anticoagulant: 'no',
    },
    now,
  );
  const id = randomUUID();
  await sendDraft(session, buildRequest(region, { id, type: 'stroke', stroke }));
  return id;
}

function countMinutesBetween(start: string | undefined, end: string) {
  return Math.round((Date.parse(end) - Date.parse(start ?? '')) / MINUTE_MS);
}

test('a phone whose clock is 21 hours fast sends the right elapsed time', async () => {
  const app = await stopAfterTest(
    startHeadlessApp(region, 'emergency', { clockOffsetMs: 21 * HOUR_MS }),
  );
  const requestId = await sendStrokeFrom(app);
  await app.waitUntilSynced();

  const { stroke, createdAt } = await readRequest(expert, requestId);
  expect(countMinutesBetween(stroke?.onsetAt, createdAt)).toBe(30);
});

test('an alert sent offline goes when the network returns, and says how late it is', async () => {
  const app = await stopAfterTest(startHeadlessApp(region, 'emergency'));
  app.setOffline(true);
  await waitUntil(() => app.session.connection.getStatus() === 'offline');
  const requestId = await sendStrokeFrom(app);
  for (const clock of [region.clock, app.device.clock]) clock.advanceBy(7 * MINUTE_MS);

  app.setOffline(false);
  await app.waitUntilSynced();

  expect(await collectDeliveries(region)).toEqual(['neurologist: urgentRequest']);
  const { stroke, createdAt } = await readRequest(expert, requestId);
  expect(countMinutesBetween(stroke?.sentAt, createdAt)).toBe(7);
});

describe('an alert withdrawn as handled by phone', () => {
  test('alerts nobody, and stays as a draft', async () => {
    const app = await stopAfterTest(startHeadlessApp(region, 'emergency'));
    app.setOffline(true);
    await waitUntil(() => app.session.connection.getStatus() === 'offline');
    const requestId = await sendStrokeFrom(app);

    await withdrawAlert(app.session, requestId);
    app.setOffline(false);
    await app.waitUntilSynced();

    expect(await collectDeliveries(region)).toEqual([]);
    expect(app.session.store.listRows(draftTable)).toMatchObject([{ stroke: { nihss: '12' } }]);
  });
});

describe('a withdrawn alert that had in fact reached the server', () => {
  let app: HeadlessApp;
  let requestId: string;

  beforeEach(async () => {
    const sessionServices = [deselectLinkedAttachments];
    app = await stopAfterTest(startHeadlessApp(region, 'emergency', { sessionServices }));
    const request = buildRequest(region, { type: 'stroke' });
    requestId = request.id;
    await savePhoto(app, request.patient, { requestId });
    // The device hears nothing back, by the response or by the feed.
    app.session.connection.stop();
    app.proxy.dropNextResponse(/^POST \/api\/requests /);
    app.proxy.blockRequests(/health/);
    await sendDraft(app.session, request);
    await waitUntil(() => readRequest(expert, requestId).catch(() => undefined));

    await withdrawAlert(app.session, requestId);
    await app.restart();
    await app.waitUntilSynced();
  });

  test('is cancelled', async () => {
    expect(await readRequest(expert, requestId)).toMatchObject({ status: 'cancelled' });
  });

  test('leaves a draft that can be sent', async () => {
    const { store, feed } = app.session;
    const request = parseDraft(store.listRows(draftTable)[0], feed.getServerTime()).value;

    await sendDraft(app.session, request);
    await app.waitUntilSynced();

    expect(store.getRow(requestTable, request.id)).toMatchObject({ status: 'sent' });
  });
});
