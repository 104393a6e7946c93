import { buildHistory } from '../cache/history';
import { buildThread } from './thread';

const conversation = { id: 'conversation', firstPosition: 1, readByOthersPosition: 0 };

function buildMessage(position: number, overrides = {}) {
  return {
    id: `message-${position}`,
    conversationId: conversation.id,
    position,
    senderId: 'colleague',
    content: { kind: 'text', body: 'Hello' },
    sentAt: '2026-03-02T10:00:00',
    ...overrides,
  };
}

function buildTestThread(storedMessages, overrides = {}) {
  return buildThread({ conversation, storedMessages, entries: [], userId: 'user', ...overrides });
}

test('each local day starts with a separator', () => {
  const times = ['2026-03-01T23:58:00', '2026-03-01T23:59:00', '2026-03-02T00:01:00'];

  const thread = buildTestThread(times.map((sentAt, index) => buildMessage(index + 1, { sentAt })));

  expect(thread.map(({ startsDay }) => startsDay)).toEqual([true, false, true]);
});

test('the unread separator stands before the first unread message of somebody else', () => {
  const messages = [buildMessage(1), buildMessage(2, { senderId: 'user' }), buildMessage(3)];

  const thread = buildTestThread(messages, { unreadAfterPosition: 1 });

  expect(thread.map(({ isFirstUnread }) => isFirstUnread)).toEqual([false, false, true]);
});

test('a stored message that is also a failed outbox entry appears once, as sent', () => {
  const input = { conversationId: conversation.id, messageId: 'message-1', body: 'Hello' };
  const entries = [{ routeName: 'sendMessage', state: 'failed', input }];

  const thread = buildTestThread([buildMessage(1, { senderId: 'user' })], { entries });

  expect(thread.map(({ mark }) => mark)).toEqual(['sent']);
});

test('cached messages before a gap are left out, so that paging fills the gap', () => {
  const cache = [5, 1, 4, 2].map((position) => buildMessage(position));

  const history = buildHistory({ ...conversation, lastMessage: buildMessage(5) }, cache);

  expect(history).toMatchObject({ messages: [{ position: 4 }, { position: 5 }], hasOlder: true });
});
