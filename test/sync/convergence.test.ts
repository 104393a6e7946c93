import { feedRoutes } from '@tele/contract/feed';
import { requestRoutes } from '@tele/contract/requests';
import { sortBy } from 'es-toolkit/array';
import fc from 'fast-check';
import { getRequestStream, requestTable } from '../../app/src/features/requests/tables';
import { setUserGroups } from '../../server/src/directory/membership';
import { runTransaction } from '../../server/src/platform/transaction';
import { startHeadlessApp, type HeadlessApp } from '../support/headless-app';
import { startRegion, type TestRegion } from '../support/region';
import { buildReply, buildRequest } from '../support/requests';
import { signIn, type UserClient } from '../support/user-client';

const ACCOUNTS = ['gp', 'internist', 'dermatologist'];
const GROUPS = ['generic', 'derm'];

const accountIndex = fc.nat(ACCOUNTS.length - 1);
const commandStep = fc.record({
  kind: fc.constant('command'),
  accountIndex,
  requestIndex: fc.nat(1),
  command: fc.constantFrom(
    'create',
    'open',
    'take',
    'question',
    'opinion',
    'info',
    'redirect',
    'close',
    'cancel',
  ),
  group: fc.constantFrom(...GROUPS),
  isResponseLost: fc.boolean(),
});
const faultStep = fc.record({
  kind: fc.constantFrom('disconnect', 'reconnect', 'restart', 'changeGroups'),
  accountIndex,
  groups: fc.subarray(GROUPS),
});

let region: TestRegion;
let requester: UserClient;
const apps: HeadlessApp[] = [];

beforeAll(async () => {
  region = await startRegion();
  requester = await signIn(region, 'gp');
  for (const account of ACCOUNTS) apps.push(await startHeadlessApp(region, account));
});
afterAll(async () => {
  for (const app of apps) await app.stop();
  await region.stop();
});

function buildCommand({ command, group }, request) {
  const requestId = request.id;
  switch (command) {
    case 'create':
      return [
        requestRoutes.createRequest,
        { request: buildRequest(region, { targetGroupId: region.groupIds[group] }) },
      ];
    case 'open':
      return [requestRoutes.openRequest, { requestId, version: 1 }];
    case 'take':
      return [requestRoutes.takeRequest, { requestId }];
    case 'redirect':
      return [requestRoutes.redirectRequest, { requestId, targetGroupId: region.groupIds[group] }];
    case 'close':
      return [requestRoutes.closeRequest, { requestId, reason: 'Handled elsewhere' }];
    case 'cancel':
      return [requestRoutes.cancelRequest, { requestId }];
    default:
      return [requestRoutes.addReply, { requestId, reply: buildReply(command) }];
  }
}

async function runStep(step, requests) {
  const app = apps[step.accountIndex];
  if (step.kind === 'disconnect') app.setOffline(true);
  if (step.kind === 'reconnect') app.setOffline(false);
  if (step.kind === 'restart') await app.restart();
  if (step.kind === 'changeGroups') {
    const groupIds = step.groups.map((group) => region.groupIds[group]);
    await runTransaction(region.server.context, (work) =>
      setUserGroups(work, app.session.userId, groupIds),
    );
  }
  if (step.kind === 'command') {
    const request = requests[step.requestIndex];
    const [route, input] = buildCommand(step, request);
    if (step.isResponseLost) app.proxy.dropNextResponse(/^POST/);
    await app.session.outbox.enqueueCommand(route, input, { stream: getRequestStream(request.id) });
  }
}

async function waitUntilAllSynced() {
  for (const app of apps) app.setOffline(false);
  // Shortens the backoff that follows a lost response.
  const timer = setInterval(() => apps.forEach((app) => app.device.clock.advanceBy(5000)), 100);
  try {
    // The second pass receives the effects of the commands that the first pass drained.
    for (const app of [...apps, ...apps]) await app.waitUntilSynced();
  } finally {
    clearInterval(timer);
  }
}

test('after any commands, repeats and reconnections, each store equals a fresh snapshot', async () => {
  const step = fc.oneof({ arbitrary: commandStep, weight: 2 }, { arbitrary: faultStep, weight: 1 });
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 8, maxLength: 20 }),
    async (steps) => {
      const requests = GROUPS.map((type) => buildRequest(region, { type }));
      for (const request of requests)
        await requester.sendCommand(requestRoutes.createRequest, { request });

      for (const currentStep of steps) await runStep(currentStep, requests);
      await waitUntilAllSynced();

      for (const { session } of apps) {
        const { page } = await session.api.callRoute(
          feedRoutes.readFeed,
          {},
          { baseURL: region.url },
        );
        const expected = page.changes
          .filter(({ type }) => type === 'request')
          .map(({ record }) => record);
        expect(sortBy(session.store.listRows(requestTable), ['id'])).toEqual(
          sortBy(expected, ['id']),
        );
      }
    },
  );

  await fc.assert(property, { seed: 20_270_108, numRuns: 12, endOnFailure: true });
});
