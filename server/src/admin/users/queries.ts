import type { adminRoutes, ManagedUser, UserStatus } from '@tele/contract/admin';
import type { ParsedRouteInput } from '@tele/contract/api';
import type { Role } from '@tele/contract/directory';
import { sql, type SelectQueryBuilder } from 'kysely';
import { filterLockedIdentifiers } from '../../auth/lockout';
import type { Database } from '../../platform/database/connection';
import { readPage, type Page } from '../../platform/database/paging';
import type { Tables } from '../../platform/database/tables';
import { createNotFoundError } from '../../platform/errors';
import type { Reader } from '../../platform/feed/sources';
import { matchUserSearch, USER_NAME_ORDER } from './search';

export type Account = Omit<ManagedUser, 'isLocked'>;

export const USER_ROLE = sql<Role>`roles[1]`;
export const USER_STATUS = sql<UserStatus>`case
  when disabled_at is not null then 'disabled'
  when password_hash is null then 'invited'
  else 'active'
end`;

/** Every account but the erased ones, which nobody can administer. */
export function selectAccounts(
  db: Database,
): SelectQueryBuilder<Tables, 'users' | 'establishments', Account> {
  return db
    .selectFrom('users')
    .innerJoin('establishments', 'establishments.id', 'users.establishmentId')
    .select(['users.id', 'identifier', 'displayName', 'email', 'phone', 'profession', 'language'])
    .select([
      'establishmentId',
      'establishments.name as establishmentName',
      USER_ROLE.as('role'),
      USER_STATUS.as('status'),
      sql<boolean>`password_hash is not null`.as('hasPassword'),
      sql<boolean>`encrypted_totp_secret is not null`.as('hasAuthenticator'),
      sql<string[]>`array(
        select group_id from group_members where user_id = users.id
      )`.as('groupIds'),
    ])
    .where('erasedAt', 'is', null);
}

export function requireAccount(db: Database, userId: string): Promise<Account> {
  return selectAccounts(db)
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('User'));
}

export async function loadManagedUser({ db, now }: Reader, userId: string): Promise<ManagedUser> {
  const account = await requireAccount(db, userId);
  const lockedIdentifiers = await filterLockedIdentifiers(db, [account.identifier], now);
  return { ...account, isLocked: lockedIdentifiers.length > 0 };
}

export async function searchUsers(
  { db, now }: Reader,
  filter: ParsedRouteInput<typeof adminRoutes.searchUsers>,
): Promise<Page<ManagedUser>> {
  let query = selectAccounts(db).where(matchUserSearch(filter)).orderBy(USER_NAME_ORDER);
  if (filter.status) query = query.where(USER_STATUS, '=', filter.status);
  if (filter.role) query = query.where(USER_ROLE, '=', filter.role);
  if (filter.groupId) {
    const members = db.selectFrom('groupMembers').where('groupId', '=', filter.groupId);
    query = query.where('users.id', 'in', members.select('userId'));
  }

  const { items: accounts, hasMore } = await readPage(query);
  const identifiers = accounts.map(({ identifier }) => identifier);
  const lockedIdentifiers = await filterLockedIdentifiers(db, identifiers, now);
  const items = accounts.map((account) => ({
    ...account,
    isLocked: lockedIdentifiers.includes(account.identifier),
  }));
  return { items, hasMore };
}
