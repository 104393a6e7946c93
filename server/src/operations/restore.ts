import type { Restore } from '@tele/contract/operations';
import { sql } from 'kysely';
import { recordAuditEvent } from '../platform/audit';
import type { Database } from '../platform/database/connection';
import { formatInstant } from '../platform/database/expressions';

/** Prepares a restored database. It must run before any server writes to it. */
export function finishRestore(db: Database, now: Date): Promise<{ backupAt: Date }> {
  return db.transaction().execute(async (transaction) => {
    const lastWriteAt = sql<Date>`greatest(
      (select max(at) from audit_events),
      (select max(created_at) from feed_entries),
      'epoch'
    )`;
    const restore = await transaction
      .insertInto('restores')
      .values({ backupAt: lastWriteAt, restoredAt: now })
      .returning('backupAt')
      .executeTakeFirstOrThrow();
    // Sequence numbers that devices have already seen will be issued again.
    await transaction
      .updateTable('feedCounters')
      .set({ epoch: sql`gen_random_uuid()` })
      .execute();
    // The backup may hold a session or a portal key that was revoked since.
    await transaction
      .updateTable('sessions')
      .set({ revokedAt: now })
      .where('revokedAt', 'is', null)
      .execute();
    await transaction.deleteFrom('portalKeys').execute();
    await recordAuditEvent({ db: transaction, now }, { action: 'backup.restored' });
    return restore;
  });
}

export function listRestores(db: Database): Promise<Restore[]> {
  return db
    .selectFrom('restores')
    .select([
      formatInstant('backupAt').as('backupAt'),
      formatInstant('restoredAt').as('restoredAt'),
    ])
    .orderBy('restores.restoredAt')
    .execute();
}
