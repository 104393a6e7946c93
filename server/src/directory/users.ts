import { randomUUID } from 'node:crypto';
import { chunk } from 'es-toolkit/array';
import type { Insertable } from 'kysely';
import { generateToken } from '../platform/crypto';
import type { Database } from '../platform/database/connection';
import type { Tables } from '../platform/database/tables';

export type NewUser = Omit<Insertable<Tables['users']>, 'storageSecret'>;

/** A statement takes at most 65,535 parameters, and compiling a long one blocks the process. */
const USERS_PER_STATEMENT = 500;

/** Inserts users with their storage secret and feed counter. */
export async function insertUsers(
  db: Database,
  users: (NewUser & { id: string })[],
): Promise<void> {
  for (const batch of chunk(users, USERS_PER_STATEMENT)) {
    const rows = batch.map((user) => ({ ...user, storageSecret: generateToken() }));
    const counters = batch.map(({ id }) => ({ userId: id }));
    await db.insertInto('users').values(rows).execute();
    await db.insertInto('feedCounters').values(counters).execute();
  }
}

/** Returns the user's id. */
export async function insertUser(db: Database, user: NewUser): Promise<string> {
  const id = user.id ?? randomUUID();
  await insertUsers(db, [{ ...user, id }]);
  return id;
}
