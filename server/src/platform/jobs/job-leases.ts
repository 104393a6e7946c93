import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../database/connection';
import { passLimit } from '../database/expressions';
import { prepareQuery } from '../database/prepared-query';

/** The job of a killed process is available to the others after at most this long. */
export const LEASE_DURATION_MS = 9000;

// Leases use the database's clock, which all servers share. Due times use the injected clock.
const LEASE_EXPIRY = sql<Date>`now() + ${LEASE_DURATION_MS} * interval '1 millisecond'`;

export interface LeasedJob {
  id: number;
  leaseId: string | null;
  payload: object;
  attemptCount: number;
}

function isAvailable(now: Date): Expression<SqlBool> {
  return sql`run_at <= ${now} and (lease_expires_at is null or lease_expires_at < now())`;
}

function isLeaseHeld(job: LeasedJob): Expression<SqlBool> {
  return sql`id = ${job.id} and lease_id = ${job.leaseId}`;
}

export async function listDueJobTypes(db: Database, now: Date): Promise<string[]> {
  const rows = await db
    .selectFrom('jobs')
    .select('type')
    .distinct()
    .where(isAvailable(now))
    .execute();
  return rows.map((row) => row.type);
}

/** Leases up to `maxCount` due jobs of `type`, the oldest first. */
export const leaseDueJobs = prepareQuery(
  (db, { type, maxCount, now }: { type: string; maxCount: number; now: Date }) => {
    const dueJobIds = db
      .selectFrom('jobs')
      .select('id')
      .where('type', '=', type)
      .where(isAvailable(now))
      .orderBy('runAt')
      .limit(passLimit(maxCount))
      .forUpdate()
      .skipLocked();
    return db
      .updateTable('jobs')
      .set((eb) => ({
        leaseId: sql`gen_random_uuid()`,
        leaseExpiresAt: LEASE_EXPIRY,
        attemptCount: eb('attemptCount', '+', 1),
      }))
      .where('id', '=', sql<number>`any(array${dueJobIds})`)
      .returning(['id', 'leaseId', 'payload', 'attemptCount']);
  },
);

/** Returns false when the job was replaced or another server has leased it. */
export async function renewLease(db: Database, job: LeasedJob): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('jobs')
    .set({ leaseExpiresAt: LEASE_EXPIRY })
    .where(isLeaseHeld(job))
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

export const deleteLeasedJob = prepareQuery((db, job: LeasedJob) =>
  db.deleteFrom('jobs').where(isLeaseHeld(job)),
);

export async function rescheduleLeasedJob(
  db: Database,
  job: LeasedJob,
  schedule: { runAt: Date; attemptCount: number },
): Promise<void> {
  await db
    .updateTable('jobs')
    .set({ ...schedule, leaseId: null, leaseExpiresAt: null })
    .where(isLeaseHeld(job))
    .execute();
}
