import { chunk } from 'es-toolkit/array';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { matchAnyId } from '../database/expressions';
import type { MessageBus } from '../database/message-bus';

export const FeedTopic = { users: 'feed.users', documents: 'feed.documents' } as const;

const USER_IDS_PER_NOTIFICATION = 200;

interface PendingEntry {
  userId: string;
  recordType: string;
  recordId: string;
}

/** Collects the feed rows of one transaction, so that the counters are locked last and briefly. */
export class FeedBatch {
  private readonly entries = new Map<string, PendingEntry>();
  private readonly notifiedUserIds = new Set<string>();
  private readonly resetUserIds = new Set<string>();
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
    if (this.entries.size === 0 && this.resetUserIds.size === 0) return;
    // Locking in id order prevents deadlocks. Holding the locks until commit makes each user's
    // sequence numbers visible in order, so a reader never skips one.
    await db
      .selectFrom('feedCounters')
      .select('userId')
      .where('userId', '=', matchAnyId([...this.notifiedUserIds]))
      .orderBy('userId')
      .forUpdate()
      .execute();
    if (this.resetUserIds.size > 0) await startNewEpoch(db, [...this.resetUserIds]);
    if (this.entries.size > 0) await insertEntries(db, [...this.entries.values()], now);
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

async function insertEntries(db: Database, entries: PendingEntry[], now: Date): Promise<void> {
  await sql`
    with pending as (
      select * from unnest(
        ${entries.map((entry) => entry.userId)}::uuid[],
        ${entries.map((entry) => entry.recordType)}::text[],
        ${entries.map((entry) => entry.recordId)}::text[]
      ) as entry (user_id, record_type, record_id)
    ), counters as (
      update feed_counters set sequence = sequence + added.entry_count
      from (select user_id, count(*) as entry_count from pending group by user_id) as added
      where feed_counters.user_id = added.user_id
      returning feed_counters.user_id, sequence - added.entry_count as previous_sequence
    )
    insert into feed_entries (user_id, sequence, record_type, record_id, created_at)
    select user_id, previous_sequence + row_number() over (partition by user_id),
      record_type, record_id, ${now}
    from pending join counters using (user_id)
  `.execute(db);
}
