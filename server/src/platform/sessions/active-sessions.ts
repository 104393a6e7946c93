import type { Role } from '@tele/contract/directory';
import type { SelectQueryBuilder } from 'kysely';
import type { ServerContext, UnitOfWork } from '../context';
import { batchQuery, getLatestTime } from '../database/batched-query';
import type { Database } from '../database/connection';
import { matchAnyId } from '../database/expressions';
import { prepareQuery } from '../database/prepared-query';
import type { Tables } from '../database/tables';
import { createUnauthenticatedError } from '../errors';

export interface SessionUser {
  id: string;
  establishmentId: string;
  roles: Role[];
  sessionId: string;
  deviceId: string;
}

/** Sessions, joined with their user, that are not expired, revoked or of a disabled account. */
export function selectActiveSessions(
  db: Database,
  now: Date,
): SelectQueryBuilder<Tables, 'sessions' | 'users', object> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .where('sessions.revokedAt', 'is', null)
    .where('sessions.expiresAt', '>', now)
    .where('users.disabledAt', 'is', null);
}

const querySessionUsers = prepareQuery(
  (db, { sessionIds, now }: { sessionIds: string[]; now: Date }) =>
    selectActiveSessions(db, now)
      .select(['users.id', 'establishmentId', 'roles', 'sessions.id as sessionId', 'deviceId'])
      .where('sessions.id', '=', matchAnyId(sessionIds)),
);

const findSessionUser = batchQuery(async (db, lookups: { sessionId: string; now: Date }[]) => {
  const sessionIds = lookups.map((lookup) => lookup.sessionId);
  const users = await querySessionUsers(db, { sessionIds, now: getLatestTime(lookups) });
  return sessionIds.map((sessionId) => users.find((user) => user.sessionId === sessionId));
});

/** Reads the session on every call, so that a revocation applies before the token expires. */
export async function authenticateUser(
  context: ServerContext,
  accessToken: string,
): Promise<SessionUser> {
  const sessionId = await context.accessTokens.readSessionId(accessToken);
  if (!sessionId) throw createUnauthenticatedError();
  return loadSessionUser(context, sessionId);
}

/** Throws when the session has ended. */
export async function loadSessionUser(
  context: ServerContext,
  sessionId: string,
): Promise<SessionUser> {
  const user = await findSessionUser(context.db, { sessionId, now: context.clock.now() });
  if (!user) throw createUnauthenticatedError();
  return user;
}

/** Revokes the sessions that match every field of `filter`, and closes their sockets. */
export async function revokeSessions(
  work: UnitOfWork,
  filter: { userId: string; id?: string; deviceId?: string },
): Promise<void> {
  await work.db
    .updateTable('sessions')
    .set({ revokedAt: work.now })
    .where((eb) => eb.and(filter))
    .where('revokedAt', 'is', null)
    .execute();
  work.feed.notifyUser(filter.userId);
}
