import { sql, type Expression, type SqlBool } from 'kysely';
import { lockGroupMemberIds } from '../directory/membership';
import type { UnitOfWork, UserWork } from '../platform/context';
import type { Database } from '../platform/database/connection';
import type { IdOperand } from '../platform/database/expressions';
import { prepareQuery } from '../platform/database/prepared-query';
import { createNotFoundError } from '../platform/errors';
import { REQUEST_COLUMNS, type RequestRow } from './tables';

/** The access predicate of the `requests` table. It reads live membership, not token claims. */
export function canReadRequest(userId: IdOperand): Expression<SqlBool> {
  return sql`(
    requests.requester_id = ${userId} or exists (
      select from group_members
      where group_members.user_id = ${userId}
        and group_members.group_id in (requests.target_group_id, requests.escalation_group_id)
    )
  )`;
}

/** The users for whom `canReadRequest` holds: the recipients of the request's feed rows. */
export async function listParticipantIds(work: UnitOfWork, request: RequestRow): Promise<string[]> {
  const groupIds = [request.targetGroupId, request.escalationGroupId].filter((id) => id !== null);
  return [...new Set([request.requesterId, ...(await lockGroupMemberIds(work, groupIds))])];
}

const lockReadableRequest = prepareQuery(
  (db, { userId, requestId }: { userId: string; requestId: string }) =>
    db
      .selectFrom('requests')
      .select(REQUEST_COLUMNS)
      .where('id', '=', requestId)
      .where(canReadRequest(userId))
      .forNoKeyUpdate(),
);

/** Loads a request that the user may read, and serialises the commands on it. */
export async function lockRequest(work: UserWork, requestId: string): Promise<RequestRow> {
  const [request] = await lockReadableRequest(work.db, { userId: work.user.id, requestId });
  if (!request) throw createNotFoundError('Request');
  return request;
}

const queryRequestRow = prepareQuery((db, { requestId }: { requestId: string }) =>
  db.selectFrom('requests').select(REQUEST_COLUMNS).where('id', '=', requestId),
);

/** It applies no access predicate. */
export async function loadRequestRow(db: Database, requestId: string): Promise<RequestRow> {
  const [request] = await queryRequestRow(db, { requestId });
  if (!request) throw new Error(`requestId ${requestId} does not exist`);
  return request;
}

/** Returns null when nobody owns the request, or its owner has left the group or been disabled. */
export async function findActiveOwnerId(
  db: Database,
  { id, assignedExpertId }: RequestRow,
): Promise<string | null> {
  if (assignedExpertId === null) return null;
  const owner = await db
    .selectFrom(['requests', 'users'])
    .select('users.id')
    .where('requests.id', '=', id)
    .where('users.id', '=', assignedExpertId)
    .where('disabledAt', 'is', null)
    .where(canReadRequest(assignedExpertId))
    .executeTakeFirst();
  return owner?.id ?? null;
}
