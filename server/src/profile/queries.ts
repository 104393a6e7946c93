import type { Profile } from '@tele/contract/profile';
import { sql } from 'kysely';
import type { Database } from '../platform/database/connection';

export async function loadProfile(db: Database, userId: string): Promise<Profile> {
  const { establishmentId, name, kind, archiveLinked, ...user } = await db
    .selectFrom('users')
    .innerJoin('establishments', 'establishments.id', 'users.establishmentId')
    .select(['users.id', 'identifier', 'displayName', 'profession', 'roles'])
    .select(['establishmentId', 'name', 'kind', 'archiveLinked'])
    .select([
      sql<boolean>`encrypted_totp_secret is not null`.as('mfaEnabled'),
      sql<string[]>`array(
        select group_id from group_members where user_id = users.id order by group_id
      )`.as('groupIds'),
    ])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  return { ...user, establishment: { id: establishmentId, name, kind, archiveLinked } };
}
