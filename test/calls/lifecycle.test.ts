import { callRoutes, RECONNECT_TIMEOUT_MS, RING_TIMEOUT_MS } from '@tele/contract/calls';
import { feedRoutes } from '@tele/contract/feed';
import { messageRoutes } from '@tele/contract/messages';
import { notificationRoutes } from '@tele/contract/notifications';
import { requestRoutes } from '@tele/contract/requests';
import { startConsultation } from '../support/calls';
import { createGroup } from '../support/messages';
import { startRegion, type TestRegion } from '../support/region';
import { readRequest, sendRequest } from '../support/requests';
import { signIn, type UserClient } from '../support/user-client';
import { waitUntil } from '../support/wait-until';

let region: TestRegion;
let requester: UserClient, expert: UserClient, colleague: UserClient;
let nurse: UserClient, gp: UserClient;

beforeAll(async () => {
  region = await startRegion();
  [requester, expert, colleague, nurse, gp] = await Promise.all(
    ['emergency', 'neurologist', 'neurologist2', 'nurse', 'gp'].map((name) => signIn(region, name)),
  );
});
afterAll(() => region.stop());

async function sendStrokeRequest() {
  return (await sendRequest(region, requester, { type: 'stroke' })).id;
}

function startConversationCall(user: UserClient, id: string, kind = 'voice') {
  return user.callRoute(callRoutes.startCall, { subject: { type: 'conversation', id }, kind });
}

async function isRinging(user: UserClient, { callId }: { callId: string }) {
  const { page } = await user.callRoute(feedRoutes.readFeed, {});
  return Boolean(page.changes.find((change) => change.id === callId)?.record.ringsUntil);
}

async function listCallEvents(requestId: string) {
  const { timeline } = await readRequest(requester, requestId);
  return timeline.filter((event) => event.action.startsWith('call.'));
}

async function readLastMessage(conversationId: string) {
  const { messages } = await nurse.callRoute(messageRoutes.listMessages, { conversationId });
  return messages[0].content;
}

async function runJobsAfter(durationMs: number) {
  region.clock.advanceBy(durationMs);
  await region.server.jobs.runDueJobs();
}

describe('ringing', () => {
  test('a request without an owner rings every expert on duty', async () => {
    const call = await startConsultation(requester, await sendStrokeRequest());

    expect(await isRinging(expert, call)).toBe(true);
    expect(await isRinging(colleague, call)).toBe(true);
    expect(await isRinging(requester, call)).toBe(false);
  });

  test('a request with an owner rings only the owner', async () => {
    const requestId = await sendStrokeRequest();
    await expert.sendCommand(requestRoutes.takeRequest, { requestId });

    const call = await startConsultation(requester, requestId);

    expect(await isRinging(expert, call)).toBe(true);
    expect(await isRinging(colleague, call)).toBe(false);
  });

  test('an expert rings only the requester', async () => {
    const call = await startConsultation(expert, await sendStrokeRequest());

    expect(await isRinging(requester, call)).toBe(true);
    expect(await isRinging(colleague, call)).toBe(false);
  });

  test('the first expert to answer stops the ringing for the others', async () => {
    const call = await startConsultation(requester, await sendStrokeRequest());

    await expert.callRoute(callRoutes.joinCall, call);

    expect(await isRinging(colleague, call)).toBe(false);
  });

  test('declining stops the ringing for that expert alone', async () => {
    const call = await startConsultation(requester, await sendStrokeRequest());

    await expert.callRoute(callRoutes.declineCall, call);

    expect(await isRinging(expert, call)).toBe(false);
    expect(await isRinging(colleague, call)).toBe(true);
  });

  test('a call is pushed to the phone of the other side', async () => {
    const pushToken = { service: 'fcm', token: 'gp-phone', language: 'en' };
    await gp.callRoute(notificationRoutes.registerPushToken, pushToken);

    const { callId } = await startConversationCall(nurse, (await createGroup(nurse, [gp])).id);

    const push = await waitUntil(() =>
      region.inbox.messages.find((message) => message.text.includes(callId)),
    );
    expect(push).toMatchObject({ channel: 'push', to: 'gp-phone', subject: 'call' });
  });
});

describe('rooms', () => {
  test('two people who call each other at once get one room', async () => {
    const { id } = await createGroup(nurse, [gp]);

    const [voiceCall, videoCall] = await Promise.all([
      startConversationCall(nurse, id, 'voice'),
      startConversationCall(gp, id, 'video'),
    ]);

    expect(voiceCall.roomId).toBe(videoCall.roomId);
  });

  test('a fifth person is refused', async () => {
    const { id } = await createGroup(nurse, [gp, requester, expert, colleague]);
    const call = await startConversationCall(nurse, id);

    const results = await Promise.allSettled(
      [gp, requester, expert, colleague].map((user) => user.callRoute(callRoutes.joinCall, call)),
    );

    expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(['callFull']);
  });

  test('a call of three goes on when one hangs up', async () => {
    const { id } = await createGroup(nurse, [gp, expert]);
    const callerAccess = await startConversationCall(nurse, id);
    const gpAccess = await gp.callRoute(callRoutes.joinCall, callerAccess);
    await expert.callRoute(callRoutes.joinCall, callerAccess);

    await nurse.callRoute(callRoutes.leaveCall, callerAccess);

    await expect(gp.callRoute(callRoutes.renewCallTicket, gpAccess)).resolves.toBeDefined();
  });

  test('a member cannot hang up for another', async () => {
    const call = await startConsultation(requester, await sendStrokeRequest());

    await expert.callRoute(callRoutes.leaveCall, call);

    expect(await isRinging(expert, call)).toBe(true);
  });

  test('an ended call cannot be joined', async () => {
    const call = await startConsultation(requester, await sendStrokeRequest());
    await requester.callRoute(callRoutes.leaveCall, call);

    await expect(expert.callRoute(callRoutes.joinCall, call)).rejects.toMatchObject({
      code: 'callEnded',
    });
  });

  test('an eleventh call within a minute is refused', async () => {
    const { id } = await createGroup(nurse, [gp]);
    for (let callCount = 0; callCount < 10; callCount++) {
      await nurse.callRoute(callRoutes.leaveCall, await startConversationCall(nurse, id));
    }

    await expect(startConversationCall(nurse, id)).rejects.toMatchObject({ status: 429 });
  });

  test('a cancelled request cannot start a call', async () => {
    const requestId = await sendStrokeRequest();
    await requester.sendCommand(requestRoutes.cancelRequest, { requestId });

    await expect(startConsultation(requester, requestId)).rejects.toMatchObject({ status: 409 });
  });
});

describe('log', () => {
  test('hanging up logs the start and the end for each person', async () => {
    const requestId = await sendStrokeRequest();
    const call = await startConsultation(requester, requestId);
    await expert.callRoute(callRoutes.joinCall, call);

    await requester.callRoute(callRoutes.leaveCall, call);

    expect(await listCallEvents(requestId)).toMatchObject([
      { action: 'call.started', userId: requester.userId },
      { action: 'call.joined', userId: expert.userId },
      { action: 'call.left', userId: requester.userId },
      { action: 'call.left', userId: expert.userId },
      { action: 'call.ended', details: { outcome: 'finished' } },
    ]);
  });

  test('the end for a phone that died is the time at which it was last seen', async () => {
    const requestId = await sendStrokeRequest();
    await expert.callRoute(callRoutes.joinCall, await startConsultation(requester, requestId));

    await runJobsAfter(RECONNECT_TIMEOUT_MS);

    const [started, joined, ...endEvents] = await listCallEvents(requestId);
    expect(endEvents).toMatchObject([
      { userId: requester.userId, details: { reason: 'connectionLost', leftAt: started.at } },
      { userId: expert.userId, details: { reason: 'connectionLost', leftAt: joined.at } },
      { action: 'call.ended', details: { durationMs: '0' } },
    ]);
  });

  test('an unanswered call appears in the conversation as missed', async () => {
    const { id } = await createGroup(nurse, [gp]);
    await startConversationCall(nurse, id);

    await runJobsAfter(RING_TIMEOUT_MS);

    expect(await readLastMessage(id)).toMatchObject({ kind: 'call', outcome: 'missed' });
  });

  test('a declined call appears in the conversation as declined', async () => {
    const { id } = await createGroup(nurse, [gp]);

    await gp.callRoute(callRoutes.declineCall, await startConversationCall(nurse, id));

    expect(await readLastMessage(id)).toMatchObject({ kind: 'call', outcome: 'declined' });
  });

  test('a finished call appears in the conversation with its duration', async () => {
    const { id } = await createGroup(nurse, [gp]);
    const access = await gp.callRoute(callRoutes.joinCall, await startConversationCall(nurse, id));
    region.clock.advanceBy(30_000);

    await gp.callRoute(callRoutes.leaveCall, access);

    const entry = await readLastMessage(id);
    expect(entry).toMatchObject({ kind: 'call', callKind: 'voice', outcome: 'finished' });
    expect(entry.durationMs).toBeGreaterThanOrEqual(30_000);
  });
});
