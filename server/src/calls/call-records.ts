import { activeCallRecordType, type ActiveCall } from '@tele/contract/calls';
import { selectProfessional } from '../directory/professionals';
import { matchAnyId } from '../platform/database/expressions';
import type { Reader, RecordSource } from '../platform/feed/sources';
import { canJoinCall } from './access';

export const activeCallSource: RecordSource<ActiveCall> = {
  type: activeCallRecordType,
  loadRecords: loadActiveCalls,
  loadSnapshot: loadActiveCalls,
};

async function loadActiveCalls({ db, userId }: Reader, callIds?: string[]): Promise<ActiveCall[]> {
  let query = db
    .selectFrom('callSessions')
    .select(['id', 'kind', 'requestId', 'subjectId', 'ringingUserIds', 'ringsUntil'])
    .select(selectProfessional('callSessions.callerId').as('caller'))
    .where('endedAt', 'is', null)
    .where(canJoinCall(userId));
  if (callIds) query = query.where('id', '=', matchAnyId(callIds));

  return (await query.execute()).map((call) => ({
    id: call.id,
    kind: call.kind,
    subject: { type: call.requestId ? 'request' : 'conversation', id: call.subjectId },
    caller: call.caller,
    ringsUntil: call.ringingUserIds.includes(userId) ? call.ringsUntil.toISOString() : null,
  }));
}
