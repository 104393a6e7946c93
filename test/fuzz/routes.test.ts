import { hasJsonBody, splitRouteFields, type Route } from '@tele/contract/api';
import { routeTable } from '@tele/contract/routes';
import fc from 'fast-check';
import { decodeJwt } from 'jose';
import * as z from 'zod';
import { signUrl } from '../../server/src/platform/storage/signed-urls';
import { RUN_COUNT, SEED } from './fuzzing';
import { createKnownValues, startFuzzRegion, type FuzzRegion } from './known-values';
import { buildObjectArbitrary } from './schema-arbitrary';

/** Few inputs with dozens of fields are valid, so more are generated until there are enough. */
const MAX_BATCH_COUNT = 25;

let fuzzRegion: FuzzRegion;
beforeAll(async () => (fuzzRegion = await startFuzzRegion()));
afterAll(() => fuzzRegion.region.stop());

/** Up to three quarters of the inputs pass the schema, and so reach the handler. */
async function sampleInputs(route: Route) {
  const schema = z.object(route.input);
  const arbitrary = buildObjectArbitrary(
    z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }),
    await createKnownValues(fuzzRegion, route),
  );
  const routeSeed = (SEED * routeTable.length + routeTable.indexOf(route)) * MAX_BATCH_COUNT;
  const validInputs = [];
  const invalidInputs = [];
  for (let batch = 0; batch < MAX_BATCH_COUNT && validInputs.length < RUN_COUNT; batch++) {
    const options = { seed: routeSeed + batch, numRuns: RUN_COUNT, unbiased: true };
    for (const input of fc.sample(arbitrary, options)) {
      // No client can put an unpaired surrogate in a URL.
      if (!hasJsonBody(route) && JSON.stringify(input).includes('\\ud800')) continue;
      (schema.safeParse(input).success ? validInputs : invalidInputs).push(input);
    }
  }
  return [...invalidInputs.slice(0, RUN_COUNT / 4), ...validInputs].slice(0, RUN_COUNT);
}

async function callWithCredential(route: Route, input, index: number) {
  const { region, requester, expert, admin, auditor, portal, jpeg } = fuzzRegion;
  const headers = { 'content-type': 'application/octet-stream' };
  const config = route.hasBinaryBody ? { data: jpeg, headers } : {};
  if (route.path.startsWith('/api/portal/')) return portal.callRoute(route, input, config);

  const client = { admin, auditor }[route.access] ?? (index % 3 === 0 ? expert : requester);
  if (route.access !== 'credential') return client.callRoute(route, input, config);
  const user = { sessionId: decodeJwt(client.getAccessToken()).sid };
  const { pathFields } = splitRouteFields(route, input);
  const { url } = signUrl({ context: region.server.context, user }, route, pathFields);
  const token = new URL(url, region.url).searchParams.get('token');
  return client.callRoute(route, { ...input, token }, config);
}

test.each(routeTable)('$name answers generated input without a server error', async (route) => {
  const failedInputs = [];

  for (const [index, input] of (await sampleInputs(route)).entries()) {
    await callWithCredential(route, input, index).catch((error) => {
      if (error.status === 500 || error.name === 'NetworkError') failedInputs.push(input);
    });
  }

  expect(failedInputs).toEqual([]);
});

test('the jobs that the generated input scheduled end without an error', async () => {
  const { server, logLines } = fuzzRegion.region;

  await server.jobs.runDueJobs();

  // The mail server may refuse a generated address.
  const errorLines = logLines.filter((line) => line.includes('"level":50'));
  expect(errorLines.filter((line) => !/"(ApiError|EENVELOPE)"/.test(line))).toEqual([]);
});
