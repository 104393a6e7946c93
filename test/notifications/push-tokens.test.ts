import { syncPushToken } from '../../app/src/features/notifications/push-registration';
import type { PushChannel } from '../../app/src/device/notifications';
import { listActiveTokens } from '../../server/src/notifications/push-tokens';
import { collectDeliveries, resetAlerts } from '../support/alerts';
import { registerCleanup } from '../support/cleanup';
import { startHeadlessApp, type HeadlessApp } from '../support/headless-app';
import { startRegion, type TestRegion } from '../support/region';
import { sendRequest } from '../support/requests';
import { signIn } from '../support/user-client';
import { waitUntil } from '../support/wait-until';

const stopAfterTest = registerCleanup();
let region: TestRegion;
let phone: HeadlessApp;

beforeAll(async () => {
  region = await startRegion();
});
beforeEach(async () => {
  await resetAlerts(region, ['neurologist']);
  await region.db.deleteFrom('pushTokens').execute();
  phone = await stopAfterTest(startHeadlessApp(region, 'neurologist'));
  await syncToken('ward-phone');
});
afterAll(() => region.stop());

async function readActiveToken(userId: string) {
  const [row] = await listActiveTokens(region.db, new Date(), { userIds: [userId] });
  return row?.token;
}

/** Runs the app's registration. With no `token`, the phone has notifications off. */
async function syncToken(token: string | undefined) {
  const { api, userId } = phone.session;
  const push: PushChannel = {
    register(onToken) {
      onToken({ service: 'fcm', token: token ?? '' });
      return () => {};
    },
    unregister() {},
  };
  const stop = syncPushToken(api, push, { language: 'en', canShowPushes: token !== undefined });
  await waitUntil(async () => (await readActiveToken(userId)) === token).finally(stop);
}

async function alertNeurologist() {
  await sendRequest(region, await signIn(region, 'emergency'), { type: 'stroke' });
  return collectDeliveries(region);
}

test('after A signs out and B signs in on one phone, an alert to A does not reach it', async () => {
  await phone.auth.signOut();
  await phone.signIn('nurse');
  await syncToken('ward-phone');
  expect(await alertNeurologist()).toEqual(['neurologist: sms']);
});

test('an offline sign-out unbinds the token when the network returns', async () => {
  phone.setOffline(true);
  await phone.auth.signOut();
  phone.setOffline(false);
  await waitUntil(async () => (await readActiveToken(region.userIds.neurologist)) === undefined);
  expect(await alertNeurologist()).toEqual(['neurologist: sms']);
});

test('a rotated token replaces the previous one', async () => {
  await syncToken('rotated');
  expect(await alertNeurologist()).toEqual(['rotated: urgentRequest']);
});

test('a phone with notifications off is alerted by SMS at once', async () => {
  await syncToken(undefined);
  expect(await alertNeurologist()).toEqual(['neurologist: sms']);
});
