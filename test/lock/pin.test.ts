import { HOUR_MS } from '@tele/contract/common';
import type { Biometrics } from '../../app/src/device/biometrics';
import { attachmentTable } from '../../app/src/features/attachments/tables';
import {
  createPin,
  readPinSettings,
  validateNewPin,
  verifyBiometrics,
  verifyPin,
} from '../../app/src/features/lock/pin';
import { requestTable } from '../../app/src/features/requests/tables';
import { queuePhoto, queueRequest, saveDraft } from '../auth/unsent-work';
import { registerCleanup } from '../support/cleanup';
import { startHeadlessApp, type HeadlessApp } from '../support/headless-app';
import { startRegion, type TestRegion } from '../support/region';

const PIN = '482915';
const WRONG_PIN = '482916';

test.each([
  ['48291', 'pinLength'],
  ['48291a', 'pinLength'],
  ['000000', 'commonPin'],
  ['123456', 'commonPin'],
  ['654321', 'commonPin'],
  ['121212', 'commonPin'],
  [PIN, undefined],
])('the new PIN %s gives %s', (pin, expected) => {
  expect(validateNewPin(pin)).toBe(expected);
});

describe('on a phone with a PIN', () => {
  const stopAfterTest = registerCleanup();
  let region: TestRegion;
  let app: HeadlessApp;

  beforeAll(async () => (region = await startRegion()));
  beforeEach(async () => {
    app = await stopAfterTest(startHeadlessApp(region, 'nurse'));
    await createPin(app.session, PIN, true);
  });
  afterAll(() => region.stop());

  async function enterWrongPins(count: number) {
    for (let index = 0; index < count; index++) await verifyPin(app.session, WRONG_PIN);
  }

  test('the fifth wrong PIN exhausts the attempts, across a restart', async () => {
    await enterWrongPins(4);
    await app.restart();

    expect(await verifyPin(app.session, WRONG_PIN)).toBe('exhausted');
    expect(await verifyPin(app.session, PIN)).toBe('exhausted');
  });

  test('the right PIN resets the count', async () => {
    await enterWrongPins(4);

    await verifyPin(app.session, PIN);

    expect(await verifyPin(app.session, WRONG_PIN)).toBe('refused');
  });

  test('a full disk allows the right PIN and no uncounted guess', async () => {
    app.device.databases.getDatabase(app.session.userId).writeError = new Error('Disk full');

    expect(await verifyPin(app.session, PIN)).toBe('verified');
    expect(await verifyPin(app.session, WRONG_PIN)).toBe('exhausted');
  });

  test('a new sign-in needs a new PIN', async () => {
    await app.auth.signOut();

    await app.signIn('nurse');

    expect(readPinSettings(app.session)).toBeUndefined();
  });

  test('unlock, capture and queueing work offline with an expired access token', async () => {
    app.setOffline(true);
    for (const clock of [region.clock, app.device.clock]) clock.advanceBy(HOUR_MS);
    await app.restart();

    expect(await verifyPin(app.session, PIN)).toBe('verified');
    const photoId = await queuePhoto(app, await saveDraft(app));
    const requestId = await queueRequest(region, app);

    app.setOffline(false);
    await app.waitUntilSynced();
    expect(app.session.store.getRow(attachmentTable, photoId)?.uploadState).toBe('uploaded');
    expect(app.session.store.getRow(requestTable, requestId)?.status).toBe('sent');
  });

  test('a new fingerprint turns biometrics off, and queued photos survive a password sign-in', async () => {
    const biometrics = { verifyKey: async () => 'invalidated' } as Biometrics;
    app.setOffline(true);
    const photoId = await queuePhoto(app, await saveDraft(app));

    await verifyBiometrics(app.session, biometrics, { title: 'Unlock', cancel: 'Cancel' });
    expect(readPinSettings(app.session)?.hasBiometrics).toBe(false);

    await app.auth.signOut();
    app.setOffline(false);
    await app.signIn('nurse');
    await app.waitUntilSynced();
    expect(app.session.store.getRow(attachmentTable, photoId)?.uploadState).toBe('uploaded');
  });
});
