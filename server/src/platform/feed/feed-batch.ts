import type { FeedCursor } from '@tele/contract/api';
import { chunk } from 'es-toolkit/array';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection';
import { matchAnyId, passArray } from '../database/expressions';
import type { MessageBus } from '../database/message-bus';
import { prepareQuery } from '../database/prepared-query';

export const FeedTopic = { users: 'feed.users', documents: 'feed.documents' } as const;

const USER_IDS_PER_NOTIFICATION = 200;

interface PendingEntry {
  userId: string;
  recordType: string;
  recordId: string;
}

interface EntryColumns {
  userIds: string[];
  recordTypes: string[];
  recordIds: string[];
  now: Date;
}

/**
 * Locking in id order prevents deadlocks. Holding the locks until commit makes each user's sequence
 * numbers visible in order, so a reader never skips one.
 */
function lockCounters(userIds: string[]): RawBuilder<unknown> {
  return sql`
    select user_id from feed_counters where user_id = ${matchAnyId(userIds)}
    order by user_id for update`;
}

const insertEntries = prepareQuery(
  (_db, { userIds, recordTypes, recordIds, now }: EntryColumns) =>
    sql<FeedCursor & { userId: string }>`
      with pending as (
        select * from unnest(
          ${passArray(userIds, 'uuid')},
          ${passArray(recordTypes, 'text')},
          ${passArray(recordIds, 'text')}
        ) as entry (user_id, record_type, record_id)
      ), counters as (
        update feed_counters set sequence = sequence + added.entry_count
        from (select user_id, count(*) as entry_count from pending group by user_id) as added
        where feed_counters.user_id = any(array(${lockCounters(userIds)}))
          and feed_counters.user_id = added.user_id
        returning feed_counters.user_id, epoch, sequence, added.entry_count
      ), entries as (
        insert into feed_entries (user_id, sequence, record_type, record_id, created_at)
        select user_id, sequence - entry_count + row_number() over (partition by user_id),
          record_type, record_id, ${now}
        from pending join counters using (user_id)
      )
      select user_id, epoch, sequence from counters`,
);

/** Collects the feed rows of one transaction, so that the counters are locked last and briefly. */
export class FeedBatch {
  private readonly entries = new Map<string, PendingEntry>();
  private readonly notifiedUserIds = new Set<string>();
  private readonly resetUserIds = new Set<string>();
  private readonly cursorsByUserId = new Map<string, FeedCursor>();
  private hasDocumentChanges = false;

  /** `userIds` must include the users who have just lost access, who then receive a removal. */
  publishRecord(type: { name: string }, recordId: string, userIds: string[]): void {
    for (const userId of userIds) {
      const entry = { userId, recordType: type.name, recordId };
      this.entries.set(`${userId}/${type.name}/${recordId}`, entry);
      this.notifyUser(userId);
    }
  }

  /** Makes every server reload the shared documents and broadcast those that changed. */
  publishDocuments(): void {
    this.hasDocumentChanges = true;
  }

  /** Starts a new epoch, so that the user's devices replace their cache with a snapshot. */
  resetUser(userId: string): void {
    this.resetUserIds.add(userId);
    this.notifyUser(userId);
  }

  /** Makes the user's sockets check their session and their feed. */
  notifyUser(userId: string): void {
    this.notifiedUserIds.add(userId);
  }

  async writeEntries(db: Database, now: Date): Promise<void> {
    if (this.resetUserIds.size > 0) {
      await lockCounters([...this.notifiedUserIds]).execute(db);
      await startNewEpoch(db, [...this.resetUserIds]);
    }
    if (this.entries.size === 0) return;
    const entries = [...this.entries.values()];
    const counters = await insertEntries(db, {
      userIds: entries.map((entry) => entry.userId),
      recordTypes: entries.map((entry) => entry.recordType),
      recordIds: entries.map((entry) => entry.recordId),
      now,
    });
    for (const { userId, ...cursor } of counters) this.cursorsByUserId.set(userId, cursor);
  }

  /** The user's cursor after `writeEntries`, or undefined when it wrote no entry for them. */
  getWrittenCursor(userId: string): FeedCursor | undefined {
    return this.cursorsByUserId.get(userId);
  }

  notifyServers(bus: MessageBus): void {
    for (const userIds of chunk([...this.notifiedUserIds], USER_IDS_PER_NOTIFICATION)) {
      bus.publish(FeedTopic.users, userIds.join(','));
    }
    if (this.hasDocumentChanges) bus.publish(FeedTopic.documents, '');
  }
}

export async function startNewEpoch(db: Database, userIds: string[]): Promise<void> {
  await db
    .updateTable('feedCounters')
    .set({ epoch: sql`gen_random_uuid()` })
    .where('userId', '=', matchAnyId(userIds))
    .execute();
}
