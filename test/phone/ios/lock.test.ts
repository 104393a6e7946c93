import { screen, waitFor } from '@testing-library/react-native';
import { MAX_PIN_FAILURES } from '../../../app/src/features/lock/pin';
import { registerCleanup } from '../../support/cleanup';
import { startRegion, type TestRegion } from '../../support/region';
import { sendRequest } from '../../support/requests';
import { signIn } from '../../support/user-client';
import { registerOperatingSystem } from '../support/operating-system';
import { fillField, PIN, startPhoneApp } from '../support/phone-app';

const WRONG_PIN = '730164';

const stopAfterTest = registerCleanup();
let region: TestRegion;

registerOperatingSystem();
beforeAll(async () => {
  region = await startRegion();
});
afterAll(() => region.stop());

function isLocked() {
  return screen.queryByText('Profile') === null;
}

test('a short time in the background does not lock the app', async () => {
  const app = await stopAfterTest(startPhoneApp(region, 'newcomer'));
  app.stayInBackground(4);
  expect(isLocked()).toBe(false);
});

test('five minutes in the background lock the app until the PIN is entered', async () => {
  const app = await stopAfterTest(startPhoneApp(region, 'nurse'));
  app.stayInBackground(5);
  expect(isLocked()).toBe(true);

  await fillField('Six-digit PIN', PIN);
  await screen.findByText('No requests yet');
});

test('too many wrong PINs end the session', async () => {
  const app = await stopAfterTest(startPhoneApp(region, 'gp'));
  app.stayInBackground(5);
  for (let remainingCount = MAX_PIN_FAILURES - 1; remainingCount > 0; remainingCount--) {
    await fillField('Six-digit PIN', WRONG_PIN);
    await screen.findByText(new RegExp(`Wrong PIN. ${remainingCount} attempt`));
  }

  await fillField('Six-digit PIN', WRONG_PIN);
  await screen.findByText(/Your session has ended/);
});

test('biometrics unlock the app without the PIN', async () => {
  const app = await stopAfterTest(startPhoneApp(region, 'internist', { hasBiometrics: true }));
  app.stayInBackground(5);
  expect(isLocked()).toBe(true);

  await screen.findByText('Profile');
});

test('a newly enrolled face does not unlock the app', async () => {
  const app = await stopAfterTest(startPhoneApp(region, 'dermatologist', { hasBiometrics: true }));
  app.hardware.biometricResult = 'invalidated';
  app.stayInBackground(5);

  await screen.findByText(/faces on this phone have changed/);
  expect(isLocked()).toBe(true);
});

test('a stroke alert sounds while locked, and shows no patient', async () => {
  const app = await stopAfterTest(startPhoneApp(region, 'neurologist'));
  app.stayInBackground(5);
  await sendRequest(region, await signIn(region, 'emergency'), { type: 'stroke' });

  await screen.findByText('Urgent request. Unlock to see it.');
  await waitFor(() => expect(app.hardware.playingSound).toBe('urgent'));
  expect(screen.queryByText(/Lebœuf/i)).toBeNull();
});
