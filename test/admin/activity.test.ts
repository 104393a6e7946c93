import { randomUUID } from 'node:crypto';
import { adminRoutes } from '@tele/contract/admin';
import { DAY_MS, SECOND_MS } from '@tele/contract/common';
import { requestRoutes } from '@tele/contract/requests';
import Papa from 'papaparse';
import { startRegion, type TestRegion } from '../support/region';
import { sendReply, sendRequest } from '../support/requests';
import { signIn, type UserClient } from '../support/user-client';

let region: TestRegion;
let admin: UserClient;
let requester: UserClient;
let expert: UserClient;
// The server's clock moves only when a test moves it, and each test has a day of its own.
let dayStartMs = Date.parse('2026-01-01T00:00:00Z');
let secondOfDay = 0;

beforeAll(async () => {
  region = await startRegion({
    clock: { now: () => new Date(dayStartMs + secondOfDay * SECOND_MS) },
  });
  admin = await signIn(region, 'admin');
  requester = await signIn(region, 'gp');
  expert = await signIn(region, 'internist');
});
beforeEach(() => {
  dayStartMs += DAY_MS;
  secondOfDay = 0;
});
afterAll(() => region.stop());

function getDate(dayOffset = 0) {
  return new Date(dayStartMs + dayOffset * DAY_MS).toISOString().slice(0, 10);
}

function getActivity(period = {}) {
  return admin.callRoute(adminRoutes.getActivity, { from: getDate(), to: getDate(), ...period });
}

async function exportCsv(language = 'en') {
  const input = { from: getDate(), to: getDate(), language };
  return (await admin.callRoute(adminRoutes.exportActivity, input)).csv;
}

function openRequest(user: UserClient, requestId: string) {
  return user.sendCommand(requestRoutes.openRequest, { requestId, version: 1 });
}

test('requests are counted by type and by group', async () => {
  for (const type of ['derm', 'derm', 'generic']) await sendRequest(region, requester, { type });

  expect(await getActivity()).toMatchObject({
    total: { requestCount: 3, timeToOpen: null, timeToAnswer: null },
    byType: [
      { type: 'derm', requestCount: 2 },
      { type: 'generic', requestCount: 1 },
    ],
    byGroup: [
      { groupName: 'Dermatology, Valmont', requestCount: 2 },
      { groupName: 'Internal medicine, Valmont', requestCount: 1 },
    ],
  });
});

test('the median and the 90th percentile leave out unopened requests', async () => {
  const requests = await Promise.all(
    Array.from({ length: 5 }, () => sendRequest(region, requester)),
  );

  for (const [index, delaySeconds] of [10, 20, 40, 140].entries()) {
    secondOfDay = delaySeconds;
    await openRequest(expert, requests[index].id);
  }

  expect((await getActivity()).total).toMatchObject({
    openedCount: 4,
    timeToOpen: { medianSeconds: 30, p90Seconds: 110 },
  });
});

test('an opening by the requester does not count', async () => {
  const request = await sendRequest(region, requester);

  await openRequest(requester, request.id);

  expect((await getActivity()).total.openedCount).toBe(0);
});

test('the time to answer ends at the first opinion', async () => {
  const request = await sendRequest(region, requester);

  for (const kind of ['question', 'opinion', 'opinion'] as const) {
    secondOfDay += 100;
    await sendReply(expert, request.id, kind);
  }

  expect((await getActivity()).total.timeToAnswer).toEqual({ medianSeconds: 200, p90Seconds: 200 });
});

test('a redirected request counts for its new group', async () => {
  const { id: requestId } = await sendRequest(region, requester);

  await expert.sendCommand(requestRoutes.redirectRequest, {
    requestId,
    targetGroupId: region.groupIds.derm,
  });

  expect((await getActivity()).byGroup).toMatchObject([{ groupId: region.groupIds.derm }]);
});

test('days are those of the requested time zone', async () => {
  secondOfDay = 23.5 * 3600;
  await sendRequest(region, requester);

  const { byInterval } = await getActivity({ to: getDate(1), timeZone: 'Europe/Paris' });

  expect(byInterval).toEqual([
    { startDate: getDate(), requestCount: 0 },
    { startDate: getDate(1), requestCount: 1 },
  ]);
});

test('a year is divided into months', async () => {
  const { byInterval } = await getActivity({ from: '2024-01-01', to: '2024-12-31' });

  expect(byInterval).toHaveLength(12);
});

test.each([
  [{ from: '2020-01-01' }, { to: 'invalidPeriod' }],
  [{ to: '2020-01-01' }, { to: 'invalidPeriod' }],
  [{ timeZone: 'Europe/Valmont' }, { timeZone: 'unknownTimeZone' }],
])('the period %j is refused', async (period, details) => {
  await expect(getActivity(period)).rejects.toMatchObject({ status: 400, details });
});

test('the CSV holds the figures of the page', async () => {
  const request = await sendRequest(region, requester);
  secondOfDay = 90;
  await openRequest(expert, request.id);

  const { data: rows } = Papa.parse(await exportCsv());

  expect(rows).toContainEqual([
    'Group',
    'Internal medicine, Valmont',
    '1',
    '1',
    '0',
    '90',
    '90',
    '',
    '',
  ]);
});

test('a group name cannot become a formula in the CSV', async () => {
  const groupId = randomUUID();
  await admin.callRoute(adminRoutes.saveGroup, { groupId, name: '=1+1', specialty: 'generic' });
  await sendRequest(region, requester, { targetGroupId: groupId });

  expect(await exportCsv()).toContain(`"'=1+1"`);
});

test('the French CSV has a byte order mark and semicolons', async () => {
  expect(await exportCsv('fr')).toMatch(/^\uFEFF"Répartition";"Nom";/);
});
