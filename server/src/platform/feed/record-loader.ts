import { sql, type Expression } from 'kysely';
import { batchQuery, getLatestTime } from '../database/batched-query';
import type { Database } from '../database/connection';
import { passArray } from '../database/expressions';
import { prepareQuery } from '../database/prepared-query';
import type { Reader } from './sources';

interface RecordLookup<Id> {
  userId: Id;
  recordId: Id;
  now: Date;
}

/**
 * Makes a source's `loadRecords` from the query of one record for one user. All the readers of a
 * change then share one statement.
 */
export function prepareRecordLoader<Row extends object>(
  selectRecord: (db: Database, lookup: RecordLookup<Expression<string>>) => Expression<Row>,
): (reader: Reader, recordIds: string[]) => Promise<Row[]> {
  const queryRecords = prepareQuery(
    (db, { userIds, recordIds, now }: { userIds: string[]; recordIds: string[]; now: Date }) => {
      const userId = sql<string>`lookup.reader_id`;
      const recordId = sql<string>`lookup.record_id`;
      // `offset 0` makes the planner run the subquery once for each lookup, on its indexes.
      return sql<Row & { lookupIndex: number }>`
        select lookup.lookup_number - 1 as lookup_index, record.*
        from unnest(${passArray(userIds, 'uuid')}, ${passArray(recordIds, 'uuid')})
          with ordinality as lookup (reader_id, record_id, lookup_number),
          lateral (${selectRecord(db, { userId, recordId, now })} offset 0) as record`;
    },
  );

  const findRecord = batchQuery(async (db, lookups: RecordLookup<string>[]) => {
    const rows = await queryRecords(db, {
      userIds: lookups.map((lookup) => lookup.userId),
      recordIds: lookups.map((lookup) => lookup.recordId),
      now: getLatestTime(lookups),
    });
    const records = new Map(rows.map(({ lookupIndex, ...record }) => [lookupIndex, record as Row]));
    return lookups.map((_lookup, index) => records.get(index));
  });

  return async ({ db, userId, now }, recordIds) => {
    const lookups = recordIds.map((recordId) => findRecord(db, { userId, recordId, now }));
    return (await Promise.all(lookups)).filter((record) => record !== undefined);
  };
}
