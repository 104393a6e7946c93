import { adminRoutes } from '@tele/contract/admin';
import { MINUTE_MS } from '@tele/contract/common';
import { requestRoutes } from '@tele/contract/requests';
import { createLogger } from '../../server/src/platform/logger';
import { httpSettingsSchema } from '../../server/src/production/http';
import { registerCleanup } from '../support/cleanup';
import { startRegion } from '../support/region';
import { readRequest, sendRequest } from '../support/requests';
import { signIn } from '../support/user-client';

const stopAfterTest = registerCleanup();

function startRegionWithHttpSettings(overrides) {
  const defaults = {
    requiresHttps: false,
    trustedProxies: [],
    rateLimits: { perCaller: 100, perAddress: 100 },
  };
  return stopAfterTest(startRegion({ httpSettings: { ...defaults, ...overrides } }));
}

test('with HTTPS required, only a trusted proxy can vouch for a plain call', async () => {
  const { server } = await startRegionWithHttpSettings({
    requiresHttps: true,
    trustedProxies: ['127.0.0.2'],
  });
  const call = { url: '/api/browser-settings', headers: { 'x-forwarded-proto': 'https' } };

  const fromClient = await server.http.inject({ ...call, remoteAddress: '127.0.0.1' });
  const fromProxy = await server.http.inject({ ...call, remoteAddress: '127.0.0.2' });

  expect([fromClient.statusCode, fromProxy.statusCode]).toEqual([403, 200]);
});

test.each([
  ['PUBLIC_URL', { PUBLIC_URL: 'http://region.example' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'http://localhost', HOST: '0.0.0.0' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'region.example' }],
  ['TLS_CERT_FILE', { PUBLIC_URL: 'https://region.example' }],
])('the settings name %s when they would serve %o without TLS', (name, settings) => {
  expect(httpSettingsSchema.safeParse(settings).error.issues).toMatchObject([{ path: [name] }]);
});

test('a user past the rate limit does not affect a colleague at the same address', async () => {
  const region = await startRegionWithHttpSettings({
    rateLimits: { perCaller: 1, perAddress: 100 },
  });
  const gp = await signIn(region, 'gp');
  const { id } = await sendRequest(region, gp);

  await expect(readRequest(gp, id)).rejects.toMatchObject({ status: 429, code: 'rateLimited' });
  await expect(readRequest(await signIn(region, 'internist'), id)).resolves.toMatchObject({ id });
});

test('a refused read is audited', async () => {
  const region = await stopAfterTest(startRegion());
  const { id } = await sendRequest(region, await signIn(region, 'gp'));

  await readRequest(await signIn(region, 'nurse'), id).catch(() => undefined);

  const events = await region.db
    .selectFrom('auditEvents')
    .selectAll()
    .where('action', '=', 'access.refused')
    .execute();
  expect(events).toMatchObject([{ userId: region.userIds.nurse, requestId: id }]);
});

test('a call to the route of another role is audited', async () => {
  const region = await stopAfterTest(startRegion());
  const internist = await signIn(region, 'internist');

  await internist.callRoute(adminRoutes.searchUsers, {}).catch(() => undefined);

  const events = await region.db
    .selectFrom('auditEvents')
    .select(['userId', 'details'])
    .where('action', '=', 'access.refused')
    .execute();
  expect(events).toEqual([{ userId: internist.userId, details: { route: 'searchUsers' } }]);
});

test('metrics give the age of the oldest urgent request until it is taken', async () => {
  const region = await stopAfterTest(startRegion({ metricsToken: 'scraper-token' }));
  async function readAgeInMinutes() {
    const response = await fetch(`${region.url}/api/metrics`, {
      headers: { authorization: 'Bearer scraper-token' },
    });
    const [, seconds] = /^tele_oldest_untaken_urgent_request_age_seconds (.*)/m.exec(
      await response.text(),
    );
    return Math.floor(seconds / 60);
  }
  const { id } = await sendRequest(region, await signIn(region, 'gp'), { urgency: 'urgent' });
  region.clock.advanceBy(3 * MINUTE_MS);
  expect(await readAgeInMinutes()).toBe(3);

  await (
    await signIn(region, 'internist')
  ).sendCommand(requestRoutes.takeRequest, { requestId: id });

  expect(await readAgeInMinutes()).toBe(0);
});

test('a logged error keeps its stack frames and loses its message', () => {
  const lines = [];
  const logger = createLogger('info', { destination: { write: (line) => lines.push(line) } });
  const err = Object.assign(new Error('Zzcanary fell\n    at Zzcanary'), { detail: 'Zzcanary' });

  logger.error(err);
  logger.error({ err }, err.message);
  logger.warn({ err }, 'request failed');

  expect(lines.join('')).not.toContain('Zzcanary');
  expect(lines).toEqual(Array(3).fill(expect.stringContaining('http.test.ts')));
});
