import { accountRoutes } from '@tele/contract/accounts';
import { attachmentRoutes } from '@tele/contract/attachments';
import { DAY_MS, HOUR_MS } from '@tele/contract/common';
import { feedRoutes } from '@tele/contract/feed';
import { reportClaims } from '../../app/src/features/attachments/report-claims';
import { buildSelection } from '../../app/src/features/attachments/selections';
import { sendDraft } from '../../app/src/features/requests/draft/send-draft';
import { expireRoundItems } from '../../app/src/features/rounds/expire-round-items';
import { discardRoundItem } from '../../app/src/features/rounds/round-items';
import { downloadAttachment, getLocalDatabase, readRawObjects } from '../support/attachments';
import { startHeadlessApp, type HeadlessApp } from '../support/headless-app';
import { startRegion, type TestRegion } from '../support/region';
import { buildRequest } from '../support/requests';
import { createItemWithPhoto } from '../support/rounds';
import { signIn, type UserClient } from '../support/user-client';
import { waitUntil } from '../support/wait-until';

let region: TestRegion;
let phone: HeadlessApp;
let desk: UserClient;

beforeAll(async () => {
  region = await startRegion();
});
beforeEach(async () => {
  desk = await signIn(region, 'nurse');
  phone = await startHeadlessApp(region, 'nurse', {
    sessionServices: [reportClaims, expireRoundItems],
  });
});
afterEach(() => phone.stop());
afterAll(() => region.stop());

async function disconnectPhone() {
  await phone.waitUntilSynced();
  phone.setOffline(true);
  await waitUntil(() => phone.session.connection.getStatus() === 'offline');
}

async function advanceClocks(durationMs: number) {
  region.clock.advanceBy(durationMs);
  phone.device.clock.advanceBy(durationMs);
  await region.server.jobs.runDueJobs();
}

function findPhotoRow(id: string) {
  return region.db.selectFrom('attachments').selectAll().where('id', '=', id).executeTakeFirst();
}

async function revokePhone(photoId: string) {
  const { originDeviceId } = await findPhotoRow(photoId);
  const session = await region.db
    .selectFrom('sessions')
    .select('id')
    .where('deviceId', '=', originDeviceId)
    .executeTakeFirstOrThrow();
  await desk.callRoute(accountRoutes.revokeDeviceSession, { sessionId: session.id });
}

async function listDiscardedItemIds() {
  const events = await region.db
    .selectFrom('auditEvents')
    .select('details')
    .where('action', '=', 'roundItem.discarded')
    .execute();
  return events.map(({ details }) => details.itemId);
}

test('an unused item leaves an offline phone at 72 h and not before', async () => {
  await disconnectPhone();
  const { item } = await createItemWithPhoto(phone);
  const { blobs, rows } = getLocalDatabase(phone);
  await advanceClocks(71 * HOUR_MS);
  expect(blobs.size).toBe(1);

  await advanceClocks(1.1 * HOUR_MS);

  await waitUntil(() => blobs.size === 0);
  expect(JSON.stringify([...rows.values()])).not.toContain(item.patient.id);
});

test('an unsent photo in a draft stays on an offline phone when its item expires', async () => {
  await disconnectPhone();
  const { item, photo } = await createItemWithPhoto(phone);
  await phone.session.store.write([buildSelection(buildRequest(region).id, photo)]);
  const { blobs, rows } = getLocalDatabase(phone);

  await advanceClocks(73 * HOUR_MS);
  await waitUntil(() => !JSON.stringify([...rows.values()]).includes(item.note));
  await phone.restart();

  expect(blobs.size).toBe(1);
});

test('the discard of an item that never reached the server is audited', async () => {
  await disconnectPhone();
  const { item } = await createItemWithPhoto(phone);
  await advanceClocks(73 * HOUR_MS);

  phone.setOffline(false);
  await phone.waitUntilSynced();

  expect(await listDiscardedItemIds()).toContain(item.id);
});

test('the server hides an item at 72 h, and keeps its photo until the phone syncs', async () => {
  const { item, photo } = await createItemWithPhoto(phone);
  await disconnectPhone();

  await advanceClocks(73 * HOUR_MS);
  await desk.callRoute(attachmentRoutes.claimAttachments, { attachmentIds: [] });

  expect(JSON.stringify(await desk.callRoute(feedRoutes.readFeed, {}))).not.toContain(item.id);
  expect(await findPhotoRow(photo.id)).toBeDefined();
});

test('the server erases and audits an item once its phone has synced past the deadline', async () => {
  const { item, photo } = await createItemWithPhoto(phone);
  await disconnectPhone();
  const { storageKey } = await findPhotoRow(photo.id);
  await advanceClocks(73 * HOUR_MS);

  phone.setOffline(false);
  await waitUntil(async () => !(await findPhotoRow(photo.id)));
  await advanceClocks(HOUR_MS);

  expect(await readRawObjects(region.standIns.storage.bucket, `${storageKey}/`)).toEqual([]);
  expect(await listDiscardedItemIds()).toContain(item.id);
});

test('a photo in an offline draft outlives the deadline', async () => {
  const { photo } = await createItemWithPhoto(phone);
  await disconnectPhone();
  const request = buildRequest(region, { type: 'derm' });
  await phone.session.store.write([buildSelection(request.id, photo)]);
  await advanceClocks(5 * DAY_MS);

  phone.setOffline(false);
  await waitUntil(async () => (await findPhotoRow(photo.id)).claimDeviceIds.length > 0);
  await sendDraft(phone.session, request);
  await phone.waitUntilSynced();

  await expect(
    downloadAttachment(await signIn(region, 'dermatologist'), photo.id),
  ).resolves.toBeDefined();
});

test('a photo in a draft at the desk survives the discard of its item on the phone', async () => {
  const { item, photo } = await createItemWithPhoto(phone);
  await phone.waitUntilSynced();
  await desk.callRoute(attachmentRoutes.claimAttachments, { attachmentIds: [photo.id] });

  await discardRoundItem(phone.session, item.id, 'user');
  await phone.waitUntilSynced();

  await expect(downloadAttachment(desk, photo.id)).resolves.toBeDefined();
});

test('revoking the phone erases its expired photos', async () => {
  const { photo } = await createItemWithPhoto(phone);
  await disconnectPhone();
  await advanceClocks(73 * HOUR_MS);

  await revokePhone(photo.id);

  expect(await findPhotoRow(photo.id)).toBeUndefined();
});

test('the photos of a phone revoked before the deadline are erased at the deadline', async () => {
  const { photo } = await createItemWithPhoto(phone);
  await disconnectPhone();
  await revokePhone(photo.id);
  expect(await findPhotoRow(photo.id)).toBeDefined();

  await advanceClocks(73 * HOUR_MS);

  expect(await findPhotoRow(photo.id)).toBeUndefined();
});
