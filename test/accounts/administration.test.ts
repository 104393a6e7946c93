import { feedRoutes, SocketCloseCode } from '@tele/contract/feed';
import { disableUser, enableUser, unlockUser } from '../../server/src/accounts/administration';
import { runTransaction } from '../../server/src/platform/transaction';
import {
  createSignInClient,
  openSubscribedSocket,
  submitWrongPasswords,
} from '../auth/sign-in-client';
import { insertAccount } from '../support/accounts';
import { startRegion, type TestRegion } from '../support/region';
import { signIn } from '../support/user-client';

let region: TestRegion;
beforeAll(async () => (region = await startRegion()));
afterAll(() => region.stop());

function runAsAdministrator(action: typeof disableUser, userId: string) {
  const user = { id: region.userIds.admin };
  return runTransaction(region.server.context, (work) => action({ ...work, user }, userId));
}

test('unlocking lifts the sign-in lock', async () => {
  const { userId, identifier } = await insertAccount(region);
  const client = createSignInClient(region, identifier);
  await submitWrongPasswords(client, 5);

  await runAsAdministrator(unlockUser, userId);

  await expect(client.signIn()).resolves.toHaveProperty('accessToken');
});

test('disabling ends the tokens and closes the open socket', async () => {
  const user = await signIn(region, (await insertAccount(region)).identifier);
  const socket = await openSubscribedSocket(region, user.getAccessToken());

  await runAsAdministrator(disableUser, user.userId);

  expect(await socket.closeCode).toBe(SocketCloseCode.unauthenticated);
  await expect(user.callRoute(feedRoutes.readFeed, {})).rejects.toMatchObject({ status: 401 });
});

test('disabling stops a sign-in that has passed the password', async () => {
  const { userId, identifier } = await insertAccount(region);
  const client = createSignInClient(region, identifier);
  const { challengeId } = await client.submitPassword();

  await runAsAdministrator(disableUser, userId);

  await expect(client.submitCode(challengeId, client.readMailedCode())).rejects.toMatchObject({
    status: 401,
  });
});

test('enabling allows a new sign-in, and revives no old session', async () => {
  const { userId, identifier } = await insertAccount(region);
  const oldSession = await signIn(region, identifier);
  await runAsAdministrator(disableUser, userId);

  await runAsAdministrator(enableUser, userId);

  await expect(signIn(region, identifier)).resolves.toHaveProperty('grant');
  await expect(oldSession.callRoute(feedRoutes.readFeed, {})).rejects.toMatchObject({
    status: 401,
  });
});

test('the audit row names the administrator and the user', async () => {
  const { userId } = await insertAccount(region);

  await runAsAdministrator(disableUser, userId);

  const events = await region.db
    .selectFrom('auditEvents')
    .select(['action', 'userId', 'details'])
    .execute();
  expect(events).toContainEqual({
    action: 'user.disabled',
    userId: region.userIds.admin,
    details: { targetUserId: userId },
  });
});
