import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@tele/contract/accounts';
import { adminRoutes } from '@tele/contract/admin';
import { MAX_SIGN_IN_FAILURES } from '@tele/contract/auth';
import { feedRoutes } from '@tele/contract/feed';
import { createApiClient } from '../../app/src/sync/api-client';
import { getSampleEmail } from '../../dev/sample/directory';
import { insertAccount, listPasswordLinks, waitForLinkToken } from '../support/accounts';
import { buildUserInput } from '../support/admin';
import { startRegion, type TestRegion } from '../support/region';
import { signIn, type UserClient } from '../support/user-client';
import { waitUntil } from '../support/wait-until';

let region: TestRegion;
let admin: UserClient;

beforeAll(async () => {
  region = await startRegion();
  admin = await signIn(region, 'admin');
});
afterAll(() => region.stop());

function getUser(userId: string) {
  return admin.callRoute(adminRoutes.getUser, { userId });
}

async function changeUser(userId: string, changes: object) {
  await admin.callRoute(adminRoutes.saveUser, { ...(await getUser(userId)), ...changes, userId });
}

describe('invitations', () => {
  test('an invited user sets a password and signs in', async () => {
    const input = buildUserInput(region);
    const newPassword = 'a long and unusual phrase';

    await admin.callRoute(adminRoutes.saveUser, input);
    const token = await waitForLinkToken(region, input.identifier);
    await createApiClient(region.url).callRoute(accountRoutes.setPassword, { token, newPassword });

    expect((await signIn(region, input.identifier, newPassword)).userId).toBe(input.userId);
  });

  test('the identifier defaults to the address', async () => {
    const input = buildUserInput(region, { identifier: undefined });

    await admin.callRoute(adminRoutes.saveUser, input);

    expect(await getUser(input.userId)).toMatchObject({
      identifier: input.email,
      status: 'invited',
    });
  });

  test('an identifier in use is refused', async () => {
    await expect(
      admin.callRoute(adminRoutes.saveUser, buildUserInput(region, { identifier: 'Nurse' })),
    ).rejects.toMatchObject({ details: { identifier: 'identifierTaken' } });
  });

  test('an invitation can be sent again', async () => {
    const input = buildUserInput(region);
    await admin.callRoute(adminRoutes.saveUser, input);
    await waitForLinkToken(region, input.identifier);

    await admin.callRoute(adminRoutes.resendInvitation, input);

    expect(await waitUntil(() => listPasswordLinks(region, input.identifier)[1])).toBeDefined();
  });

  test('a corrected address receives a new invitation', async () => {
    const input = buildUserInput(region);
    await admin.callRoute(adminRoutes.saveUser, input);

    await changeUser(input.userId, { email: getSampleEmail('corrected') });

    expect(await waitForLinkToken(region, 'corrected')).toBeTruthy();
  });
});

describe('accounts', () => {
  test('the previous address is told of a change', async () => {
    const { userId, identifier } = await insertAccount(region);

    await changeUser(userId, { email: getSampleEmail('elsewhere') });

    const mail = await waitUntil(() =>
      region.inbox.messages.find(({ to }) => to === getSampleEmail(identifier)),
    );
    expect(mail.subject).toContain('has changed');
  });

  test('an active clinician cannot become an administrator', async () => {
    await expect(changeUser(region.userIds.gp, { role: 'admin' })).rejects.toMatchObject({
      details: { role: 'invitationAccepted' },
    });
  });

  test('an invited group member cannot become an administrator', async () => {
    const { userId } = await insertAccount(region, { passwordHash: null });
    await admin.callRoute(adminRoutes.addGroupMember, { groupId: region.groupIds.derm, userId });

    await expect(changeUser(userId, { role: 'admin' })).rejects.toMatchObject({
      details: { role: 'isGroupMember' },
    });
  });

  test('a locked user signs in after being unlocked', async () => {
    const { userId, identifier } = await insertAccount(region);
    for (let count = 0; count < MAX_SIGN_IN_FAILURES; count++) {
      await expect(signIn(region, identifier, 'wrong')).rejects.toThrow();
    }
    expect(await getUser(userId)).toMatchObject({ isLocked: true });

    await admin.callRoute(adminRoutes.unlockUser, { userId });

    expect((await signIn(region, identifier)).userId).toBe(userId);
  });

  test('disabling ends the session at once', async () => {
    const { userId, identifier } = await insertAccount(region);
    const user = await signIn(region, identifier);

    await admin.callRoute(adminRoutes.disableUser, { userId });

    await expect(user.callRoute(feedRoutes.readFeed, {})).rejects.toMatchObject({ status: 401 });
  });

  test('an enabled user signs in again', async () => {
    const { userId, identifier } = await insertAccount(region, { disabledAt: new Date() });

    await admin.callRoute(adminRoutes.enableUser, { userId });

    expect((await signIn(region, identifier)).userId).toBe(userId);
  });

  test('after an authenticator reset, the code comes by mail', async () => {
    const { userId, identifier } = await insertAccount(region, { encryptedTotpSecret: 'lost' });

    await admin.callRoute(adminRoutes.resetAuthenticator, { userId });

    expect((await signIn(region, identifier)).userId).toBe(userId);
  });
});

describe('search', () => {
  async function searchIdentifiers(filter: object) {
    const { items } = await admin.callRoute(adminRoutes.searchUsers, filter);
    return items.map(({ identifier }) => identifier);
  }

  test.each(['MOREAU ines', 'nurse@region.example'])('"%s" finds Inès Moreau', async (search) => {
    expect(await searchIdentifiers({ search })).toEqual(['nurse']);
  });

  test('a group filter lists its members by name', async () => {
    expect(await searchIdentifiers({ groupId: region.groupIds.stroke })).toEqual([
      'neurologist',
      'neurologist2',
    ]);
  });

  test('pages neither skip nor repeat namesakes', async () => {
    const search = randomUUID();
    await Promise.all(
      Array.from({ length: 60 }, () => insertAccount(region, { displayName: search })),
    );

    const firstPage = await admin.callRoute(adminRoutes.searchUsers, { search });
    const secondPage = await admin.callRoute(adminRoutes.searchUsers, {
      search,
      afterId: firstPage.items.at(-1).id,
    });

    const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(ids).toHaveLength(60);
    expect(new Set(ids).size).toBe(60);
  });
});

describe('the last administrator', () => {
  test('cannot be disabled while the other is only invited', async () => {
    await admin.callRoute(adminRoutes.saveUser, buildUserInput(region, { role: 'admin' }));

    await expect(
      admin.callRoute(adminRoutes.disableUser, { userId: admin.userId }),
    ).rejects.toMatchObject({ code: 'lastAdministrator' });
  });

  // Last in the file, because it can disable `admin`.
  test('remains when two disable each other at once', async () => {
    const { identifier } = await insertAccount(region, { roles: ['admin'] });
    const colleague = await signIn(region, identifier);

    const results = await Promise.allSettled([
      admin.callRoute(adminRoutes.disableUser, { userId: colleague.userId }),
      colleague.callRoute(adminRoutes.disableUser, { userId: admin.userId }),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});
