import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { startRegion, type TestRegion } from '../../support/region';
import { buildPatient, readRequest, sendRequest } from '../../support/requests';
import { signIn, type UserClient } from '../../support/user-client';
import { waitUntil } from '../../support/wait-until';
import { registerOperatingSystem } from '../support/operating-system';
import { pressButton, startPhoneApp, type PhoneApp } from '../support/phone-app';

let region: TestRegion;
let requester: UserClient;
let app: PhoneApp;

registerOperatingSystem();
beforeAll(async () => {
  region = await startRegion();
  requester = await signIn(region, 'gp');
  app = await startPhoneApp(region, 'internist');
});
afterEach(() => pressButton('Back'));
afterAll(async () => {
  await app.stop();
  await region.stop();
});

function sendCase(birthYear: number) {
  const patient = buildPatient({ birthDate: `${birthYear}-01-01` });
  return sendRequest(region, requester, { patient, question: `Question ${birthYear}` });
}

async function preloadCase(birthYear: number) {
  const row = await screen.findByText(`H. L. ${birthYear}`);
  // A press has no effect until the empty screen has been preloaded.
  await waitUntil(async () => {
    await fireEventAsync(row, 'pressIn');
    return screen.queryByText(`Question ${birthYear}`, { includeHiddenElements: true });
  });
  return row;
}

test('a preloaded case reports its opening when the press ends', async () => {
  const { id: requestId } = await sendCase(1951);
  const row = await preloadCase(1951);

  fireEvent.press(row);

  await screen.findByText('Opened');
  expect(await readRequest(requester, requestId)).toMatchObject({ status: 'received' });
});

test('a case that opens during the press of another shows nothing of that one', async () => {
  // The feed keeps this order, so the first request has arrived when the second has a row.
  const { id: requestId } = await sendCase(1953);
  await sendCase(1952);
  await preloadCase(1952);

  app.openScreen('RequestDetail', { requestId });

  expect(screen.getByText('Question 1953')).toBeVisible();
  expect(screen.queryByText('Question 1952', { includeHiddenElements: true })).toBeNull();
});
