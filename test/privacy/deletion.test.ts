import { adminRoutes } from '@tele/contract/admin';
import { feedRoutes } from '@tele/contract/feed';
import { notificationRoutes } from '@tele/contract/notifications';
import { privacyRoutes } from '@tele/contract/privacy';
import { getSampleEmail } from '../../dev/sample/directory';
import { insertAccount } from '../support/accounts';
import { startRegion, type TestRegion } from '../support/region';
import { readRequest, sendRequest } from '../support/requests';
import { signIn, type UserClient } from '../support/user-client';
import { waitUntil } from '../support/wait-until';

let region: TestRegion;
let admin: UserClient;
let user: UserClient;

beforeAll(async () => {
  region = await startRegion();
  admin = await signIn(region, 'admin');
});
beforeEach(async () => {
  user = await signIn(region, (await insertAccount(region)).identifier);
});
afterAll(() => region.stop());

async function listTicketsOf({ userId }: UserClient, status = 'open') {
  const { items } = await admin.callRoute(privacyRoutes.listTickets, { status });
  return items.filter((ticket) => ticket.user.id === userId);
}

async function openTicket(author: UserClient) {
  await author.callRoute(privacyRoutes.requestDataDeletion, {});
  return (await listTicketsOf(author))[0];
}

async function openAndResolveTicket(author: UserClient, outcome: string) {
  const { id: ticketId } = await openTicket(author);
  await admin.callRoute(privacyRoutes.resolveTicket, { ticketId, outcome });
  return ticketId;
}

function waitForMail(recipient: string, subjectPart: string) {
  return waitUntil(() =>
    region.inbox.messages.find(
      ({ to, subject }) => to === recipient && subject.includes(subjectPart),
    ),
  );
}

async function dumpDatabase() {
  const tables = await region.db.introspection.getTables();
  return JSON.stringify(
    await Promise.all(tables.map(({ name }) => region.db.selectFrom(name).selectAll().execute())),
  );
}

test('a request mails support the number of its ticket', async () => {
  const ticket = await openTicket(user);

  expect(await waitForMail('support@region.example', `Ticket ${ticket.number}:`)).toBeDefined();
});

test('a repeated request opens no second ticket', async () => {
  await openTicket(user);
  await openTicket(user);

  expect(await listTicketsOf(user)).toHaveLength(1);
});

test('a ticket counts the requests that its user still has open', async () => {
  await sendRequest(region, user);

  expect(await openTicket(user)).toMatchObject({ openRequestCount: 1 });
});

test('erasure leaves no identifier, address, phone or push token in any table', async () => {
  await insertAccount(region, { identifier: 'zzcanary', phone: '+33639989999' });
  const canaryUser = await signIn(region, 'zzcanary');
  await canaryUser.callRoute(notificationRoutes.registerPushToken, {
    service: 'fcm',
    token: 'zzcanary-token',
    language: 'en',
  });

  await openAndResolveTicket(canaryUser, 'erased');

  const mailJobs = region.db
    .selectFrom('jobs')
    .select('id')
    .where('type', '=', 'platform.sendMail');
  await waitUntil(async () => (await mailJobs.execute()).length === 0);
  expect(await dumpDatabase()).not.toMatch(/zzcanary|33639989999/);
});

test('erasure ends the session', async () => {
  await openAndResolveTicket(user, 'erased');

  await expect(user.callRoute(feedRoutes.readFeed, {})).rejects.toMatchObject({ status: 401 });
});

test('erasure keeps the medical record, with the name of its author', async () => {
  const { id, question } = await sendRequest(region, user);

  await openAndResolveTicket(user, 'erased');

  expect(await readRequest(await signIn(region, 'internist'), id)).toMatchObject({
    question,
    requester: { displayName: user.grant.profile.displayName },
  });
});

test('the user is told by mail what was kept', async () => {
  await openAndResolveTicket(user, 'erased');

  const mail = await waitForMail(getSampleEmail(user.grant.profile.identifier), 'deleted');
  expect(mail.text).toContain('as the law requires');
});

test('an erased account cannot be enabled', async () => {
  await openAndResolveTicket(user, 'erased');

  await expect(
    admin.callRoute(adminRoutes.enableUser, { userId: user.userId }),
  ).rejects.toMatchObject({ status: 404 });
});

test('a dismissal leaves the account active', async () => {
  await openAndResolveTicket(user, 'dismissed');

  expect(await listTicketsOf(user, 'resolved')).toMatchObject([{ outcome: 'dismissed' }]);
  expect(await admin.callRoute(adminRoutes.getUser, { userId: user.userId })).toMatchObject({
    status: 'active',
  });
});

test('a dismissed ticket cannot lead to erasure', async () => {
  const ticketId = await openAndResolveTicket(user, 'dismissed');

  await expect(
    admin.callRoute(privacyRoutes.resolveTicket, { ticketId, outcome: 'erased' }),
  ).rejects.toMatchObject({ code: 'ticketResolved' });
});

test('the last administrator cannot be erased', async () => {
  await expect(openAndResolveTicket(admin, 'erased')).rejects.toMatchObject({
    code: 'lastAdministrator',
  });
});
