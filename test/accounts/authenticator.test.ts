import { accountRoutes } from '@tele/contract/accounts';
import { MINUTE_MS, SECOND_MS } from '@tele/contract/common';
import { SAMPLE_PASSWORD } from '../../dev/sample/directory';
import { resetAuthenticator } from '../../server/src/accounts/administration';
import { runTransaction } from '../../server/src/platform/transaction';
import { createSignInClient, createWrongCode } from '../auth/sign-in-client';
import { generateTotpCode, insertAccount, listAuditActions } from '../support/accounts';
import { startRegion, type TestRegion } from '../support/region';
import { signIn } from '../support/user-client';

const password = SAMPLE_PASSWORD;
const TOTP_STEP_MS = 30 * SECOND_MS;

let region: TestRegion;
beforeAll(async () => (region = await startRegion()));
afterAll(() => region.stop());

async function startEnrolment() {
  const { identifier } = await insertAccount(region);
  const user = await signIn(region, identifier);
  const { uri } = await user.callRoute(accountRoutes.startAuthenticatorEnrolment, { password });
  return {
    ...user,
    ...createSignInClient(region, identifier),
    generateCode: () => generateTotpCode(region, String(new URL(uri).searchParams.get('secret'))),
    confirmCode: (code: string) =>
      user.callRoute(accountRoutes.confirmAuthenticatorEnrolment, { code }),
  };
}

async function enrolNewUser() {
  const user = await startEnrolment();
  await user.confirmCode(user.generateCode());
  region.clock.advanceBy(TOTP_STEP_MS);
  return user;
}

test('after enrolment, a code from the URI of the QR code signs in', async () => {
  const user = await enrolNewUser();

  const { challengeId, method } = await user.submitPassword();
  const { profile } = await user.submitCode(challengeId, user.generateCode());

  expect([method, profile.mfaEnabled]).toEqual(['totp', true]);
});

test('an enrolment takes no effect without a right code', async () => {
  const user = await startEnrolment();

  await expect(user.confirmCode(createWrongCode(user.generateCode()))).rejects.toMatchObject({
    code: 'invalidCode',
  });

  expect(await user.submitPassword()).toMatchObject({ method: 'mail' });
});

test('an enrolment expires after 15 minutes', async () => {
  const user = await startEnrolment();

  region.clock.advanceBy(15 * MINUTE_MS);

  await expect(user.confirmCode(user.generateCode())).rejects.toMatchObject({
    code: 'enrolmentExpired',
  });
});

test('the password alone neither replaces nor removes an authenticator', async () => {
  const user = await enrolNewUser();
  const code = createWrongCode(user.generateCode());

  await expect(
    user.callRoute(accountRoutes.startAuthenticatorEnrolment, { password }),
  ).rejects.toMatchObject({ code: 'authenticatorEnrolled' });
  await expect(
    user.callRoute(accountRoutes.removeAuthenticator, { password, code }),
  ).rejects.toMatchObject({ code: 'invalidCode' });
});

test('removal with both factors returns to mailed codes, and each step is audited', async () => {
  const user = await enrolNewUser();

  await user.callRoute(accountRoutes.removeAuthenticator, { password, code: user.generateCode() });

  expect(await user.submitPassword()).toMatchObject({ method: 'mail' });
  expect(await listAuditActions(region, user.userId)).toEqual([
    'session.created',
    'authenticator.enrolled',
    'authenticator.reset',
  ]);
});

test('a reset by an administrator returns to mailed codes', async () => {
  const user = await enrolNewUser();

  await runTransaction(region.server.context, (work) => resetAuthenticator(work, user.userId));

  expect((await user.signIn()).profile.mfaEnabled).toBe(false);
});
