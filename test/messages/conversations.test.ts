import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '@tele/contract/common';
import { feedRoutes } from '@tele/contract/feed';
import { MAX_MESSAGE_LENGTH, messageRoutes } from '@tele/contract/messages';
import { notificationRoutes } from '@tele/contract/notifications';
import { range } from 'es-toolkit/math';
import { addCallEntry } from '../../server/src/messages/call-entries';
import { runTransaction } from '../../server/src/platform/transaction';
import { createGroup, insertHistory, openPair, sendText } from '../support/messages';
import { startRegion, type TestRegion } from '../support/region';
import { signIn, type UserClient } from '../support/user-client';
import { waitUntil } from '../support/wait-until';

let region: TestRegion;
let gp: UserClient;
let nurse: UserClient;
let internist: UserClient;
/** A new group of the GP and the nurse for each test. */
let conversationId: string;

beforeAll(async () => {
  region = await startRegion();
  gp = await signIn(region, 'gp');
  nurse = await signIn(region, 'nurse');
  internist = await signIn(region, 'internist');
});
beforeEach(async () => {
  conversationId = (await createGroup(gp, [nurse])).id;
});
afterAll(() => region.stop());

async function readConversation(user: UserClient) {
  const { page } = await user.callRoute(feedRoutes.readFeed, {});
  return page.changes.find(({ id }) => id === conversationId)?.record;
}

async function listMessages(user: UserClient, beforePosition?: number) {
  const input = { conversationId, beforePosition };
  return (await user.callRoute(messageRoutes.listMessages, input)).messages;
}

function markRead(user: UserClient, position: number) {
  return user.sendCommand(messageRoutes.markConversationRead, { conversationId, position });
}

function addMembers(memberIds: string[]) {
  return gp.sendCommand(messageRoutes.addConversationMembers, { conversationId, memberIds });
}

function removeMember(memberId: string) {
  return gp.sendCommand(messageRoutes.removeConversationMember, { conversationId, memberId });
}

describe('pairs', () => {
  test('two people who open their conversation at once get the same one', async () => {
    const [first, second] = await Promise.all([openPair(gp, nurse), openPair(nurse, gp)]);

    expect(first.id).toBe(second.id);
  });

  test('a third person cannot be added', async () => {
    conversationId = (await openPair(gp, nurse)).id;

    await expect(addMembers([internist.userId])).rejects.toMatchObject({ code: 'notAGroup' });
  });

  test('an account that is not a clinician cannot be written to', async () => {
    await expect(openPair(gp, { userId: region.userIds.admin })).rejects.toMatchObject({
      code: 'unknownContact',
    });
  });
});

describe('messages', () => {
  test('concurrent messages get consecutive positions', async () => {
    await Promise.all(
      range(12).map((index) => sendText(index % 2 ? gp : nurse, conversationId, 'Hello')),
    );

    expect((await listMessages(gp)).map(({ position }) => position)).toEqual(range(12, 0, -1));
  });

  test('history is paged by 50, newest first, with no gap or overlap', async () => {
    await insertHistory(region.db, conversationId, 70);

    const latestPage = await listMessages(gp);
    const earlierPage = await listMessages(gp, latestPage.at(-1).position);

    expect(latestPage.map(({ position }) => position)).toEqual(range(70, 20, -1));
    expect(earlierPage.map(({ position }) => position)).toEqual(range(20, 0, -1));
  });

  test('a message id is stored once, even under a new command id', async () => {
    const input = { conversationId, messageId: randomUUID(), body: 'Hello' };
    await gp.sendCommand(messageRoutes.sendMessage, input);

    await expect(gp.sendCommand(messageRoutes.sendMessage, input)).rejects.toMatchObject({
      code: 'duplicateMessage',
    });
  });

  test.each([
    ['required', '  '],
    ['tooLong', 'a'.repeat(MAX_MESSAGE_LENGTH + 1)],
    ['invalidCharacter', 'a\0'],
  ])('a bad body is refused as %s', async (cause, body) => {
    await expect(sendText(gp, conversationId, body)).rejects.toMatchObject({
      details: { body: cause },
    });
  });
});

describe('unread counts and read marks', () => {
  test('sending does not mark the unseen messages of others as read', async () => {
    await sendText(gp, conversationId, 'Unseen');
    await sendText(nurse, conversationId, 'Written offline');

    expect(await readConversation(nurse)).toMatchObject({ unreadCount: 1 });
  });

  test('a late read mark does not make messages unread again', async () => {
    await sendText(gp, conversationId, 'First');
    await sendText(gp, conversationId, 'Second');

    await markRead(nurse, 2);
    await markRead(nurse, 1);

    expect(await readConversation(nurse)).toMatchObject({ unreadCount: 0 });
  });

  test('a read mark cannot cover future messages', async () => {
    await markRead(nurse, 1000);
    await sendText(gp, conversationId, 'Hello');

    expect(await readConversation(nurse)).toMatchObject({ unreadCount: 1 });
  });

  test('a group message is read once every member has read it', async () => {
    conversationId = (await createGroup(gp, [nurse, internist])).id;
    await sendText(gp, conversationId, 'Hello');

    await markRead(nurse, 1);
    expect(await readConversation(gp)).toMatchObject({ readByOthersPosition: 0 });
    await markRead(internist, 1);
    expect(await readConversation(gp)).toMatchObject({ readByOthersPosition: 1 });
  });

  test.each([
    ['missed', 1],
    ['finished', 0],
  ])('a %s call adds %i to the unread count', async (outcome, unreadCount) => {
    const call = { conversationId, callerId: gp.userId, callKind: 'voice', outcome, durationMs: 0 };

    await runTransaction(region.server.context, (work) => addCallEntry(work, call));

    expect(await readConversation(nurse)).toMatchObject({ unreadCount });
  });
});

describe('group members', () => {
  test('a new member reads nothing from before they joined', async () => {
    await sendText(gp, conversationId, 'Before');

    await addMembers([internist.userId]);

    expect(await listMessages(internist)).toMatchObject([{ content: { kind: 'membersAdded' } }]);
  });

  test('a removed member can no longer read the messages', async () => {
    await removeMember(nurse.userId);

    await expect(listMessages(nurse)).rejects.toMatchObject({ status: 404 });
  });

  test('the feed withholds a message from a member who was removed before receiving it', async () => {
    const { cursor } = await markRead(nurse, 1);
    await sendText(gp, conversationId, 'Confidential');
    await removeMember(nurse.userId);

    const { page } = await nurse.callRoute(feedRoutes.readFeed, cursor);

    expect(page.changes.map(({ record }) => record)).toEqual([null, null, null]);
  });

  test('a member who returns reads nothing from their absence', async () => {
    await removeMember(nurse.userId);
    await sendText(gp, conversationId, 'Meanwhile');

    await addMembers([nurse.userId]);

    expect(await listMessages(nurse)).toMatchObject([{ content: { kind: 'membersAdded' } }]);
  });

  test('a group cannot exceed 50 members', async () => {
    await expect(addMembers(range(49).map(() => randomUUID()))).rejects.toMatchObject({
      code: 'tooManyMembers',
    });
  });
});

test('a push without the text goes to the recipient, and none to the sender', async () => {
  for (const [token, user] of Object.entries({ gp, internist })) {
    await user.callRoute(notificationRoutes.registerPushToken, {
      service: 'fcm',
      token,
      language: 'en',
    });
  }
  conversationId = (await openPair(gp, internist)).id;
  const listPushes = () =>
    region.inbox.messages.filter(({ text }) => text.includes(conversationId));

  await sendText(gp, conversationId, 'Mrs Lebœuf has fallen');
  region.clock.advanceBy(SECOND_MS);
  await waitUntil(() => region.server.jobs.runDueJobs().then(() => listPushes().length));

  expect(listPushes()).toMatchObject([
    { to: 'internist', text: expect.not.stringContaining('fallen') },
  ]);
});
