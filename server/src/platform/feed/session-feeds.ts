import type { FeedCursor } from '@tele/contract/api';
import { sql } from 'kysely';
import { batchQuery, getLatestTime } from '../database/batched-query';
import type { Database } from '../database/connection';
import { matchAnyId, passArray } from '../database/expressions';
import { prepareQuery } from '../database/prepared-query';
import { selectActiveSessions } from '../sessions/active-sessions';

export const MAX_ENTRIES_PER_PAGE = 500;

interface FeedTail extends FeedCursor {
  /** The entries that follow `afterSequence`, for at most one page. */
  entries: { recordType: string; recordId: string }[];
}

interface FeedPosition {
  sessionId: string;
  afterSequence: number;
  now: Date;
}

const FEED_TAIL = sql`json_build_object('epoch', epoch, 'sequence', sequence, 'entries', (
  select coalesce(json_agg(
    json_build_object('recordType', record_type, 'recordId', record_id) order by sequence
  ), '[]')
  from feed_entries
  where user_id = users.id and sequence > reader.after_sequence
    and sequence <= reader.after_sequence + ${sql.lit(MAX_ENTRIES_PER_PAGE)}
))`;

const queryFeedTails = prepareQuery(
  (db, input: { sessionIds: string[]; afterSequences: number[]; now: Date }) => {
    const tail = selectActiveSessions(db, input.now)
      .innerJoin('feedCounters', 'feedCounters.userId', 'users.id')
      .select(FEED_TAIL.as('tail'))
      .where('sessions.id', '=', sql<string>`reader.session_id`);
    return sql<{ tail: FeedTail | null }>`
      select ${tail} as tail
      from unnest(${passArray(input.sessionIds, 'uuid')}, ${passArray(input.afterSequences, 'bigint')})
        with ordinality as reader (session_id, after_sequence, position)
      order by position`;
  },
);

/** Returns the latest cursor with the next entries, or null when the session has ended. */
export const readFeedTail = batchQuery(async (db, positions: FeedPosition[]) => {
  const rows = await queryFeedTails(db, {
    sessionIds: positions.map((position) => position.sessionId),
    afterSequences: positions.map((position) => position.afterSequence),
    now: getLatestTime(positions),
  });
  return rows.map((row) => row.tail);
});

const querySessionCursors = prepareQuery(
  (db, { sessionIds, now }: { sessionIds: string[]; now: Date }) =>
    selectActiveSessions(db, now)
      .innerJoin('feedCounters', 'feedCounters.userId', 'users.id')
      .select(['sessions.id', 'epoch', 'sequence'])
      .where('sessions.id', '=', matchAnyId(sessionIds)),
);

/** Returns the latest feed cursor of each of `sessionIds` that is still active. */
export async function readSessionCursors(
  db: Database,
  sessionIds: string[],
  now: Date,
): Promise<Map<string, FeedCursor>> {
  const rows = await querySessionCursors(db, { sessionIds, now });
  return new Map(rows.map(({ id, ...cursor }) => [id, cursor]));
}
