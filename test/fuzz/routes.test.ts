import { once } from 'node:events';
import { SocketCloseCode } from '@tele/contract/feed';
import { routeTable } from '@tele/contract/routes';
import fc from 'fast-check';
import { WebSocket } from 'ws';
import * as z from 'zod';
import { startRegion } from '../support/region';
import { sendRequest } from '../support/requests';
import { signIn } from '../support/user-client';
import { buildObjectArbitrary } from './schema-arbitrary';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUN_COUNT = Number(process.env.FUZZ_RUNS ?? 20);

const socketRoutes = routeTable.filter(({ name }) => name.endsWith('Socket'));
let region, clients;

beforeAll(async () => {
  region = await startRegion();
  clients = {};
  for (const account of ['emergency', 'internist', 'admin', 'auditor'])
    clients[account] = await signIn(region, account);
});
afterAll(() => region.stop());

async function createKnownValues() {
  const request = await sendRequest(region, clients.emergency);
  const { nurse, gp, newcomer } = region.userIds;
  return {
    url: region.url,
    ids: [
      [/requestId/i, [request.id]],
      [/patientId/i, [request.patient.id]],
      [/groupId/i, Object.values(region.groupIds)],
      [/establishmentId/i, Object.values(region.establishmentIds)],
      [/(user|member|expert|recipient)Id/i, [nurse, gp, newcomer]],
    ],
  };
}

test.each(routeTable)('$name answers generated input without a server error', async (route) => {
  const schema = z.toJSONSchema(z.object(route.input), { io: 'input', unrepresentable: 'any' });
  const arbitrary = buildObjectArbitrary(schema, await createKnownValues());
  const inputs = fc.sample(arbitrary, {
    seed: SEED + routeTable.indexOf(route),
    numRuns: RUN_COUNT,
  });
  const failedInputs = [];

  for (const [index, input] of inputs.entries()) {
    const client =
      clients[route.access] ?? (index % 2 === 0 ? clients.emergency : clients.internist);
    const error = await client.callRoute(route, input).then(
      () => undefined,
      (thrown) => thrown,
    );
    if (error?.status === 500) failedInputs.push(input);
  }

  expect(failedInputs).toEqual([]);
});

test.each(socketRoutes)('$name closes the socket on a generated first message', async (route) => {
  const messages = fc.oneof(
    fc.json(),
    fc.string(),
    fc.uint8Array(),
    fc.constant('['.repeat(60_000)),
  );

  for (const message of fc.sample(messages, { seed: SEED, numRuns: RUN_COUNT })) {
    const socket = new WebSocket(region.url.replace('http', 'ws') + route.path);
    await once(socket, 'open');
    socket.send(message);

    const [closeCode] = await once(socket, 'close');
    expect(closeCode).toBe(SocketCloseCode.invalidMessage);
  }
});
