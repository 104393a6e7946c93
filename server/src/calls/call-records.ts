import { activeCallRecordType, type ActiveCall } from '@tele/contract/calls';
import { sql } from 'kysely';
import { selectProfessional } from '../directory/professionals';
import { prepareQuery } from '../platform/database/prepared-query';
import type { Reader, RecordSource } from '../platform/feed/sources';
import { canJoinCall } from './access';

export const activeCallSource: RecordSource<ActiveCall> = {
  type: activeCallRecordType,
  loadRecords: loadActiveCalls,
  loadSnapshot: (reader) => loadActiveCalls(reader, null),
};

// The query scans the partial index of active calls, of which a region has few at a time.
const queryActiveCalls = prepareQuery(
  (db, { userId, callIds }: { userId: string; callIds: string[] | null }) =>
    db
      .selectFrom('callSessions')
      .select(['id', 'kind', 'requestId', 'subjectId', 'ringingUserIds', 'ringsUntil'])
      .select(selectProfessional('callSessions.callerId').as('caller'))
      .where('endedAt', 'is', null)
      .where(sql<boolean>`coalesce(call_sessions.id = any(${callIds}::uuid[]), true)`)
      .where(canJoinCall(userId)),
);

/** Loads every active call of the reader when `callIds` is null. */
async function loadActiveCalls(
  { db, userId }: Reader,
  callIds: string[] | null,
): Promise<ActiveCall[]> {
  const calls = await queryActiveCalls(db, { userId, callIds });
  return calls.map((call) => ({
    id: call.id,
    kind: call.kind,
    subject: { type: call.requestId ? 'request' : 'conversation', id: call.subjectId },
    caller: call.caller,
    ringsUntil: call.ringingUserIds.includes(userId) ? call.ringsUntil.toISOString() : null,
  }));
}
