import { shuffle } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { sql } from 'kysely';
import { connectMessageBus } from '../../server/src/platform/database/message-bus';
import { prepareQuery } from '../../server/src/platform/database/prepared-query';
import { runTransaction } from '../../server/src/platform/transaction';
import { startRegion, type TestRegion } from '../support/region';
import { waitUntil } from '../support/wait-until';

let region: TestRegion;

beforeAll(async () => {
  region = await startRegion({ poolSize: 8 });
});
afterAll(() => region.stop());

/** Publishes `payloads` as another process would, and returns those that this server receives. */
async function publishFromOtherProcess(payloads: string[]) {
  const { database, logger } = region.services;
  const received: string[] = [];
  const unsubscribe = region.server.context.bus.subscribe('test', (payload) =>
    received.push(payload),
  );
  const otherBus = await connectMessageBus(region.db, database.url, logger);
  for (const payload of [...payloads, 'end']) otherBus.publish('test', payload);
  await otherBus.close();
  await waitUntil(() => received.includes('end'));
  unsubscribe();
  return received.slice(0, -1);
}

test('batched bus messages keep their order and their repeats', async () => {
  expect(await publishFromOtherProcess(['on', 'off', 'on'])).toEqual(['on', 'off', 'on']);
});

test('an oversized bus message does not lose the rest of its batch', async () => {
  expect(await publishFromOtherProcess(['a'.repeat(8000), 'small'])).toEqual(['small']);
});

test('a prepared query runs as one named statement with the values of each call', async () => {
  const queryDouble = prepareQuery(
    (_db, { value }: { value: number }) => sql`select 2 * ${value}::int as doubled`,
  );

  await region.db.connection().execute(async (db) => {
    expect(await queryDouble(db, { value: 1 })).toEqual([{ doubled: 2 }]);
    expect(await queryDouble(db, { value: 4 })).toEqual([{ doubled: 8 }]);
    const statements =
      await sql`select from pg_prepared_statements where statement like '%doubled'`.execute(db);
    expect(statements.rows).toHaveLength(1);
  });
});

test('concurrent writes to the same users in any order give each user consecutive sequences', async () => {
  const userIds = Object.values(region.userIds);

  await Promise.all(
    range(100).map((index) =>
      runTransaction(region.server.context, async ({ feed }) =>
        feed.publishRecord({ name: 'test' }, String(index), shuffle(userIds)),
      ),
    ),
  );

  const { rows } = await sql`
    select distinct count(*), max(sequence) - min(sequence) + 1 as span
    from feed_entries where record_type = 'test' group by user_id`.execute(region.db);
  expect(rows).toEqual([{ count: 100, span: 100 }]);
});
