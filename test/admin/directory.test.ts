import { randomUUID } from 'node:crypto';
import { adminRoutes } from '@tele/contract/admin';
import { feedRoutes } from '@tele/contract/feed';
import { insertAccount } from '../support/accounts';
import { startRegion, type TestRegion } from '../support/region';
import { readRequest, sendRequest } from '../support/requests';
import { signIn, type UserClient } from '../support/user-client';

let region: TestRegion;
let admin: UserClient;
let nurse: UserClient;

beforeAll(async () => {
  region = await startRegion();
  admin = await signIn(region, 'admin');
  nurse = await signIn(region, 'nurse');
});
afterAll(() => region.stop());

async function createEstablishment(name: string = randomUUID()) {
  const establishmentId = randomUUID();
  await admin.callRoute(adminRoutes.saveEstablishment, { establishmentId, name, kind: 'hospital' });
  return establishmentId;
}

async function findEstablishment(establishmentId: string) {
  const { establishments } = await admin.callRoute(adminRoutes.listEstablishments, {});
  return establishments.find(({ id }) => id === establishmentId);
}

function saveGroup(fields: object) {
  const groupId = randomUUID();
  return admin.callRoute(adminRoutes.saveGroup, {
    groupId,
    name: groupId,
    specialty: 'generic',
    ...fields,
  });
}

describe('establishments', () => {
  test('the list is alphabetical, without regard to case or accents', async () => {
    const expectedNames = ['Centre Nord', 'CH Sud', 'Étoile', 'Fontaine'];
    for (const name of expectedNames) await createEstablishment(name);

    const { establishments } = await admin.callRoute(adminRoutes.listEstablishments, {});

    const names = establishments.map(({ name }) => name);
    expect(names.filter((name) => expectedNames.includes(name))).toEqual(expectedNames);
  });

  test('a new name reaches the profiles of the staff', async () => {
    const { page: snapshot } = await nurse.callRoute(feedRoutes.readFeed, {});
    const establishmentId = region.establishmentIds.nursingHome;

    await admin.callRoute(adminRoutes.saveEstablishment, {
      establishmentId,
      name: 'Les Chênes',
      kind: 'medicoSocial',
    });

    const { page } = await nurse.callRoute(feedRoutes.readFeed, snapshot.cursor);
    expect(JSON.stringify(page)).toContain('Les Chênes');
  });

  test('a name that differs only by case and accents is refused', async () => {
    await expect(createEstablishment('HOPITAL DE BREMONT')).rejects.toMatchObject({
      details: { name: 'nameTaken' },
    });
  });

  test('an unused one can be deleted', async () => {
    const establishmentId = await createEstablishment();

    await admin.callRoute(adminRoutes.deleteEstablishment, { establishmentId });

    expect(await findEstablishment(establishmentId)).toBeUndefined();
  });

  test('one with accounts cannot be deleted', async () => {
    const establishmentId = region.establishmentIds.practice;

    await expect(
      admin.callRoute(adminRoutes.deleteEstablishment, { establishmentId }),
    ).rejects.toMatchObject({ code: 'recordInUse' });
  });
});

describe('archive links', () => {
  async function createLinkedEstablishment(link: object) {
    const establishmentId = await createEstablishment();
    await admin.callRoute(adminRoutes.linkArchive, {
      ...region.standIns.archive.link,
      ...link,
      establishmentId,
    });
    return establishmentId;
  }

  async function testLink(link: object) {
    const establishmentId = await createLinkedEstablishment(link);
    return (await admin.callRoute(adminRoutes.testArchiveLink, { establishmentId })).result;
  }

  test('the connection test passes for a working archive', async () => {
    expect(await testLink({})).toBe('ok');
  });

  test('the connection test names refused credentials', async () => {
    const credentials = { scheme: 'bearer', token: 'wrong' };

    expect(await testLink({ credentials })).toBe('archiveUnauthorized');
  });

  test('the secret is neither returned nor audited', async () => {
    const establishmentId = await createLinkedEstablishment({
      credentials: { scheme: 'bearer', token: 'archive-secret' },
    });

    const auditEvents = await region.db.selectFrom('auditEvents').selectAll().execute();
    expect(JSON.stringify([await findEstablishment(establishmentId), auditEvents])).not.toContain(
      'archive-secret',
    );
  });

  test('a link can be removed', async () => {
    const establishmentId = await createLinkedEstablishment({});

    await admin.callRoute(adminRoutes.unlinkArchive, { establishmentId });

    expect(await findEstablishment(establishmentId)).toMatchObject({ archiveUrl: null });
  });
});

describe('groups', () => {
  test('a new group reaches clinicians, with its backup and its phone in E.164', async () => {
    const backupGroupId = region.groupIds.stroke;

    await saveGroup({ name: 'Cardiology', phone: '01 99 00 10 09', backupGroupId });

    const { documents } = await nurse.callRoute(feedRoutes.readFeed, {});
    expect(documents.expertGroups).toContainEqual(
      expect.objectContaining({ name: 'Cardiology', phone: '+33199001009', backupGroupId }),
    );
  });

  const groupId = randomUUID();
  test.each([
    [{ phone: 'strokePhoneRequired' }, { specialty: 'stroke' }],
    [{ phone: 'invalidPhone' }, { phone: '4512' }],
    [{ backupGroupId: 'unknownGroup' }, { backupGroupId: groupId }],
    [{ backupGroupId: 'sameGroup' }, { groupId, backupGroupId: groupId }],
  ])('a group is refused with %j', async (details, fields) => {
    await expect(saveGroup(fields)).rejects.toMatchObject({ status: 400, details });
  });

  async function addMemberWithRequest() {
    const request = await sendRequest(region, nurse);
    const { userId, identifier } = await insertAccount(region);
    const membership = { groupId: region.groupIds.generic, userId };
    await admin.callRoute(adminRoutes.addGroupMember, membership);
    return { request, membership, member: await signIn(region, identifier) };
  }

  test('an added member reads the requests of the group', async () => {
    const { request, member } = await addMemberWithRequest();

    expect(await readRequest(member, request.id)).toMatchObject({ id: request.id });
  });

  test('a removed member loses access at once', async () => {
    const { request, membership, member } = await addMemberWithRequest();

    await admin.callRoute(adminRoutes.removeGroupMember, membership);

    await expect(readRequest(member, request.id)).rejects.toMatchObject({ status: 404 });
  });

  test('an administrator cannot join a group', async () => {
    const membership = { groupId: region.groupIds.generic, userId: admin.userId };

    await expect(admin.callRoute(adminRoutes.addGroupMember, membership)).rejects.toMatchObject({
      details: { userId: 'notClinician' },
    });
  });
});
