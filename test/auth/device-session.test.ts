import { accountRoutes } from '@tele/contract/accounts';
import { DAY_MS, HOUR_MS } from '@tele/contract/common';
import { feedRoutes } from '@tele/contract/feed';
import { CACHE_PREFIX } from '../../app/src/device/local-database';
import { attachmentTable } from '../../app/src/features/attachments/tables';
import { draftTable, requestTable } from '../../app/src/features/requests/tables';
import { outboxTable } from '../../app/src/sync/outbox/entry';
import { insertAccount, listAuditActions } from '../support/accounts';
import { registerCleanup } from '../support/cleanup';
import { startHeadlessApp, type HeadlessApp } from '../support/headless-app';
import { createMemoryPreferences } from '../support/memory-storage';
import { startRegion, type TestRegion } from '../support/region';
import { signIn } from '../support/user-client';
import { waitUntil } from '../support/wait-until';
import { queuePhoto, queueRequest, saveDraft } from './unsent-work';

const stopAfterTest = registerCleanup();
let region: TestRegion;
let app: HeadlessApp;
let userId: string;
let identifier: string;

beforeAll(async () => (region = await startRegion()));
beforeEach(async () => {
  ({ userId, identifier } = await insertAccount(region));
  app = await stopAfterTest(startHeadlessApp(region, identifier));
});
afterAll(() => region.stop());

function getStatus() {
  return app.auth.state.getState().status;
}

function listCachedRows() {
  const { rows } = app.device.databases.getDatabase(userId);
  return [...rows.values()].filter(({ table }) => table.startsWith(CACHE_PREFIX));
}

async function isSessionRevoked() {
  return (await listAuditActions(region, userId)).includes('session.ended');
}

describe('token refresh', () => {
  // The connection would otherwise start a refresh of its own.
  beforeEach(() => app.session.connection.stop());

  test('survives a lost response and a restart', async () => {
    region.clock.advanceBy(HOUR_MS);
    app.proxy.dropNextResponse(/auth\/refresh/);
    await expect(app.session.api.callRoute(feedRoutes.readFeed, {})).rejects.toThrow('No response');

    await app.restart();

    await expect(app.session.api.callRoute(feedRoutes.readFeed, {})).resolves.toHaveProperty(
      'page',
    );
  });

  test('is shared by two calls that get 401 at once', async () => {
    region.clock.advanceBy(HOUR_MS);
    const readFeed = () => app.session.api.callRoute(feedRoutes.readFeed, {});

    await Promise.all([readFeed(), readFeed()]);

    await expect(readFeed()).resolves.toHaveProperty('page');
  });
});

describe('sign-out', () => {
  test('erases the cache and the credentials', async () => {
    await app.auth.signOut();

    expect(listCachedRows()).toEqual([]);
    expect(await app.device.credentialStorage.readCredentials()).toEqual({ status: 'empty' });
  });

  test('made offline is known at once, so pushes are turned off', async () => {
    app.setOffline(true);

    await app.auth.signOut();

    expect(app.auth.hasUserSignedOut()).toBe(true);
  });

  test('keeps a queued request from the next user, and returns it to its author', async () => {
    app.setOffline(true);
    const requestId = await queueRequest(region, app);
    await app.auth.signOut();
    app.setOffline(false);

    await app.signIn('newcomer');
    await app.waitUntilSynced();
    expect(app.session.store.listRows(outboxTable)).toEqual([]);
    expect(app.session.store.listRows(requestTable)).toEqual([]);

    await app.auth.signOut();
    await app.signIn(identifier);
    await app.waitUntilSynced();
    expect(app.session.store.getRow(requestTable, requestId)).toMatchObject({ status: 'sent' });
  });

  test('made offline revokes the session when the network returns, after a restart too', async () => {
    app.setOffline(true);
    await app.auth.signOut();
    await app.restart();
    expect(await isSessionRevoked()).toBe(false);

    app.setOffline(false);

    await waitUntil(isSessionRevoked);
  });
});

describe('session expiry', () => {
  test('keeps drafts, the outbox and photos', async () => {
    app.setOffline(true);
    const draftId = await saveDraft(app);
    const photoId = await queuePhoto(app, draftId);
    const requestId = await queueRequest(region, app);

    region.clock.advanceBy(30 * DAY_MS);
    app.setOffline(false);
    await waitUntil(() => getStatus() === 'signedOut');
    await app.signIn(identifier);
    await app.waitUntilSynced();

    const { store } = app.session;
    expect(store.getRow(draftTable, draftId)).toBeDefined();
    expect(store.getRow(attachmentTable, photoId)).toMatchObject({ uploadState: 'uploaded' });
    expect(store.getRow(requestTable, requestId)).toMatchObject({ status: 'sent' });
  });

  test('applies offline too', async () => {
    app.setOffline(true);

    app.device.clock.advanceBy(31 * DAY_MS);
    await app.restart();

    await waitUntil(() => getStatus() === 'signedOut');
    expect(listCachedRows()).toEqual([]);
  });

  test('on the device alone is no sign-out, so pushes stay on after a restart', async () => {
    await app.auth.expireSession();

    await app.restart();

    expect(app.auth.hasUserSignedOut()).toBe(false);
  });

  test('on the device alone is followed by a revocation when another user signs in', async () => {
    await app.auth.expireSession();

    await app.signIn('newcomer');

    await waitUntil(isSessionRevoked);
  });
});

describe('a device that is cut off while offline', () => {
  beforeEach(async () => {
    app.setOffline(true);
    const desk = await signIn(region, identifier);
    const { devices } = await desk.callRoute(accountRoutes.listSignedInDevices, {});
    const { sessionId } = devices.find((device) => !device.isCurrent);
    await desk.callRoute(accountRoutes.revokeDeviceSession, { sessionId });
  });

  test('is recorded in the audit log', async () => {
    expect(await listAuditActions(region, userId)).toContain('session.revoked');
  });

  test('erases its cache at the next contact', async () => {
    app.setOffline(false);

    await waitUntil(() => getStatus() === 'signedOut');
    expect(listCachedRows()).toEqual([]);
  });

  test('erases its credentials even if they are never unlocked', async () => {
    const { credentialStorage } = app.device;
    await app.auth.stop();
    jest.spyOn(credentialStorage, 'readCredentials').mockResolvedValueOnce({ status: 'locked' });
    app.setOffline(false);

    await app.auth.restoreSession();

    await waitUntil(() => getStatus() === 'signedOut');
    expect(await credentialStorage.readCredentials()).toEqual({ status: 'empty' });
  });
});

describe('start-up', () => {
  test('overwrites no draft when loading fails', async () => {
    const draftId = await saveDraft(app);
    const database = app.device.databases.getDatabase(userId);
    database.readError = new Error('Disk I/O error');
    await app.restart();
    expect(getStatus()).toBe('storageError');

    database.readError = undefined;
    await app.auth.restoreSession();

    expect(app.session.store.getRow(draftTable, draftId)).toBeDefined();
  });

  test('opens no session and writes nothing while loading is slow', async () => {
    await app.auth.stop();
    const database = app.device.databases.getDatabase(userId);
    const rows = await database.readRows();
    const writeRows = jest.spyOn(database, 'writeRows');
    let finishLoading;
    jest
      .spyOn(database, 'readRows')
      .mockImplementation(() => new Promise((resolve) => (finishLoading = resolve)));

    const restoration = app.auth.restoreSession();
    await waitUntil(() => finishLoading);

    expect(getStatus()).toBe('loading');
    expect(writeRows).not.toHaveBeenCalled();
    finishLoading(rows);
    await restoration;
  });

  test('ignores credentials that the keychain kept from an earlier installation', async () => {
    await app.auth.stop();
    app.device.preferences = createMemoryPreferences();

    await app.auth.restoreSession();

    expect(getStatus()).toBe('signedOut');
  });
});
