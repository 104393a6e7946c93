import { HOUR_MS, MINUTE_MS } from '@tele/contract/common';
import { withdrawAlert } from '../../app/src/features/alerts/undelivered/withdraw-alert';
import { parseDraft } from '../../app/src/features/requests/draft/request-draft';
import { sendDraft } from '../../app/src/features/requests/draft/send-draft';
import { flagClockChange } from '../../app/src/features/requests/stroke/flag-clock-change';
import { draftTable, requestTable } from '../../app/src/features/requests/tables';
import { startHeadlessApp, type HeadlessApp } from '../support/headless-app';
import { startRegion, type TestRegion } from '../support/region';
import { buildRequest } from '../support/requests';

let region: TestRegion;
let phone: HeadlessApp;

beforeAll(async () => {
  region = await startRegion();
});
beforeEach(async () => {
  phone = await startHeadlessApp(region, 'emergency');
  phone.setOffline(true);
});
afterEach(() => phone.stop());
afterAll(() => region.stop());

/** Its onset is "30 minutes ago". */
async function queueAlert() {
  const onset = new Date(phone.session.feed.getServerTime().getTime() - 30 * MINUTE_MS);
  const request = buildRequest(region, { type: 'stroke' });
  request.stroke.onsetAt = onset.toISOString();
  await sendDraft(phone.session, request);
  return request.id;
}

async function deliverAlert(requestId: string) {
  // Ends any attempt that began before the test moved a clock.
  await phone.restart();
  phone.setOffline(false);
  await phone.waitUntilSynced();
  const { stroke, createdAt } = phone.session.store.getRow(requestTable, requestId);
  return {
    elapsedMinutes: Math.round((Date.parse(createdAt) - Date.parse(stroke.onsetAt)) / MINUTE_MS),
    isFlagged: stroke.wasClockChanged === true,
  };
}

test('a clock set back offline does not shift the onset', async () => {
  phone.device.clock.setOffset(-21 * HOUR_MS);

  expect(await deliverAlert(await queueAlert())).toEqual({ elapsedMinutes: 30, isFlagged: false });
});

test('a clock set forward offline flags the onset', async () => {
  phone.device.clock.setOffset(20 * MINUTE_MS);

  expect(await deliverAlert(await queueAlert())).toMatchObject({ isFlagged: true });
});

test('an onset that a changed clock puts in the future is corrected, and the alert goes', async () => {
  phone.device.clock.setOffset(HOUR_MS);

  expect(await deliverAlert(await queueAlert())).toEqual({ elapsedMinutes: 30, isFlagged: true });
});

test.each([
  ['stays behind', 0],
  ['is corrected as the network returns', 3 * HOUR_MS],
])('a clock that stopped without power and %s flags the onset', async (_name, correctionMs) => {
  region.clock.advanceBy(3 * HOUR_MS);
  phone.device.clock.resetUptime();
  const requestId = await queueAlert();

  phone.device.clock.setOffset(correctionMs);

  expect(await deliverAlert(requestId)).toMatchObject({ isFlagged: true });
});

test('a clock that changes only after Send does not flag the onset', async () => {
  const requestId = await queueAlert();

  phone.device.clock.setOffset(-5 * MINUTE_MS);

  expect(await deliverAlert(requestId)).toEqual({ elapsedMinutes: 30, isFlagged: false });
});

test('a late delivery does not flag the onset', async () => {
  const requestId = await queueAlert();

  for (const clock of [region.clock, phone.device.clock]) clock.advanceBy(3 * HOUR_MS);

  expect(await deliverAlert(requestId)).toEqual({ elapsedMinutes: 210, isFlagged: false });
});

test('the draft of a withdrawn alert is flagged once the clock is corrected', async () => {
  const { store, feed } = phone.session;
  phone.device.clock.setOffset(20 * MINUTE_MS);
  await withdrawAlert(phone.session, await queueAlert());

  phone.device.clock.setOffset(0);

  const [draft] = store.listRows(draftTable);
  const request = parseDraft(draft, feed.getServerTime()).value;
  expect(flagClockChange(request, draft.stroke, feed.serverClock).stroke.wasClockChanged).toBe(
    true,
  );
});
