import { ApiError } from '@tele/contract/api';
import { sql, type Expression, type SqlBool } from 'kysely';
import { IS_ACTIVE_CLINICIAN } from '../directory/professionals';
import type { UserWork } from '../platform/context';
import { createNotFoundError, createValidationError } from '../platform/errors';
import type { Reader } from '../platform/feed/sources';
import type { PortalScope } from './portal-route';
import type { Portal } from './tables';

/** The access predicate of `requests` for a portal. */
export function isFiledByPortal(portal: Portal): Expression<SqlBool> {
  // The condition on `source` selects the partial index.
  return sql`(
    requests.source = 'portal' and exists (
      select from portal_requests where request_id = requests.id and portal_id = ${portal.id}
    )
  )`;
}

export function loadNamedRequester(
  { db }: PortalScope,
  identifier: string,
): Promise<UserWork['user']> {
  return db
    .selectFrom('users')
    .select(['id', 'establishmentId'])
    .where('identifier', '=', identifier)
    .where(IS_ACTIVE_CLINICIAN)
    .executeTakeFirstOrThrow(() =>
      createValidationError({ requesterIdentifier: 'unknownProfessional' }),
    );
}

/** A portal acts with the rights of the requester, so it loses them when that account is disabled. */
export async function loadFiledRequester(
  { db, portal }: PortalScope,
  requestId: string,
): Promise<UserWork['user']> {
  const { isActive, ...requester } = await db
    .selectFrom('requests')
    .innerJoin('users', 'users.id', 'requesterId')
    .select(['users.id', 'establishmentId', IS_ACTIVE_CLINICIAN.as('isActive')])
    .where('requests.id', '=', requestId)
    .where(isFiledByPortal(portal))
    .executeTakeFirstOrThrow(() => createNotFoundError('Request'));
  if (!isActive) {
    throw new ApiError(403, 'requesterDisabled', 'The requester is no longer an active clinician');
  }
  return requester;
}

export async function loadPortalReader(scope: PortalScope, requestId: string): Promise<Reader> {
  const { id: userId } = await loadFiledRequester(scope, requestId);
  return { db: scope.db, now: scope.now, userId };
}
