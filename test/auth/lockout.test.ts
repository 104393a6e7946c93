import { MINUTE_MS } from '@tele/contract/common';
import { feedRoutes } from '@tele/contract/feed';
import { insertAccount, listAuditActions } from '../support/accounts';
import { startRegion, type TestRegion } from '../support/region';
import { signIn } from '../support/user-client';
import { createSignInClient, createWrongCode, submitWrongPasswords } from './sign-in-client';

const LOCKED = { status: 429, code: 'signInLocked' };

let region: TestRegion;
beforeAll(async () => (region = await startRegion()));
afterAll(() => region.stop());

async function createUser() {
  const account = await insertAccount(region);
  return { ...account, ...createSignInClient(region, account.identifier) };
}

test('five wrong passwords lock sign-in for 15 minutes', async () => {
  const user = await createUser();
  await submitWrongPasswords(user, 5);

  region.clock.advanceBy(14 * MINUTE_MS);
  await expect(user.signIn()).rejects.toMatchObject(LOCKED);

  region.clock.advanceBy(MINUTE_MS);
  await expect(user.signIn()).resolves.toHaveProperty('accessToken');
});

test('wrong passwords and wrong codes count together', async () => {
  const user = await createUser();
  await submitWrongPasswords(user, 4);
  const { challengeId } = await user.submitPassword();
  const code = user.readMailedCode();

  await expect(user.submitCode(challengeId, createWrongCode(code))).rejects.toMatchObject(LOCKED);

  await expect(user.submitCode(challengeId, code)).rejects.toMatchObject(LOCKED);
});

test('a complete sign-in resets the count', async () => {
  const user = await createUser();
  await submitWrongPasswords(user, 4);
  await user.signIn();

  await submitWrongPasswords(user, 4);

  await expect(user.signIn()).resolves.toHaveProperty('accessToken');
});

test('only five of twenty parallel guesses are checked', async () => {
  const user = await createUser();

  await Promise.all(Array.from({ length: 20 }, () => submitWrongPasswords(user, 1)));

  expect(await listAuditActions(region, user.userId)).toEqual(Array(5).fill('signIn.refused'));
});

test('another spelling of the identifier shares its lock', async () => {
  const user = await createUser();
  await submitWrongPasswords(user, 5);

  const client = createSignInClient(region, ` ${user.identifier.toUpperCase()} `);

  await expect(client.submitPassword()).rejects.toMatchObject(LOCKED);
});

test('unknown, disabled and invited identifiers get the same answers as an active one', async () => {
  const disabled = await insertAccount(region, { disabledAt: new Date() });
  const invited = await insertAccount(region, { passwordHash: null });
  const expectedAnswers = await submitWrongPasswords(await createUser(), 6);

  for (const identifier of ['nobody', disabled.identifier, invited.identifier]) {
    const answers = await submitWrongPasswords(createSignInClient(region, identifier), 6);
    expect(answers).toEqual(expectedAnswers);
  }
});

test('the lock leaves an existing session working', async () => {
  const user = await createUser();
  const session = await signIn(region, user.identifier);

  await submitWrongPasswords(user, 5);

  await expect(session.callRoute(feedRoutes.readFeed, {})).resolves.toHaveProperty('page');
  await expect(user.refreshTokens(session.grant.refreshToken)).resolves.toHaveProperty(
    'accessToken',
  );
});
