import { MINUTE_MS, SECOND_MS } from '@tele/contract/common';
import { messageRoutes } from '@tele/contract/messages';
import { buildHistory, loadNextPage } from '../../app/src/features/messages/cache/history';
import {
  MAX_CACHED_MESSAGES,
  MAX_CACHED_PER_CONVERSATION,
} from '../../app/src/features/messages/cache/limits';
import { maintainMessageCache } from '../../app/src/features/messages/cache/maintain-cache';
import { buildThread } from '../../app/src/features/messages/conversation/thread';
import {
  deleteDeliveredEntries,
  sendTextMessage,
} from '../../app/src/features/messages/outgoing-messages';
import {
  applyPendingReadMarks,
  markConversationRead,
} from '../../app/src/features/messages/read-marks';
import {
  conversationTable,
  messageTable,
  openConversationTable,
} from '../../app/src/features/messages/tables';
import { outboxTable } from '../../app/src/sync/outbox/entry';
import { deleteRow, putRow } from '../../app/src/sync/tables';
import { registerCleanup } from '../support/cleanup';
import { startHeadlessApp, type HeadlessApp } from '../support/headless-app';
import { createGroup, insertHistory, sendText } from '../support/messages';
import { startRegion, type TestRegion } from '../support/region';
import { signIn, type UserClient } from '../support/user-client';
import { waitUntil } from '../support/wait-until';

const stopAfterTest = registerCleanup();
let region: TestRegion;
let gp: UserClient;
/** The nurse's phone. */
let phone: HeadlessApp;
let conversationId: string;

beforeAll(async () => {
  region = await startRegion();
  gp = await signIn(region, 'gp');
});
beforeEach(async () => {
  conversationId = await createConversation();
  phone = await startNurseDevice();
});
afterAll(() => region.stop());

async function createConversation(messageCount = 0) {
  const { id } = await createGroup(gp, [{ userId: region.userIds.nurse }]);
  await insertHistory(region.db, id, messageCount);
  return id;
}

function startNurseDevice() {
  const sessionServices = [maintainMessageCache, deleteDeliveredEntries];
  return stopAfterTest(startHeadlessApp(region, 'nurse', { sessionServices }));
}

function readConversation({ session: { store } }: HeadlessApp) {
  const stored = store.getRow(conversationTable, conversationId);
  return applyPendingReadMarks([stored], store.listRows(outboxTable))[0];
}

/** What the conversation's screen shows. */
function readThread() {
  const { store, userId } = phone.session;
  const conversation = readConversation(phone);
  const storedMessages = buildHistory(conversation, store.listRows(messageTable)).messages;
  const entries = store.listRows(outboxTable);
  return buildThread({ conversation, storedMessages, entries, userId }).map(
    ({ message, mark }) => ({ body: message.content.body, mark }),
  );
}

function waitForPendingWrites({ store }: HeadlessApp['session']) {
  return store.write([]);
}

function waitForMark(mark: string) {
  return waitUntil(() => readThread().at(-1)?.mark === mark);
}

function retryFirstEntry() {
  const { outbox, store } = phone.session;
  return outbox.retryEntry(store.listRows(outboxTable)[0]);
}

describe('sending', () => {
  test('messages written offline show as sending, and go in order on reconnecting', async () => {
    phone.setOffline(true);
    await sendTextMessage(phone.session, conversationId, 'First');
    await sendTextMessage(phone.session, conversationId, 'Second');
    expect(readThread().map(({ mark }) => mark)).toEqual(['sending', 'sending']);

    phone.setOffline(false);
    await phone.waitUntilSynced();

    expect(readThread()).toEqual([
      { body: 'First', mark: 'sent' },
      { body: 'Second', mark: 'sent' },
    ]);
  });

  test('an unsent message is marked failed after 2 minutes, and not before', async () => {
    phone.setOffline(true);
    await sendTextMessage(phone.session, conversationId, 'Hello');

    phone.device.clock.advanceBy(110 * SECOND_MS);
    await waitForPendingWrites(phone.session);
    expect(readThread()).toEqual([{ body: 'Hello', mark: 'sending' }]);

    phone.device.clock.advanceBy(10 * SECOND_MS);
    await waitForPendingWrites(phone.session);
    expect(readThread()).toEqual([{ body: 'Hello', mark: 'failed' }]);
  });

  test('a stored message whose answer is lost, retried 2 minutes later, is one sent message', async () => {
    phone.setOffline(true);
    phone.proxy.blockRequests(/\/api\/feed/);
    phone.proxy.dropNextResponse(/POST .*\/messages/);
    phone.setOffline(false);
    await sendTextMessage(phone.session, conversationId, 'Hello');
    const countStored = async () =>
      (await gp.callRoute(messageRoutes.listMessages, { conversationId })).messages.length;
    await waitUntil(() => phone.session.store.listRows(outboxTable)[0].lastError);
    phone.setOffline(true);
    phone.device.clock.advanceBy(2 * MINUTE_MS);
    await waitForMark('failed');
    expect(await countStored()).toBe(1);

    phone.setOffline(false);
    await retryFirstEntry();
    await waitForMark('sent');

    expect(await countStored()).toBe(1);
    expect(readThread()).toEqual([{ body: 'Hello', mark: 'sent' }]);
  });

  test('a message becomes read when the recipient has read it', async () => {
    await sendTextMessage(phone.session, conversationId, 'Hello');
    await phone.waitUntilSynced();

    await gp.sendCommand(messageRoutes.markConversationRead, { conversationId, position: 1 });
    await phone.waitUntilSynced();

    expect(readThread()).toEqual([{ body: 'Hello', mark: 'read' }]);
  });
});

describe('receiving', () => {
  test('a message sent while the reader is away and one sent as they reconnect arrive in order', async () => {
    phone.setOffline(true);
    await sendText(gp, conversationId, 'While away');

    phone.setOffline(false);
    await sendText(gp, conversationId, 'On reconnecting');
    await phone.waitUntilSynced();

    expect(readThread()).toEqual([{ body: 'While away' }, { body: 'On reconnecting' }]);
  });

  test('a device that followed each message agrees with one that signs in afterwards', async () => {
    await sendText(gp, conversationId, 'First');
    await sendText(gp, conversationId, 'Second');
    await sendTextMessage(phone.session, conversationId, 'Third');
    await phone.waitUntilSynced();

    const desk = await startNurseDevice();

    const expected = { unreadCount: 2, lastMessage: { content: { body: 'Third' } } };
    expect([readConversation(phone), readConversation(desk)]).toMatchObject([expected, expected]);
  });

  test('reading on one device clears the unread count on the other', async () => {
    await sendText(gp, conversationId, 'Hello');
    const desk = await startNurseDevice();
    expect(readConversation(desk).unreadCount).toBe(1);

    await markConversationRead(phone.session, conversationId, 1);
    await phone.waitUntilSynced();
    await desk.waitUntilSynced();

    expect(readConversation(desk).unreadCount).toBe(0);
  });

  test('reading offline clears the unread count at once', async () => {
    await sendText(gp, conversationId, 'Hello');
    await phone.waitUntilSynced();
    phone.setOffline(true);

    await markConversationRead(phone.session, conversationId, 1);

    expect(readConversation(phone).unreadCount).toBe(0);
  });
});

describe('the cache', () => {
  function listCachedMessages({ session }: HeadlessApp) {
    return session.store
      .listRows(messageTable)
      .filter((message) => message.conversationId === conversationId);
  }

  /** Opens the conversation `id`, pages to its first message, and closes it. */
  async function readWholeHistory({ session }: HeadlessApp, id: string) {
    const { store } = session;
    const conversation = store.getRow(conversationTable, id);
    await store.write([putRow(openConversationTable, 'screen', id)]);
    while (buildHistory(conversation, store.listRows(messageTable)).hasOlder) {
      await loadNextPage(session, conversation);
    }
    await store.write([deleteRow(openConversationTable, 'screen')]);
    await waitForPendingWrites(session);
  }

  test('a new device gets one page of a conversation of 10,000 messages', async () => {
    conversationId = await createConversation(10_000);

    expect(listCachedMessages(await startNurseDevice())).toHaveLength(50);
  });

  test('closing a conversation keeps only its latest messages', async () => {
    conversationId = await createConversation(MAX_CACHED_PER_CONVERSATION + 60);
    const desk = await startNurseDevice();

    await readWholeHistory(desk, conversationId);

    expect(Math.min(...listCachedMessages(desk).map(({ position }) => position))).toBe(61);
  });

  test('the messages of all conversations together stay within the limit', async () => {
    const ids = [];
    while (ids.length * MAX_CACHED_PER_CONVERSATION <= MAX_CACHED_MESSAGES) {
      ids.push(await createConversation(MAX_CACHED_PER_CONVERSATION));
    }
    const desk = await startNurseDevice();

    for (const id of ids) await readWholeHistory(desk, id);

    expect(desk.session.store.listRows(messageTable).length).toBe(MAX_CACHED_MESSAGES);
  });

  test('removal from a group erases its messages from the device', async () => {
    await sendText(gp, conversationId, 'Hello');
    await phone.waitUntilSynced();

    await gp.sendCommand(messageRoutes.removeConversationMember, {
      conversationId,
      memberId: region.userIds.nurse,
    });
    await phone.waitUntilSynced();

    expect(listCachedMessages(phone)).toEqual([]);
  });
});
