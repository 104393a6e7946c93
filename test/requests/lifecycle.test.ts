import { feedRoutes } from '@tele/contract/feed';
import { requestRoutes } from '@tele/contract/requests';
import { startRegion } from '../support/region';
import { readRequest, sendReply, sendRequest } from '../support/requests';
import { signIn } from '../support/user-client';

let region, requester, expert, colleague, requestId;

beforeAll(async () => {
  region = await startRegion();
  requester = await signIn(region, 'emergency');
  expert = await signIn(region, 'neurologist');
  colleague = await signIn(region, 'neurologist2');
});
beforeEach(async () => {
  requestId = (await sendRequest(region, requester, { targetGroupId: region.groupIds.stroke })).id;
});
afterAll(() => region.stop());

function readCurrentRequest() {
  return readRequest(requester, requestId);
}

describe('opening', () => {
  test('by an expert makes the request received', async () => {
    await expert.sendCommand(requestRoutes.openRequest, { requestId, version: 1 });

    expect(await readCurrentRequest()).toMatchObject({ status: 'received', assignedExpert: null });
  });

  test('by the requester leaves it sent', async () => {
    await requester.sendCommand(requestRoutes.openRequest, { requestId, version: 1 });

    expect((await readCurrentRequest()).status).toBe('sent');
  });

  test('is not implied by a prefetch', async () => {
    await expert.callRoute(feedRoutes.readFeed, {});
    await readRequest(expert, requestId);

    expect((await readCurrentRequest()).status).toBe('sent');
  });

  test('is audited each time, and shown in the timeline once', async () => {
    await expert.sendCommand(requestRoutes.openRequest, { requestId, version: 1 });
    await expert.sendCommand(requestRoutes.openRequest, { requestId, version: 1 });

    const events = await region.db
      .selectFrom('auditEvents')
      .select('isInTimeline')
      .where('requestId', '=', requestId)
      .where('action', '=', 'request.opened')
      .orderBy('id')
      .execute();
    expect(events).toEqual([{ isInTimeline: true }, { isInTimeline: false }]);
  });
});

describe('ownership', () => {
  test('two experts taking at once give one owner, and the other is told who', async () => {
    const results = await Promise.allSettled(
      [expert, colleague].map((user) => user.sendCommand(requestRoutes.takeRequest, { requestId })),
    );

    const { displayName } = (await readCurrentRequest()).assignedExpert;
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'alreadyTaken', details: { expertName: displayName } } },
    ]);
  });

  test('goes to the first expert who replies, and a later reply is still kept', async () => {
    await sendReply(expert, requestId, 'question');
    await sendReply(colleague, requestId, 'question');

    expect(await readCurrentRequest()).toMatchObject({
      assignedExpert: { id: expert.userId },
      replies: [{ author: { id: expert.userId } }, { author: { id: colleague.userId } }],
    });
  });

  test('can be taken over, visibly', async () => {
    await expert.sendCommand(requestRoutes.takeRequest, { requestId });

    await colleague.sendCommand(requestRoutes.takeRequest, {
      requestId,
      previousExpertId: expert.userId,
    });

    const { assignedExpert, timeline } = await readCurrentRequest();
    expect(assignedExpert.id).toBe(colleague.userId);
    expect(timeline.at(-1)).toMatchObject({
      action: 'request.takenOver',
      details: { expertName: 'Dr Claire Vasseur' },
    });
  });

  test('stops a colleague from closing the request', async () => {
    await expert.sendCommand(requestRoutes.takeRequest, { requestId });

    const closing = colleague.sendCommand(requestRoutes.closeRequest, {
      requestId,
      reason: 'Done',
    });

    await expect(closing).rejects.toMatchObject({ code: 'alreadyTaken' });
  });

  test('is refused to a requester who belongs to the target group', async () => {
    const { id } = await sendRequest(region, expert, { targetGroupId: region.groupIds.stroke });

    await expect(sendReply(expert, id, 'opinion')).rejects.toMatchObject({ status: 403 });
  });
});

describe('ending', () => {
  test('an opinion with no question first makes the request answered', async () => {
    await sendReply(expert, requestId, 'opinion');

    expect((await readCurrentRequest()).status).toBe('answered');
  });

  test('closing without an opinion needs a reason', async () => {
    await expect(
      expert.sendCommand(requestRoutes.closeRequest, { requestId }),
    ).rejects.toMatchObject({ details: { reason: 'required' } });
  });

  test('cancelling is refused once an expert has replied', async () => {
    await sendReply(expert, requestId, 'question');

    await expect(
      requester.sendCommand(requestRoutes.cancelRequest, { requestId }),
    ).rejects.toMatchObject({ code: 'invalidTransition' });
  });

  test('a reply after cancelling is kept as late, and the status stays', async () => {
    await requester.sendCommand(requestRoutes.cancelRequest, { requestId });

    await sendReply(expert, requestId, 'opinion');

    expect(await readCurrentRequest()).toMatchObject({
      status: 'cancelled',
      replies: [{ kind: 'opinion', isLate: true }],
    });
  });
});

describe('redirecting', () => {
  beforeEach(async () => {
    await expert.sendCommand(requestRoutes.takeRequest, { requestId });
    await expert.sendCommand(requestRoutes.redirectRequest, {
      requestId,
      targetGroupId: region.groupIds.generic,
    });
  });

  test('sends the request anew, with no owner', async () => {
    expect(await readCurrentRequest()).toMatchObject({
      status: 'sent',
      assignedExpert: null,
      targetGroupId: region.groupIds.generic,
    });
  });

  test("ends the first group's access", async () => {
    await expect(readRequest(expert, requestId)).rejects.toMatchObject({ status: 404 });
  });
});
