import type { FeedCursor } from '@tele/contract/api';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { matchAnyId } from '../database/expressions';
import { prepareQuery } from '../database/prepared-query';
import { selectActiveSessions } from '../sessions/active-sessions';

export const MAX_ENTRIES_PER_PAGE = 500;

interface FeedTail extends FeedCursor {
  /** The entries that follow `afterSequence`, for at most one page. */
  entries: { recordType: string; recordId: string }[];
}

interface FeedTailInput {
  sessionId: string;
  afterSequence: number;
  now: Date;
}

/** Returns the latest cursor with the next entries, or no row when the session has ended. */
export const queryFeedTail = prepareQuery<FeedTailInput, FeedTail>(
  (db, { sessionId, afterSequence, now }) => {
    const entries = sql<FeedTail['entries']>`(
      select coalesce(json_agg(
        json_build_object('recordType', record_type, 'recordId', record_id) order by sequence
      ), '[]')
      from feed_entries
      where user_id = users.id and sequence > ${afterSequence}
        and sequence <= ${afterSequence}::bigint + ${sql.lit(MAX_ENTRIES_PER_PAGE)}
    )`;
    return selectActiveSessions(db, now)
      .innerJoin('feedCounters', 'feedCounters.userId', 'users.id')
      .select(['epoch', 'sequence', entries.as('entries')])
      .where('sessions.id', '=', sessionId);
  },
);

/** Returns the latest feed cursor of each of `sessionIds` that is still active. */
export async function readSessionCursors(
  db: Database,
  sessionIds: string[],
  now: Date,
): Promise<Map<string, FeedCursor>> {
  const rows = await selectActiveSessions(db, now)
    .innerJoin('feedCounters', 'feedCounters.userId', 'users.id')
    .select(['sessions.id', 'epoch', 'sequence'])
    .where('sessions.id', '=', matchAnyId(sessionIds))
    .execute();
  return new Map(rows.map(({ id, ...cursor }) => [id, cursor]));
}
