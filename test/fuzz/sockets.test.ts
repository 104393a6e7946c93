import { once } from 'node:events';
import { callRoutes, signallingRequestSchema } from '@tele/contract/calls';
import { SocketCloseCode } from '@tele/contract/feed';
import { routeTable } from '@tele/contract/routes';
import fc from 'fast-check';
import { WebSocket } from 'ws';
import * as z from 'zod';
import { openSignallingSocket, startConsultation } from '../support/calls';
import { startRegion, type TestRegion } from '../support/region';
import { sendRequest } from '../support/requests';
import { signIn, type UserClient } from '../support/user-client';
import { waitUntil } from '../support/wait-until';
import { RUN_COUNT, SEED } from './fuzzing';
import { buildObjectArbitrary } from './schema-arbitrary';

const socketRoutes = routeTable.filter(({ name }) => name.endsWith('Socket'));
let region: TestRegion;
let requester: UserClient, expert: UserClient;

beforeAll(async () => {
  region = await startRegion();
  requester = await signIn(region, 'emergency');
  expert = await signIn(region, 'internist');
});
afterAll(() => region.stop());

/** Returns generated requests from the caller to the callee, apart from `leave`. */
async function startAnsweredCall() {
  const callerAccess = await startConsultation(
    requester,
    (await sendRequest(region, requester)).id,
  );
  const calleeAccess = await expert.callRoute(callRoutes.joinCall, callerAccess);
  const arbitrary = buildObjectArbitrary(
    z.toJSONSchema(z.object({ request: signallingRequestSchema }), { io: 'input' }),
    { url: region.url, valuesByField: { recipientId: [calleeAccess.participantId] } },
  );
  const requests = fc
    .sample(arbitrary, { seed: SEED, numRuns: RUN_COUNT * 10, unbiased: true })
    .map(({ request }) => request)
    .filter((request) => request?.type !== 'leave');
  return { callerAccess, calleeAccess, requests };
}

function isValidRequest(request: unknown) {
  return signallingRequestSchema.safeParse(request).success;
}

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

test('every generated valid signal reaches the peer unchanged and in order', async () => {
  const { callerAccess, calleeAccess, requests } = await startAnsweredCall();
  const validRequests = requests.filter(isValidRequest).slice(0, Math.min(RUN_COUNT * 2, 500));
  const expectedSignals = validRequests
    .filter(({ recipientId }) => recipientId === calleeAccess.participantId)
    .map(({ signal }) => signal);
  const caller = await openSignallingSocket(region, callerAccess);
  const callee = await openSignallingSocket(region, calleeAccess);
  const listSignals = () => callee.updates.flatMap((update) => update.signal ?? []);

  for (const request of validRequests) caller.sendRequest(request);

  await waitUntil(() => listSignals().length >= expectedSignals.length);
  expect(listSignals()).toEqual(expectedSignals);
});

test('every generated invalid signalling message closes its socket', async () => {
  const { callerAccess, requests } = await startAnsweredCall();

  for (const request of requests
    .filter((candidate) => !isValidRequest(candidate))
    .slice(0, RUN_COUNT)) {
    const access = await requester.callRoute(callRoutes.renewCallTicket, callerAccess);
    const socket = await openSignallingSocket(region, access);
    socket.sendRequest(request);

    expect(await socket.closeCode).toBe(SocketCloseCode.invalidMessage);
  }
});
