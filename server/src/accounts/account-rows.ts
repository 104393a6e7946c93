import type { Selectable, Updateable } from 'kysely';
import type { Database } from '../platform/database/connection';
import type { Tables } from '../platform/database/tables';
import { createNotFoundError } from '../platform/errors';

export type AccountRow = Selectable<Tables['users']>;

export function loadAccount(db: Database, userId: string): Promise<AccountRow> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('User'));
}

/** Returns the updated row. */
export function updateAccount(
  db: Database,
  userId: string,
  changes: Updateable<Tables['users']>,
): Promise<AccountRow> {
  return db
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundError('User'));
}
