import { adminRoutes } from '@tele/contract/admin';
import { ALERT_REMINDER_INTERVAL_MS } from '@tele/contract/alerts';
import { requestRoutes } from '@tele/contract/requests';
import { collectDeliveries, readAlert, resetAlerts, signInWithPush } from '../support/alerts';
import { startConsultation } from '../support/calls';
import { startRegion, type TestRegion } from '../support/region';
import { sendReply, sendRequest } from '../support/requests';
import { signIn, type UserClient } from '../support/user-client';

let region: TestRegion;
let admin: UserClient, requester: UserClient, owner: UserClient, colleague: UserClient;
let requestId: string;

beforeAll(async () => {
  region = await startRegion();
  admin = await signIn(region, 'admin');
  requester = await signIn(region, 'emergency');
  owner = await signInWithPush(region, 'neurologist');
  colleague = await signInWithPush(region, 'neurologist2');
});
afterAll(() => region.stop());

describe('when the owner of a case has been removed from its group', () => {
  beforeEach(async () => {
    const membership = { groupId: region.groupIds.stroke, userId: owner.userId };
    await resetAlerts(region, ['neurologist', 'neurologist2']);
    await admin.callRoute(adminRoutes.addGroupMember, membership);
    requestId = (await sendRequest(region, requester, { type: 'stroke' })).id;
    await owner.sendCommand(requestRoutes.takeRequest, { requestId });
    await admin.callRoute(adminRoutes.removeGroupMember, membership);
    await collectDeliveries(region);
  });

  test('the reminder goes only to the group', async () => {
    expect(await collectDeliveries(region, ALERT_REMINDER_INTERVAL_MS)).toEqual([
      'neurologist2: urgentReminder',
    ]);
  });

  test('the reminder rings in the open app of a colleague', async () => {
    await collectDeliveries(region, ALERT_REMINDER_INTERVAL_MS);

    expect((await readAlert(colleague, requestId)).ringingSince).not.toBeNull();
  });

  test('further information is announced to the group', async () => {
    await sendReply(requester, requestId, 'info');

    expect(await collectDeliveries(region)).toEqual(['neurologist2: reply']);
  });

  test('a consultation rings the group', async () => {
    await startConsultation(requester, requestId);

    expect(await collectDeliveries(region)).toEqual(['neurologist2: call']);
  });
});
