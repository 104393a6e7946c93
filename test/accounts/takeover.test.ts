import { accountRoutes } from '@tele/contract/accounts';
import { adminRoutes } from '@tele/contract/admin';
import { DAY_MS } from '@tele/contract/common';
import { createApiClient } from '../../app/src/sync/api-client';
import { getSampleEmail, SAMPLE_PASSWORD } from '../../dev/sample/directory';
import { findSignInCode } from '../../dev/stand-ins/inbox';
import { createSignInClient } from '../auth/sign-in-client';
import {
  generateTotpCode,
  insertAccount,
  listPasswordLinks,
  waitForLinkToken,
} from '../support/accounts';
import { buildUserInput } from '../support/admin';
import { startRegion, type TestRegion } from '../support/region';
import { signIn } from '../support/user-client';

const password = SAMPLE_PASSWORD;
const newPassword = 'lantern orchid gravel';
const PHONE = '+33639989999';

let region: TestRegion;
beforeAll(async () => (region = await startRegion()));
afterEach(() => (region.standIns.sms.faults.isDown = false));
afterAll(() => region.stop());

async function listMailSubjects(identifier: string) {
  await region.server.jobs.runDueJobs();
  return region.inbox.messages
    .filter(({ to }) => to === getSampleEmail(identifier))
    .map(({ subject }) => subject);
}

async function requestReset(identifier: string) {
  await createApiClient(region.url).callRoute(accountRoutes.requestPasswordReset, { identifier });
  await region.server.jobs.runDueJobs();
}

async function resetPasswordOfNewUser(phone: string | null) {
  const { identifier } = await insertAccount(region, { phone });
  await requestReset(identifier);
  const token = await waitForLinkToken(region, identifier);
  await createApiClient(region.url).callRoute(accountRoutes.setPassword, { token, newPassword });
  return { identifier, ...createSignInClient(region, identifier) };
}

describe('after a password reset', () => {
  test('the code goes by SMS, so the mailbox alone opens nothing', async () => {
    const user = await resetPasswordOfNewUser(PHONE);

    expect(await user.submitPassword(newPassword)).toMatchObject({ method: 'sms' });
  });

  test('a failed SMS is not replaced by a mail', async () => {
    const user = await resetPasswordOfNewUser(PHONE);
    region.standIns.sms.faults.isDown = true;

    await expect(user.submitPassword(newPassword)).rejects.toMatchObject({
      code: 'codeNotDelivered',
    });
  });

  test('codes return to mail once the user has signed in', async () => {
    const user = await resetPasswordOfNewUser(PHONE);
    const { challengeId } = await user.submitPassword(newPassword);

    await user.submitCode(challengeId, findSignInCode(region.inbox.messages, PHONE));

    expect(await user.submitPassword(newPassword)).toMatchObject({ method: 'mail' });
  });

  test('a user without a phone number gets the code by mail', async () => {
    const user = await resetPasswordOfNewUser(null);

    expect(await user.submitPassword(newPassword)).toMatchObject({ method: 'mail' });
  });
});

describe('a mail tells the user of', () => {
  const PASSWORD_SUBJECT = 'Your Tele-expertise password has changed';

  async function enrolNewUser() {
    const account = await insertAccount(region);
    const user = await signIn(region, account.identifier);
    const { secret } = await user.callRoute(accountRoutes.startAuthenticatorEnrolment, {
      password,
    });
    const code = generateTotpCode(region, secret);
    await user.callRoute(accountRoutes.confirmAuthenticatorEnrolment, { code });
    return account;
  }

  test('a reset password', async () => {
    const { identifier } = await resetPasswordOfNewUser(null);

    expect(await listMailSubjects(identifier)).toContain(PASSWORD_SUBJECT);
  });

  test('a changed password', async () => {
    const { identifier } = await insertAccount(region);
    const user = await signIn(region, identifier);

    await user.callRoute(accountRoutes.changePassword, { password, newPassword });

    expect(await listMailSubjects(identifier)).toContain(PASSWORD_SUBJECT);
  });

  test('a new authenticator', async () => {
    const { identifier } = await enrolNewUser();

    expect(await listMailSubjects(identifier)).toContain(
      'An authenticator now protects your Tele-expertise account',
    );
  });

  test('an authenticator that an administrator removed', async () => {
    const { userId, identifier } = await enrolNewUser();
    const admin = await signIn(region, 'admin');

    await admin.callRoute(adminRoutes.resetAuthenticator, { userId });

    expect(await listMailSubjects(identifier)).toContain(
      'The authenticator of your Tele-expertise account has been removed',
    );
  });
});

test('an address that an administrator has set gets no reset link for a day', async () => {
  const account = await insertAccount(region);
  const admin = await signIn(region, 'admin');
  const input = buildUserInput(region, { email: getSampleEmail('new-address') });
  await admin.callRoute(adminRoutes.saveUser, { ...input, ...account });

  await requestReset(account.identifier);
  expect(listPasswordLinks(region, 'new-address')).toHaveLength(0);

  region.clock.advanceBy(DAY_MS);
  await requestReset(account.identifier);
  expect(listPasswordLinks(region, 'new-address')).toHaveLength(1);
});
