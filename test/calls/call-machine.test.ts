import { RECONNECT_TIMEOUT_MS } from '@tele/contract/calls';
import { createActor } from 'xstate';
import { callMachine } from '../../app/src/features/calls/call-machine';
import { createRoomClient } from '../../app/src/features/calls/room-client';
import { AdjustableClock } from '../support/clock';
import { startRegion, type TestRegion } from '../support/region';
import { readRequest, sendRequest } from '../support/requests';
import { signIn, type UserClient } from '../support/user-client';
import { waitUntil } from '../support/wait-until';

let region: TestRegion;
let requester: UserClient;

beforeAll(async () => {
  region = await startRegion();
  requester = await signIn(region, 'emergency');
});
afterAll(() => region.stop());

/** Runs the app's side of a call up to the request that creates the room. */
async function startCallActor() {
  const { id } = await sendRequest(region, requester);
  const intent = { subject: { type: 'request', id }, kind: 'video', title: '' } as const;
  const clock = new AdjustableClock();
  const pageMessages = [];
  const actor = createActor(callMachine, { input: createRoomClient(requester, intent), clock });
  actor.start();
  actor.send({ type: 'pageConnected', page: { postMessage: (data) => pageMessages.push(data) } });
  actor.send({ type: 'mediaOpened' });
  return { actor, clock, pageMessages, requestId: id };
}

function waitForCallEnd(requestId: string) {
  return waitUntil(async () => {
    const { timeline } = await readRequest(requester, requestId);
    return timeline.find((event) => event.action === 'call.ended');
  });
}

test('hanging up while the room is being created ends the call', async () => {
  const { actor, requestId } = await startCallActor();

  actor.send({ type: 'hangUp' });

  expect((await waitForCallEnd(requestId)).details.outcome).toBe('missed');
});

test('a link that stays down closes the page after the reconnection timeout', async () => {
  const { actor, clock, pageMessages, requestId } = await startCallActor();
  actor.send({ type: 'roomUpdated', peerNames: [], answeredAt: null });
  actor.send({ type: 'disconnected' });

  clock.advanceBy(RECONNECT_TIMEOUT_MS);

  await waitForCallEnd(requestId);
  expect(actor.getSnapshot().context.ending).toBe('connectionLost');
  expect(pageMessages.at(-1)).toEqual({ type: 'close' });
});
