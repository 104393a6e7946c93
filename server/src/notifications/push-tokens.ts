import type { NotificationCategory } from '@tele/contract/notifications';
import { sql } from 'kysely';
import type { UnitOfWork } from '../platform/context';
import type { Database } from '../platform/database/connection';
import { matchAnyId } from '../platform/database/expressions';
import { prepareQuery } from '../platform/database/prepared-query';
import { selectActiveSessions } from '../platform/sessions/active-sessions';
import { acceptsCategory } from './settings';
import type { PushTokenRow } from './tables';

/** Takes the token from the phone's previous user, and replaces the session's previous token. */
export async function registerPushToken({ db }: UnitOfWork, row: PushTokenRow): Promise<void> {
  await deletePushTokens(db, { sessionId: row.sessionId });
  await db
    .insertInto('pushTokens')
    .values(row)
    .onConflict((conflict) => conflict.column('token').doUpdateSet(row))
    .execute();
}

/** Deletes the tokens that match every field of `filter`. */
export async function deletePushTokens(
  db: Database,
  filter: { sessionId: string; token?: string } | { userId: string },
): Promise<void> {
  await db
    .deleteFrom('pushTokens')
    .where((eb) => eb.and(filter))
    .execute();
}

interface TokenFilter {
  userIds: string[];
  sessionId?: string;
  category?: NotificationCategory;
}

const queryActiveTokens = prepareQuery(
  (db, { userIds, sessionId, category, now }: TokenFilter & { now: Date }) =>
    selectActiveSessions(db, now)
      .innerJoin('pushTokens', 'pushTokens.sessionId', 'sessions.id')
      .select(['token', 'service', 'sessionId', 'pushTokens.userId', 'pushTokens.language'])
      .where('pushTokens.userId', '=', matchAnyId(userIds))
      .where(sql<boolean>`coalesce(sessions.id = ${sessionId}, true)`)
      .where(acceptsCategory(category, now)),
);

/** Lists the tokens of active sessions, leaving out the users who have muted `category`. */
export function listActiveTokens(
  db: Database,
  now: Date,
  filter: TokenFilter,
): Promise<PushTokenRow[]> {
  return queryActiveTokens(db, { ...filter, now });
}
