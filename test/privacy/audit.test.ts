import { randomUUID } from 'node:crypto';
import { adminRoutes } from '@tele/contract/admin';
import { privacyRoutes, type AuditEvent } from '@tele/contract/privacy';
import { requestRoutes } from '@tele/contract/requests';
import { sql } from 'kysely';
import { recordAuditEvents } from '../../server/src/platform/audit';
import { insertAccount } from '../support/accounts';
import { buildUserInput, sendStaffList } from '../support/admin';
import { startRegion, type TestRegion } from '../support/region';
import { buildPatient, readRequest, sendRequest } from '../support/requests';
import { signIn, type UserClient } from '../support/user-client';

let region: TestRegion;
let auditor: UserClient;
let requester: UserClient;
let expert: UserClient;
let nurse: UserClient;

beforeAll(async () => {
  region = await startRegion();
  auditor = await signIn(region, 'auditor');
  requester = await signIn(region, 'gp');
  expert = await signIn(region, 'internist');
  nurse = await signIn(region, 'nurse');
});
afterAll(() => region.stop());

function sendRequestForNewPatient() {
  return sendRequest(region, requester, { patient: buildPatient({ lastName: randomUUID() }) });
}

async function listPatientEvents(query: object) {
  return (await auditor.callRoute(privacyRoutes.listPatientAuditEvents, query)).items;
}

async function listUserEvents(query: object) {
  return (await auditor.callRoute(privacyRoutes.listUserAuditEvents, query)).items;
}

function summarizeEvent({ action, user }: AuditEvent) {
  return `${action} by ${user?.displayName}`;
}

test.each([
  "update audit_events set action = 'changed'",
  'delete from audit_events',
  'truncate audit_events',
])('the database refuses "%s"', async (statement) => {
  await expect(sql.raw(statement).execute(region.db)).rejects.toThrow('append-only');
});

describe('the log of a patient', () => {
  test('names who opened the file, newest first', async () => {
    const { id: requestId, patient } = await sendRequestForNewPatient();
    await expert.sendCommand(requestRoutes.openRequest, { requestId, version: 1 });

    expect((await listPatientEvents(patient)).map(summarizeEvent)).toEqual([
      'request.opened by Dr Antoine Diallo',
      'request.created by Dr Paul Garnier',
    ]);
  });

  test('joins the records of one person, and leaves out a twin and a namesake', async () => {
    const sendForPatient = (user: UserClient, identity: object) =>
      sendRequest(region, user, { patient: buildPatient(identity) });
    const first = await sendForPatient(requester, { localId: 'A1' });
    const second = await sendForPatient(nurse, {
      lastName: 'LE BOEUF',
      firstName: 'Helene Marie',
      localId: 'B2',
    });
    await sendForPatient(nurse, { firstName: 'Louise' });
    await sendForPatient(nurse, { birthDate: '1950-01-02' });

    const events = await listPatientEvents(buildPatient());

    expect(events.map(({ requestId }) => requestId)).toEqual([second.id, first.id]);
  });

  test('shows a refused attempt', async () => {
    const { id, patient } = await sendRequestForNewPatient();
    await expect(readRequest(nurse, id)).rejects.toThrow();

    expect((await listPatientEvents(patient)).map(summarizeEvent)).toContain(
      'access.refused by Inès Moreau',
    );
  });

  test('holds no clinical text', async () => {
    const { id: requestId, patient } = await sendRequestForNewPatient();
    await expert.sendCommand(requestRoutes.redirectRequest, {
      requestId,
      targetGroupId: region.groupIds.oncoderm,
      reason: 'Melanoma',
    });

    expect(JSON.stringify(await listPatientEvents(patient))).not.toContain('Melanoma');
  });

  test('records that an auditor read it', async () => {
    const { patient } = await sendRequestForNewPatient();
    await listPatientEvents(patient);

    const [event] = await listPatientEvents(patient);

    expect(summarizeEvent(event)).toBe('patientLog.searched by Marc Olivier');
  });

  test('is audited when the search finds nobody', async () => {
    await listPatientEvents({ lastName: 'Nobody', birthDate: '1960-02-03' });

    const [event] = await listUserEvents({ userId: auditor.userId });

    expect(event.details).toEqual({ searchedIdentity: 'NOBODY, 1960-02-03' });
  });
});

describe('the log of a user', () => {
  async function insertEvents(userId: string, at: string, count: number) {
    const entries = Array.from({ length: count }, () => ({ action: 'duty.started' }));
    await recordAuditEvents({ db: region.db, now: new Date(at), user: { id: userId } }, entries);
  }

  test('is paged without skipping or repeating simultaneous events', async () => {
    const { userId } = await insertAccount(region);
    await insertEvents(userId, '2026-03-01T10:00:00Z', 70);

    const firstPage = await listUserEvents({ userId });
    const secondPage = await listUserEvents({ userId, afterId: firstPage.at(-1).id });

    const ids = [...firstPage, ...secondPage].map(({ id }) => id);
    expect(ids).toHaveLength(70);
    expect(new Set(ids).size).toBe(70);
  });

  test('can start at an earlier date', async () => {
    const { userId } = await insertAccount(region);
    await insertEvents(userId, '2026-03-01T10:00:00Z', 1);
    await insertEvents(userId, '2026-03-03T10:00:00Z', 1);

    expect(await listUserEvents({ userId, until: '2026-03-02T00:00:00Z' })).toMatchObject([
      { at: '2026-03-01T10:00:00.000Z' },
    ]);
  });

  test('records that an auditor read it', async () => {
    await listUserEvents({ userId: nurse.userId });

    const [event] = await listUserEvents({ userId: auditor.userId });

    expect(event).toMatchObject({ action: 'userLog.searched', targetUserName: 'Inès Moreau' });
  });

  test('shows each action of an administrator', async () => {
    const admin = await signIn(region, 'admin');
    const user = buildUserInput(region);
    const establishment = { establishmentId: randomUUID(), name: 'Le Parc', kind: 'hospital' };
    const group = { groupId: randomUUID(), name: 'Cardiology', specialty: 'generic' };
    const membership = { groupId: group.groupId, userId: user.userId };
    const calls = [
      ['saveEstablishment', establishment, 'establishment.saved'],
      ['linkArchive', { ...establishment, ...region.standIns.archive.link }, 'archiveLink.saved'],
      ['testArchiveLink', establishment, 'archiveLink.tested'],
      ['unlinkArchive', establishment, 'archiveLink.removed'],
      ['deleteEstablishment', establishment, 'establishment.deleted'],
      ['saveUser', user, 'user.created', 'user.invited'],
      ['saveUser', { ...user, profession: 'nurse' }, 'user.updated'],
      ['resendInvitation', user, 'user.invited'],
      ['unlockUser', user, 'user.unlocked'],
      ['resetAuthenticator', user, 'authenticator.reset'],
      ['disableUser', user, 'user.disabled'],
      ['enableUser', user, 'user.enabled'],
      ['saveGroup', group, 'group.saved'],
      ['addGroupMember', membership, 'group.memberAdded'],
      ['removeGroupMember', membership, 'group.memberRemoved'],
      ['deleteGroup', group, 'group.deleted'],
    ] as const;

    for (const [routeName, input] of calls) await admin.callRoute(adminRoutes[routeName], input);
    await sendStaffList(
      admin,
      'importStaff',
      'Name;Email;Profession;Establishment\nZoé;zoe@region.example;Nurse;CHU de Valmont',
    );

    const events = await listUserEvents({ userId: admin.userId });
    expect(events.map(({ action }) => action).reverse()).toEqual([
      'session.created',
      ...calls.flatMap(([, , ...actions]) => actions),
      'user.created',
      'staffList.imported',
    ]);
  });
});
