import { callRoutes, RECONNECT_TIMEOUT_MS } from '@tele/contract/calls';
import { authRoutes } from '@tele/contract/auth';
import { MINUTE_MS, SECOND_MS } from '@tele/contract/common';
import { SocketCloseCode } from '@tele/contract/feed';
import { requestRoutes } from '@tele/contract/requests';
import { openSignallingSocket, startConsultation } from '../support/calls';
import { registerCleanup } from '../support/cleanup';
import { startRegion, type TestRegion } from '../support/region';
import { sendRequest } from '../support/requests';
import { startServerProcess } from '../support/server-process';
import { signIn, type UserClient } from '../support/user-client';
import { waitUntil } from '../support/wait-until';

/** Longer than the 8,000 bytes that NOTIFY carries. */
const OFFER = { type: 'offer', attempt: 1, sdp: 'a=x\r\n'.repeat(3000) } as const;
const MUTED_HEARTBEAT = { type: 'heartbeat', media: { isMuted: true, isCameraOn: false } } as const;

const stopAfterTest = registerCleanup();
let region: TestRegion;
let requester: UserClient, expert: UserClient;

beforeAll(async () => {
  region = await startRegion();
  requester = await signIn(region, 'emergency');
  expert = await signIn(region, 'internist');
});
afterAll(() => region.stop());

function openSocket(access, server: { url: string } = region) {
  return stopAfterTest(openSignallingSocket(server, access));
}

async function startAnsweredCall(callee = expert) {
  const { id: requestId } = await sendRequest(region, requester);
  const callerAccess = await startConsultation(requester, requestId);
  const calleeAccess = await callee.callRoute(callRoutes.joinCall, callerAccess);
  return { requestId, callerAccess, calleeAccess };
}

function waitForMutedPeer(socket) {
  return waitUntil(() => socket.updates.some((update) => update.room?.peers[0]?.isMuted));
}

describe('tickets', () => {
  test('a ticket works once', async () => {
    const { callerAccess } = await startAnsweredCall();
    await openSocket(callerAccess);

    const secondSocket = await openSocket(callerAccess);

    expect(await secondSocket.closeCode).toBe(SocketCloseCode.unauthenticated);
  });

  test('a ticket expires after 30 seconds', async () => {
    const { callerAccess } = await startAnsweredCall();
    region.clock.advanceBy(30 * SECOND_MS);

    const socket = await openSocket(callerAccess);

    expect(await socket.closeCode).toBe(SocketCloseCode.unauthenticated);
  });

  test('a member cannot obtain the ticket of another', async () => {
    const { callerAccess } = await startAnsweredCall();

    await expect(expert.callRoute(callRoutes.renewCallTicket, callerAccess)).rejects.toMatchObject({
      status: 409,
    });
  });

  test('the room names only our relay, with credentials that expire within 10 minutes', async () => {
    const { callerAccess } = await startAnsweredCall();

    const { room } = await (await openSocket(callerAccess)).waitForUpdate('room');

    const { iceServers } = room.iceConfiguration;
    expect(iceServers).toMatchObject([{ urls: region.services.relay.urls }]);
    const expiryMs = Number(iceServers[0].username.split(':')[0]) * SECOND_MS;
    expect(expiryMs).toBeLessThanOrEqual(region.clock.now() + 10 * MINUTE_MS);
  });
});

describe('removal from the room', () => {
  test('signing out removes the participant', async () => {
    const callee = await signIn(region, 'internist');
    const socket = await openSocket((await startAnsweredCall(callee)).calleeAccess);

    await callee.callRoute(authRoutes.signOut, callee.grant);
    socket.sendRequest(MUTED_HEARTBEAT);

    expect(await socket.waitForUpdate('ended')).toMatchObject({ outcome: 'finished' });
  });

  test('losing access to the request removes the participant', async () => {
    const { requestId, calleeAccess } = await startAnsweredCall();
    const socket = await openSocket(calleeAccess);

    const targetGroupId = region.groupIds.derm;
    await expert.sendCommand(requestRoutes.redirectRequest, { requestId, targetGroupId });
    socket.sendRequest(MUTED_HEARTBEAT);

    expect(await socket.waitForUpdate('ended')).toMatchObject({ outcome: 'finished' });
  });

  test('joining from a second device replaces the first', async () => {
    const { calleeAccess } = await startAnsweredCall();
    const firstSocket = await openSocket(calleeAccess);
    const secondDevice = await signIn(region, 'internist');

    const secondAccess = await secondDevice.callRoute(callRoutes.joinCall, calleeAccess);

    await firstSocket.waitForUpdate('ended');
    const { room } = await (await openSocket(secondAccess)).waitForUpdate('room');
    expect(room.peers).toMatchObject([{ displayName: 'Dr Karim Haddad' }]);
  });

  test('heartbeats keep a call beyond the reconnection timeout', async () => {
    const { callerAccess, calleeAccess } = await startAnsweredCall();
    const sockets = [await openSocket(callerAccess), await openSocket(calleeAccess)];
    region.clock.advanceBy(RECONNECT_TIMEOUT_MS / 2);
    for (const socket of sockets) socket.sendRequest(MUTED_HEARTBEAT);
    await Promise.all(sockets.map(waitForMutedPeer));

    region.clock.advanceBy(RECONNECT_TIMEOUT_MS / 2);
    await region.server.jobs.runDueJobs();

    await expect(expert.callRoute(callRoutes.renewCallTicket, calleeAccess)).resolves.toBeDefined();
  });
});

describe('signals', () => {
  test('signals reach the other end in order on a different server process', async () => {
    const otherServer = await stopAfterTest(startServerProcess(region));
    const { callerAccess, calleeAccess } = await startAnsweredCall();
    const caller = await openSocket(callerAccess);
    const callee = await openSocket(calleeAccess, otherServer);
    const signals = [OFFER, { type: 'candidate', attempt: 1, candidate: 'c', sdpMLineIndex: 0 }];

    for (const signal of signals) {
      caller.sendRequest({ type: 'signal', recipientId: calleeAccess.participantId, signal });
    }

    const listReceivedSignals = () => callee.updates.flatMap((update) => update.signal ?? []);
    await waitUntil(() => listReceivedSignals().length === signals.length);
    expect(listReceivedSignals()).toEqual(signals);
  });

  test('a signal for a participant of another room is dropped', async () => {
    const sender = await openSocket((await startAnsweredCall()).callerAccess);
    const recipientId = (await startAnsweredCall()).calleeAccess.participantId;

    sender.sendRequest({ type: 'signal', recipientId, signal: OFFER });
    sender.sendRequest({ type: 'leave' });

    await sender.waitForUpdate('ended');
    expect(await region.db.selectFrom('callSignals').select('id').execute()).toEqual([]);
  });

  test('an invalid message closes the socket', async () => {
    const socket = await openSocket((await startAnsweredCall()).callerAccess);

    socket.sendRequest({ type: 'signal', recipientId: 'not-an-id', signal: OFFER });

    expect(await socket.closeCode).toBe(SocketCloseCode.invalidMessage);
  });
});
