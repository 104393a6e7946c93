import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { routeTable } from '@tele/contract/routes';
import { startRegion } from '../support/region';
import { buildPatient, sendRequest } from '../support/requests';
import { signIn, type UserClient } from '../support/user-client';
import { CANARY, type AccessProbe, type AccessScenario } from './scenario';

// Each file of probes/ exports `probes`, and `publicRouteNames` if its feature has public routes.
const probes: AccessProbe[] = [];
const publicRouteNames: string[] = [];
for (const fileName of readdirSync(`${import.meta.dirname}/probes`)) {
  const probeModule = await import(`./probes/${fileName}`);
  probes.push(...probeModule.probes);
  publicRouteNames.push(...(probeModule.publicRouteNames ?? []));
}

const protectedRoutes = routeTable.filter((route) => !publicRouteNames.includes(route.name));
const roleRoutes = routeTable.filter(({ access }) =>
  ['clinician', 'admin', 'auditor'].includes(access),
);

let scenario: AccessScenario;
let clientsByRole: Record<string, UserClient>;

beforeAll(async () => {
  const region = await startRegion();
  const requester = await signIn(region, 'emergency');
  scenario = {
    region,
    requester,
    expert: await signIn(region, 'internist'),
    outsider: await signIn(region, 'dermatologist'),
    request: await sendRequest(region, requester, {
      patient: buildPatient({ lastName: CANARY }),
      question: CANARY,
    }),
  };
  clientsByRole = {
    clinician: requester,
    admin: await signIn(region, 'admin'),
    auditor: await signIn(region, 'auditor'),
  };
});
afterAll(() => scenario.region.stop());

async function fetchStatus({ method, path }, headers = {}) {
  const url = scenario.region.url + path.replace(/:\w+/g, randomUUID());
  const response = await fetch(url, { method, headers });
  await response.body?.cancel();
  return response.status;
}

test('every route is either declared public or has an outsider probe', () => {
  const unprobedRoutes = protectedRoutes.filter(
    (route) => !probes.some((probe) => probe.route === route),
  );

  expect(unprobedRoutes.map((route) => route.name)).toEqual([]);
});

test('the OpenAPI document lists exactly the routes of the route table', async () => {
  const { paths } = await (await fetch(`${scenario.region.url}/api/openapi.json`)).json();
  const operations = Object.values(paths).flatMap((path) => Object.values(path));

  expect(operations.map((operation) => operation.operationId).sort()).toEqual(
    routeTable.map((route) => route.name).sort(),
  );
});

test.each(protectedRoutes)('$name refuses a signed-out caller', async (route) => {
  expect(await fetchStatus(route)).toBe(401);
});

test.each(roleRoutes)('$name refuses every role but $access', async (route) => {
  const otherClients = Object.entries(clientsByRole).filter(([role]) => role !== route.access);

  for (const [, client] of otherClients) {
    expect(await fetchStatus(route, { authorization: `Bearer ${client.getAccessToken()}` })).toBe(
      403,
    );
  }
});

test.each(probes.filter((probe) => probe.expected !== 'ownDataOnly'))(
  '$route.name answers $expected to an outsider',
  async (probe) => {
    await expect(probe.callAsOutsider(scenario)).rejects.toMatchObject({ status: probe.expected });
  },
);

test.each(probes.filter((probe) => probe.expected === 'ownDataOnly'))(
  '$route.name gives an outsider nothing of other users',
  async (probe) => {
    const responseText = JSON.stringify(await probe.callAsOutsider(scenario));

    expect(responseText).not.toMatch(new RegExp(`${CANARY}|${scenario.request.id}`, 'i'));
  },
);

test('no log line holds patient data after all these calls', () => {
  expect(scenario.region.logLines.length).toBeGreaterThan(0);
  expect(scenario.region.logLines.join('')).not.toMatch(new RegExp(`${CANARY}|1950-01-01`, 'i'));
});
