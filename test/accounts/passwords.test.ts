import { accountRoutes } from '@tele/contract/accounts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tele/contract/common';
import { feedRoutes } from '@tele/contract/feed';
import { createApiClient } from '../../app/src/sync/api-client';
import { SAMPLE_PASSWORD } from '../../dev/sample/directory';
import { inviteUser } from '../../server/src/accounts/administration';
import { runTransaction } from '../../server/src/platform/transaction';
import { createSignInClient, submitWrongPasswords } from '../auth/sign-in-client';
import {
  insertAccount,
  listAuditActions,
  listPasswordLinks,
  waitForLinkToken,
} from '../support/accounts';
import { startRegion, type TestRegion } from '../support/region';
import { signIn, type UserClient } from '../support/user-client';

const NEW_PASSWORD = 'lantern orchid gravel';
const LINK_EXPIRED = { status: 410, code: 'linkExpired' };

let region: TestRegion;
beforeAll(async () => (region = await startRegion()));
afterAll(() => region.stop());

function setPassword(token: string, newPassword = NEW_PASSWORD) {
  return createApiClient(region.url).callRoute(accountRoutes.setPassword, { token, newPassword });
}

describe('an invitation', () => {
  async function inviteNewUser() {
    const account = await insertAccount(region, { passwordHash: null });
    const url = await runTransaction(region.server.context, (work) =>
      inviteUser(work, account.userId),
    );
    await region.server.jobs.runDueJobs();
    return { ...account, token: new URL(url).hash.slice(1) };
  }

  test('is mailed with its token in the URL fragment', async () => {
    const { identifier, token } = await inviteNewUser();

    expect(listPasswordLinks(region, identifier).map(String)).toEqual([
      `https://region.example/set-password#${token}`,
    ]);
  });

  test('lets the user set a password and sign in', async () => {
    const { userId, identifier, token } = await inviteNewUser();

    await setPassword(token);
    await signIn(region, identifier, NEW_PASSWORD);

    expect(await listAuditActions(region, userId)).toEqual([
      'invitation.accepted',
      'session.created',
    ]);
  });

  test('works once when it is submitted twice at once', async () => {
    const { token } = await inviteNewUser();

    const results = await Promise.allSettled([setPassword(token), setPassword(token)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('expires after 7 days', async () => {
    const { token } = await inviteNewUser();

    region.clock.advanceBy(7 * DAY_MS);

    await expect(setPassword(token)).rejects.toMatchObject(LINK_EXPIRED);
  });

  test('stops working when the e-mail address is corrected', async () => {
    const { userId, token } = await inviteNewUser();

    await region.db
      .updateTable('users')
      .set({ email: 'corrected@region.example' })
      .where('id', '=', userId)
      .execute();

    await expect(setPassword(token)).rejects.toMatchObject(LINK_EXPIRED);
  });

  test('is mailed again after the mail server has failed', async () => {
    jest.spyOn(region.services.mailer, 'sendMail').mockRejectedValueOnce(new Error('Unavailable'));
    const { identifier, token } = await inviteNewUser();

    region.clock.advanceBy(MINUTE_MS);
    await region.server.jobs.runDueJobs();

    expect(await waitForLinkToken(region, identifier)).toBe(token);
  });

  test.each([
    { password: 'xK7#pQ2m!vR', refusal: { details: { newPassword: 'passwordTooShort' } } },
    { password: 'Password2027!', refusal: { code: 'commonPassword' } },
  ])('refuses "$password" and stays valid', async ({ password, refusal }) => {
    const { token } = await inviteNewUser();

    await expect(setPassword(token, password)).rejects.toMatchObject(refusal);

    await expect(setPassword(token)).resolves.toEqual({});
  });
});

describe('a password reset', () => {
  async function requestReset(identifier: string) {
    const api = createApiClient(region.url);
    const response = await api.callRoute(accountRoutes.requestPasswordReset, { identifier });
    await region.server.jobs.runDueJobs();
    return response;
  }

  async function requestResetToken(identifier: string) {
    await requestReset(identifier);
    return waitForLinkToken(region, identifier);
  }

  test('answers the same for an unknown identifier', async () => {
    expect(await requestReset('nobody')).toEqual(await requestReset('gp'));
  });

  test('mails at most three links an hour', async () => {
    const { identifier } = await insertAccount(region);

    for (let index = 0; index < 4; index++) await requestReset(identifier);

    expect(listPasswordLinks(region, identifier)).toHaveLength(3);
  });

  test('expires after an hour', async () => {
    const token = await requestResetToken((await insertAccount(region)).identifier);

    region.clock.advanceBy(HOUR_MS);

    await expect(setPassword(token)).rejects.toMatchObject(LINK_EXPIRED);
  });

  test('ends everything that the old password gave', async () => {
    const { identifier } = await insertAccount(region);
    const client = createSignInClient(region, identifier);
    const { refreshToken } = await client.signIn();
    const { challengeId } = await client.submitPassword();

    await setPassword(await requestResetToken(identifier));

    await expect(client.refreshTokens(refreshToken)).rejects.toMatchObject({ status: 401 });
    await expect(client.submitCode(challengeId, client.readMailedCode())).rejects.toMatchObject({
      status: 401,
    });
    await expect(client.submitPassword()).rejects.toMatchObject({ status: 401 });
  });

  test('lifts the sign-in lock', async () => {
    const { identifier } = await insertAccount(region);
    await submitWrongPasswords(createSignInClient(region, identifier), 5);

    await setPassword(await requestResetToken(identifier));

    await expect(signIn(region, identifier, NEW_PASSWORD)).resolves.toHaveProperty('grant');
  });
});

describe('a password change', () => {
  async function signInNewUser() {
    const { identifier } = await insertAccount(region);
    return { ...(await signIn(region, identifier)), identifier };
  }

  function changePassword(user: UserClient, overrides = {}) {
    const input = { password: SAMPLE_PASSWORD, newPassword: NEW_PASSWORD, ...overrides };
    return user.callRoute(accountRoutes.changePassword, input);
  }

  test('replaces the password and is audited', async () => {
    const user = await signInNewUser();

    await changePassword(user);

    await expect(signIn(region, user.identifier, NEW_PASSWORD)).resolves.toHaveProperty('grant');
    expect(await listAuditActions(region, user.userId)).toContain('password.changed');
  });

  test('refuses a password made of the name of the user', async () => {
    const change = changePassword(await signInNewUser(), { newPassword: 'Alice Bonnet 1980' });

    await expect(change).rejects.toMatchObject({ code: 'commonPassword' });
  });

  test.each([
    { keepPhoneSessions: false, expectedNames: ['Test client'] },
    { keepPhoneSessions: true, expectedNames: ['Test client', 'Test phone'] },
  ])(
    'with keepPhoneSessions $keepPhoneSessions leaves $expectedNames signed in',
    async ({ keepPhoneSessions, expectedNames }) => {
      const user = await signInNewUser();
      await createSignInClient(region, user.identifier, 'phone').signIn();
      await createSignInClient(region, user.identifier, 'browser').signIn();

      await changePassword(user, { keepPhoneSessions });

      const { devices } = await user.callRoute(accountRoutes.listSignedInDevices, {});
      expect(devices.map(({ name }) => name).sort()).toEqual(expectedNames);
    },
  );

  test('is locked by five wrong current passwords, while the session continues', async () => {
    const user = await signInNewUser();

    await Promise.allSettled(
      Array.from({ length: 5 }, () => changePassword(user, { password: 'wrong password' })),
    );

    await expect(changePassword(user)).rejects.toMatchObject({ status: 429 });
    await expect(user.callRoute(feedRoutes.readFeed, {})).resolves.toHaveProperty('page');
  });

  test('is not blocked by the sign-in lock', async () => {
    const user = await signInNewUser();

    await submitWrongPasswords(createSignInClient(region, user.identifier), 5);

    await expect(changePassword(user)).resolves.toEqual({});
  });
});
