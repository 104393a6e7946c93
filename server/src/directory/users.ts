import type { Insertable } from 'kysely';
import { generateToken } from '../platform/crypto';
import type { Database } from '../platform/database/connection';
import type { Tables } from '../platform/database/tables';

export type NewUser = Omit<Insertable<Tables['users']>, 'storageSecret'>;

/** Inserts a user with their storage secret and feed counter, and returns the user's id. */
export async function insertUser(db: Database, user: NewUser): Promise<string> {
  const { id } = await db
    .insertInto('users')
    .values({ ...user, storageSecret: generateToken() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db.insertInto('feedCounters').values({ userId: id }).execute();
  return id;
}
