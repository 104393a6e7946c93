import { HOUR_MS } from '@tele/contract/common';
import { alertTable } from '../../app/src/features/alerts/tables';
import { sendReply } from '../../app/src/features/requests/case/reply-drafts';
import { sendDraft } from '../../app/src/features/requests/draft/send-draft';
import { requestTable } from '../../app/src/features/requests/tables';
import { outboxTable } from '../../app/src/sync/outbox/entry';
import { getLocalDatabase } from '../support/attachments';
import { registerCleanup } from '../support/cleanup';
import { startHeadlessApp } from '../support/headless-app';
import { startRegion, type TestRegion } from '../support/region';
import { buildReply, buildRequest, readRequest, sendRequest } from '../support/requests';
import { signIn, type UserClient } from '../support/user-client';

const stopAfterTest = registerCleanup();
let region: TestRegion;
let requester: UserClient;

beforeAll(async () => {
  region = await startRegion();
  requester = await signIn(region, 'emergency');
});
afterAll(() => region.stop());

async function startAppOnFullDisk(identifier: string) {
  const app = await stopAfterTest(startHeadlessApp(region, identifier));
  const error = new Error('Disk full');
  const database = getLocalDatabase(app);
  database.writeError = error;
  const credentialWrites = jest
    .spyOn(app.device.credentialStorage, 'updateCredentials')
    .mockRejectedValue(error);
  function freeDiskSpace() {
    database.writeError = undefined;
    credentialWrites.mockRestore();
  }
  return { app, freeDiskSpace };
}

test('an incoming stroke alert reaches the store', async () => {
  const { app } = await startAppOnFullDisk('neurologist');

  const { id } = await sendRequest(region, requester, { type: 'stroke' });
  await app.waitUntilSynced();

  expect(app.session.store.getRow(alertTable, id)?.ringingSince).toEqual(expect.any(String));
});

test('a stroke alert is sent', async () => {
  const { app } = await startAppOnFullDisk('emergency');
  const request = buildRequest(region, { type: 'stroke' });

  await sendDraft(app.session, request);
  await app.waitUntilSynced();

  expect(await readRequest(requester, request.id)).toMatchObject({ status: 'sent' });
});

test('an opinion on a stroke alert is sent', async () => {
  const { id, urgency } = await sendRequest(region, requester, { type: 'stroke' });
  const { app } = await startAppOnFullDisk('neurologist');

  await sendReply(app.session, { id, urgency }, buildReply('opinion'));
  await app.waitUntilSynced();

  expect(await readRequest(requester, id)).toMatchObject({ status: 'answered' });
});

test('a routine request is reported as not saved, and is not queued', async () => {
  const { app } = await startAppOnFullDisk('gp');

  await expect(sendDraft(app.session, buildRequest(region))).rejects.toThrow('Disk full');

  expect(app.session.store.listRows(outboxTable)).toEqual([]);
});

test('records that could not be saved are saved with the next write', async () => {
  const { app, freeDiskSpace } = await startAppOnFullDisk('internist');
  const { id } = await sendRequest(region, requester);
  await app.waitUntilSynced();

  freeDiskSpace();
  await sendRequest(region, requester);
  await app.waitUntilSynced();
  app.setOffline(true);
  await app.restart();

  expect(app.session.store.getRow(requestTable, id)).toBeDefined();
});

test('the session outlives its access token, and a restart once space is freed', async () => {
  const { app, freeDiskSpace } = await startAppOnFullDisk('neurologist');
  region.clock.advanceBy(HOUR_MS);
  await app.session.feed.catchUp();

  freeDiskSpace();
  await app.session.feed.catchUp();
  await app.restart();

  await expect(app.session.feed.catchUp()).resolves.toBeUndefined();
});
