import { sql } from 'kysely';
import type { UnitOfWork } from '../platform/context';

/**
 * Serialises administrators' changes until `work` commits. Rules that span rows, such as unique
 * names and the last administrator, are checked under it.
 */
export async function lockDirectory(work: UnitOfWork): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('directory'))`.execute(work.db);
}
