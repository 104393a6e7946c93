import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { RequestDetailScreen } from '../../../app/src/features/requests/case/RequestDetailScreen';
import { startRegion, type TestRegion } from '../../support/region';
import { buildPatient, readRequest, sendRequest } from '../../support/requests';
import { signIn, type UserClient } from '../../support/user-client';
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
  await waitFor(() => screen.UNSAFE_getByType(RequestDetailScreen));
  await fireEventAsync(row, 'pressIn');
  screen.getByText(`Question ${birthYear}`, { includeHiddenElements: true });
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
  await sendCase(1952);
  const { id: requestId } = await sendCase(1953);
  await preloadCase(1952);

  app.openScreen('RequestDetail', { requestId });

  expect(screen.getByText('Question 1953')).toBeVisible();
  expect(screen.queryByText('Question 1952', { includeHiddenElements: true })).toBeNull();
});
