import { alertRoutes } from '@tele/contract/alerts';
import { authRoutes } from '@tele/contract/auth';
import { requestRoutes } from '@tele/contract/requests';
import { createApiClient } from '../../app/src/sync/api-client';
import { readAlert, resetAlerts } from '../support/alerts';
import { startRegion, type TestRegion } from '../support/region';
import { sendRequest } from '../support/requests';
import { signIn, type UserClient } from '../support/user-client';

let region: TestRegion;
let requester: UserClient;
let expert: UserClient;
let requestId: string;

beforeAll(async () => {
  region = await startRegion();
  requester = await signIn(region, 'emergency');
});
beforeEach(async () => {
  await resetAlerts(region, ['neurologist']);
  expert = await signIn(region, 'neurologist');
  requestId = (await sendRequest(region, requester, { type: 'stroke' })).id;
});
afterAll(() => region.stop());

function fetchAlertStatus({ grant: { revocationToken } }: UserClient) {
  return createApiClient(region.url).callRoute(alertRoutes.getAlertStatus, { revocationToken });
}

test('an alerted expert’s token gives the time of the ring, and nothing of the request', async () => {
  const { ringingSince } = await readAlert(expert, requestId);

  expect(await fetchAlertStatus(expert)).toEqual({ isOnDuty: true, ringingSince });
});

test('an alert does not ring for its requester', async () => {
  expect(await fetchAlertStatus(requester)).toEqual({ isOnDuty: false, ringingSince: null });
});

test('a taken alert no longer rings', async () => {
  await expert.sendCommand(requestRoutes.takeRequest, { requestId, previousExpertId: null });

  expect(await fetchAlertStatus(expert)).toMatchObject({ ringingSince: null });
});

test('the token of an ended session is refused', async () => {
  await expert.callRoute(authRoutes.signOut, { revocationToken: expert.grant.revocationToken });

  await expect(fetchAlertStatus(expert)).rejects.toMatchObject({ status: 401 });
});
