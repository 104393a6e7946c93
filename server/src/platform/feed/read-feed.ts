import type { FeedCursor } from '@tele/contract/api';
import type { FeedChange, FeedPage } from '@tele/contract/feed';
import { groupBy, uniq } from 'es-toolkit/array';
import { Semaphore } from 'es-toolkit/promise';
import type { Database } from '../database/connection';
import { startNewEpoch } from './feed-batch';
import { MAX_ENTRIES_PER_PAGE, readFeedTail } from './session-feeds';
import type { Reader, RecordSource } from './sources';

/**
 * After a restore every device asks for a snapshot. Unlimited, they would fill the pool's queue, so
 * that no alert got through and no snapshot ended before its timeout.
 */
const MAX_CONCURRENT_SNAPSHOTS = 4;
const snapshotSlots = new Semaphore(MAX_CONCURRENT_SNAPSHOTS);

/**
 * Returns the changes after `cursor`, a snapshot when the feed cannot continue from it, or
 * undefined when the session has ended.
 */
export async function readFeedPage(
  reader: Reader,
  sessionId: string,
  sources: RecordSource[],
  cursor: FeedCursor | undefined,
): Promise<FeedPage | undefined> {
  const afterSequence = cursor?.sequence ?? 0;
  const tail = await readFeedTail(reader.db, { sessionId, afterSequence, now: reader.now });
  if (!tail) return undefined;
  const { entries, ...latestCursor } = tail;

  if (cursor?.epoch !== latestCursor.epoch) return readSnapshot(reader, sources);
  if (cursor.sequence > latestCursor.sequence) {
    // The database was restored from a backup, so this epoch's sequence numbers will be reused.
    await startNewEpoch(reader.db, [reader.userId]);
    return readSnapshot(reader, sources);
  }

  const lastSequence = Math.min(latestCursor.sequence, cursor.sequence + MAX_ENTRIES_PER_PAGE);
  const hasPrunedEntries = entries.length < lastSequence - cursor.sequence;
  if (hasPrunedEntries) return readSnapshot(reader, sources);

  const entriesByType = groupBy(entries, (entry) => entry.recordType);
  const changesBySource = await Promise.all(
    sources.flatMap((source) => {
      const ids = entriesByType[source.type.name]?.map((entry) => entry.recordId);
      return ids ? [loadChanges(reader, source, uniq(ids))] : [];
    }),
  );
  return {
    previousCursor: cursor,
    cursor: { epoch: cursor.epoch, sequence: lastSequence },
    changes: changesBySource.flat(),
    hasMore: lastSequence < latestCursor.sequence,
  };
}

export function readLatestCursor(db: Database, userId: string): Promise<FeedCursor> {
  return db
    .selectFrom('feedCounters')
    .select(['epoch', 'sequence'])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
}

async function loadChanges(
  reader: Reader,
  source: RecordSource,
  ids: string[],
): Promise<FeedChange[]> {
  const records = await source.loadRecords(reader, ids);
  const recordsById = new Map(records.map((record) => [record.id, record]));
  return ids.map((id) => ({ type: source.type.name, id, record: recordsById.get(id) ?? null }));
}

async function readSnapshot(reader: Reader, sources: RecordSource[]): Promise<FeedPage> {
  await snapshotSlots.acquire();
  try {
    // The cursor is read first: a concurrent change is then delivered twice rather than never.
    const cursor = await readLatestCursor(reader.db, reader.userId);
    const changes: FeedChange[] = [];
    for (const source of sources) {
      for (const record of await source.loadSnapshot(reader)) {
        changes.push({ type: source.type.name, id: record.id, record });
      }
    }
    return { previousCursor: null, cursor, changes, hasMore: false };
  } finally {
    snapshotSlots.release();
  }
}
