import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tele/contract/common';
import { expireRoundItems } from '../../app/src/features/rounds/expire-round-items';
import { roundItemTable } from '../../app/src/features/rounds/round-items';
import { downloadAttachment, getLocalDatabase } from '../support/attachments';
import { startHeadlessApp, type HeadlessApp } from '../support/headless-app';
import { startRegion, type TestRegion } from '../support/region';
import { createItemWithPhoto } from '../support/rounds';
import { signIn } from '../support/user-client';
import { waitUntil } from '../support/wait-until';

let region: TestRegion;
let phone: HeadlessApp;

beforeAll(async () => {
  region = await startRegion();
});
beforeEach(async () => {
  phone = await startHeadlessApp(region, 'nurse', { sessionServices: [expireRoundItems] });
});
afterEach(() => phone.stop());
afterAll(() => region.stop());

async function runExpiryCheck() {
  phone.device.clock.advanceBy(MINUTE_MS);
  // Writes run in order, so this one ends after any that the check queued.
  await phone.session.store.write([]);
}

async function reconnectPhone() {
  phone.setOffline(false);
  await phone.waitUntilSynced();
}

test('a clock set forward offline erases no unsent photo', async () => {
  phone.setOffline(true);
  const { photo } = await createItemWithPhoto(phone);

  phone.device.clock.setOffset(4 * DAY_MS);
  await runExpiryCheck();
  await reconnectPhone();

  await expect(downloadAttachment(await signIn(region, 'nurse'), photo.id)).resolves.toBeDefined();
});

test('a clock set forward offline removes no synced item from the phone', async () => {
  const { item } = await createItemWithPhoto(phone);
  await phone.waitUntilSynced();
  phone.setOffline(true);

  phone.device.clock.setOffset(4 * DAY_MS);
  await runExpiryCheck();

  expect(phone.session.store.getRow(roundItemTable, item.id)).toBeDefined();
});

test('a phone that was restarted offline erases an item after 72 h of uptime', async () => {
  phone.device.clock.advanceBy(10 * DAY_MS);
  await phone.session.feed.catchUp();
  phone.setOffline(true);
  await createItemWithPhoto(phone);

  phone.device.clock.resetUptime();
  phone.device.clock.advanceBy(73 * HOUR_MS);

  await waitUntil(() => getLocalDatabase(phone).blobs.size === 0);
});

describe('an item created offline after the clock stopped for four days without power', () => {
  let itemId: string;

  beforeEach(async () => {
    phone.setOffline(true);
    region.clock.advanceBy(4 * DAY_MS);
    phone.device.clock.resetUptime();
    itemId = (await createItemWithPhoto(phone)).item.id;
  });

  test.each([
    ['stays behind', 0],
    ['is corrected as the network returns', 4 * DAY_MS],
  ])('gets its whole 72 h when the clock %s', async (_name, correctionMs) => {
    phone.device.clock.setOffset(correctionMs);

    await reconnectPhone();

    const { expiresAt } = phone.session.store.getRow(roundItemTable, itemId);
    expect(Math.round((Date.parse(expiresAt) - region.clock.now()) / HOUR_MS)).toBe(72);
  });

  test('is kept when the phone learns the time before it can send the item', async () => {
    await phone.session.feed.applyUpdate({
      serverTime: new Date(region.clock.now()).toISOString(),
    });

    await runExpiryCheck();
    await reconnectPhone();

    expect(phone.session.store.getRow(roundItemTable, itemId)).toBeDefined();
  });
});
