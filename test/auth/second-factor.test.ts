import { MINUTE_MS, SECOND_MS } from '@tele/contract/common';
import { Secret } from 'otpauth';
import { getSampleEmail } from '../../dev/sample/directory';
import { findSignInCode } from '../../dev/stand-ins/inbox';
import type { NewUser } from '../../server/src/directory/users';
import { encryptCredential } from '../../server/src/platform/crypto';
import { generateTotpCode, insertAccount } from '../support/accounts';
import { startRegion, type TestRegion } from '../support/region';
import { createSignInClient, createWrongCode } from './sign-in-client';

const PHONE = '+33639989999';

let region: TestRegion;
beforeAll(async () => (region = await startRegion()));
afterAll(() => region.stop());
afterEach(() => jest.restoreAllMocks());

async function createUser(overrides: Partial<NewUser> = {}) {
  const { identifier } = await insertAccount(region, overrides);
  return { ...createSignInClient(region, identifier), identifier };
}

function countMails(identifier: string) {
  return region.inbox.messages.filter(({ to }) => to === getSampleEmail(identifier)).length;
}

describe('a delivered code', () => {
  test('is mailed by default, and the password alone gives no token', async () => {
    const user = await createUser();

    expect(await user.submitPassword()).toEqual({
      challengeId: expect.any(String),
      method: 'mail',
    });
  });

  test('goes by SMS when the mail server fails', async () => {
    const user = await createUser({ phone: PHONE });
    jest.spyOn(region.services.mailer, 'sendMail').mockRejectedValue(new Error('Unavailable'));
    const { challengeId, method } = await user.submitPassword();

    const code = findSignInCode(region.inbox.messages, PHONE);
    const { profile } = await user.submitCode(challengeId, code);

    expect([method, profile.identifier]).toEqual(['sms', user.identifier]);
  });

  test('is still accepted after a wrong one', async () => {
    const user = await createUser();
    const { challengeId } = await user.submitPassword();
    const code = user.readMailedCode();

    await expect(user.submitCode(challengeId, createWrongCode(code))).rejects.toMatchObject({
      code: 'invalidCode',
    });

    await expect(user.submitCode(challengeId, code)).resolves.toHaveProperty('accessToken');
  });

  test('gives one session when it is submitted twice at once', async () => {
    const user = await createUser();
    const { challengeId } = await user.submitPassword();
    const submitCode = () => user.submitCode(challengeId, user.readMailedCode());

    const results = await Promise.allSettled([submitCode(), submitCode()]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('expires after 10 minutes', async () => {
    const user = await createUser();
    const { challengeId } = await user.submitPassword();

    region.clock.advanceBy(10 * MINUTE_MS);

    await expect(user.submitCode(challengeId, user.readMailedCode())).rejects.toMatchObject({
      code: 'challengeExpired',
    });
  });

  test('is invalidated by a newer one', async () => {
    const user = await createUser();
    const { challengeId } = await user.submitPassword();
    const oldCode = user.readMailedCode();

    await user.submitPassword();

    await expect(user.submitCode(challengeId, oldCode)).rejects.toMatchObject({
      code: 'challengeExpired',
    });
  });
});

describe('the limit on unused codes', () => {
  test('is five, also for parallel requests', async () => {
    const user = await createUser();
    for (let index = 0; index < 4; index++) await user.submitPassword();

    await Promise.allSettled(Array.from({ length: 4 }, () => user.submitPassword()));

    expect(countMails(user.identifier)).toBe(5);
  });

  test('ends when the last code expires', async () => {
    const user = await createUser();
    for (let index = 0; index < 5; index++) await user.submitPassword();
    await expect(user.submitPassword()).rejects.toMatchObject({
      status: 429,
      code: 'tooManyCodes',
    });

    region.clock.advanceBy(10 * MINUTE_MS);

    await expect(user.signIn()).resolves.toHaveProperty('accessToken');
  });

  test('does not count codes that could not be sent', async () => {
    const user = await createUser();
    const outage = jest
      .spyOn(region.services.mailer, 'sendMail')
      .mockRejectedValue(new Error('Unavailable'));
    for (let index = 0; index < 5; index++) {
      await expect(user.submitPassword()).rejects.toMatchObject({ code: 'codeNotDelivered' });
    }

    outage.mockRestore();

    await expect(user.signIn()).resolves.toHaveProperty('accessToken');
  });
});

describe('an authenticator code', () => {
  const secret = new Secret().base32;

  async function createEnrolledUser() {
    const encryptedTotpSecret = await encryptCredential(region.services.serverSecret, secret);
    const user = await createUser({ encryptedTotpSecret });
    const signInWithCode = async (code: string) =>
      user.submitCode((await user.submitPassword()).challengeId, code);
    return { ...user, signInWithCode };
  }

  test('signs in with no mail sent', async () => {
    const user = await createEnrolledUser();

    await user.signInWithCode(generateTotpCode(region, secret));

    expect(countMails(user.identifier)).toBe(0);
  });

  test('is accepted only once', async () => {
    const user = await createEnrolledUser();
    const code = generateTotpCode(region, secret);
    await user.signInWithCode(code);

    await expect(user.signInWithCode(code)).rejects.toMatchObject({ code: 'invalidCode' });
  });

  test('is refused two time steps later', async () => {
    const user = await createEnrolledUser();
    const code = generateTotpCode(region, secret);

    region.clock.advanceBy(60 * SECOND_MS);

    await expect(user.signInWithCode(code)).rejects.toMatchObject({ code: 'invalidCode' });
  });
});
