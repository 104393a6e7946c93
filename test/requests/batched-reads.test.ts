import { readFeedTail } from '../../server/src/platform/feed/session-feeds';
import { loadRequestRecords } from '../../server/src/requests/request-records';
import { startRegion } from '../support/region';
import { sendRequest } from '../support/requests';
import { signIn } from '../support/user-client';

let region, request, otherRequest;

beforeAll(async () => {
  region = await startRegion();
  const gp = await signIn(region, 'gp');
  request = await sendRequest(region, gp);
  otherRequest = await sendRequest(region, gp);
});
afterAll(() => region.stop());

function loadRecords(identifier, { id }) {
  const reader = { db: region.db, userId: region.userIds[identifier], now: new Date() };
  return loadRequestRecords(reader, [id]);
}

test('a stranger who reads in the same batch as a participant gets nothing', async () => {
  const results = await Promise.all([loadRecords('gp', request), loadRecords('nurse', request)]);

  expect(results).toMatchObject([[{ id: request.id }], []]);
});

test('participants in one batch each get their own read version', async () => {
  const results = await Promise.all([
    loadRecords('gp', request),
    loadRecords('internist', request),
  ]);

  expect(results).toMatchObject([[{ readVersion: 1 }], [{ readVersion: 0 }]]);
});

test('two reads of one user in a batch each get only the request that they name', async () => {
  const results = await Promise.all([loadRecords('gp', request), loadRecords('gp', otherRequest)]);

  expect(results).toMatchObject([[{ id: request.id }], [{ id: otherRequest.id }]]);
});

test('an unknown session in a batch gets no feed of another session', async () => {
  const session = await region.db.selectFrom('sessions').select('id').executeTakeFirstOrThrow();

  const tails = await Promise.all(
    [crypto.randomUUID(), session.id].map((sessionId) =>
      readFeedTail(region.db, { sessionId, afterSequence: 0, now: new Date() }),
    ),
  );

  expect(tails).toMatchObject([null, { sequence: 2 }]);
});
