import { sql, type Expression, type SqlBool } from 'kysely';
import { canReadConversation } from '../messages/access';
import type { UnitOfWork, UserWork } from '../platform/context';
import { createNotFoundError } from '../platform/errors';
import { canReadRequest } from '../requests/access';
import type { CallRow } from './tables';

/** The access predicate of the `call_sessions` table. */
export function canJoinCall(userId: string): Expression<SqlBool> {
  return sql`coalesce(
    (select ${canReadRequest(userId)} from requests where id = call_sessions.request_id),
    (select ${canReadConversation(userId)} from conversations
      where id = call_sessions.conversation_id)
  )`;
}

/**
 * Loads a call and serialises its changes. The lock is the row of its request or conversation,
 * which also exists before the call does.
 */
export async function lockCall(work: UnitOfWork, callId: string): Promise<CallRow> {
  const callQuery = work.db.selectFrom('callSessions').selectAll().where('id', '=', callId);
  const { requestId, subjectId } = await callQuery.executeTakeFirstOrThrow();
  await work.db
    .selectFrom(requestId ? 'requests' : 'conversations')
    .select('id')
    .where('id', '=', subjectId)
    .forNoKeyUpdate()
    .execute();
  return callQuery.executeTakeFirstOrThrow();
}

/** `lockCall` for a call that the user may join. */
export async function lockAccessibleCall(work: UserWork, callId: string): Promise<CallRow> {
  await work.db
    .selectFrom('callSessions')
    .select('id')
    .where('id', '=', callId)
    .where(canJoinCall(work.user.id))
    .executeTakeFirstOrThrow(() => createNotFoundError('Call'));
  return lockCall(work, callId);
}
