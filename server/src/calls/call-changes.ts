import { activeCallRecordType } from '@tele/contract/calls';
import type { Updateable } from 'kysely';
import { recordAuditEvent } from '../platform/audit';
import type { UnitOfWork } from '../platform/context';
import type { Tables } from '../platform/database/tables';
import { listParticipantIds, loadRequestRow } from '../requests/access';
import { addTimelineEvent } from '../requests/request-changes';
import type { CallRow, ParticipantRow } from './tables';

interface CallEvent {
  action: `call.${string}`;
  /** Absent for an event of the call as a whole. */
  userId?: string;
  details?: Record<string, string>;
  /** Defaults to true. A call in a conversation has no timeline. */
  isInTimeline?: boolean;
}

export function findActiveCall(work: UnitOfWork, subjectId: string): Promise<CallRow | undefined> {
  return work.db
    .selectFrom('callSessions')
    .selectAll()
    .where('subjectId', '=', subjectId)
    .where('endedAt', 'is', null)
    .executeTakeFirst();
}

export function listActiveParticipants(work: UnitOfWork, call: CallRow): Promise<ParticipantRow[]> {
  return work.db
    .selectFrom('callParticipants')
    .selectAll()
    .where('callId', '=', call.id)
    .where('leftAt', 'is', null)
    .orderBy('joinedAt')
    .execute();
}

/** Applies `changes` to a locked call and publishes it. Returns the updated row. */
export async function updateCall(
  work: UnitOfWork,
  call: CallRow,
  changes: Updateable<Tables['callSessions']>,
): Promise<CallRow> {
  await publishCall(work, call);
  return work.db
    .updateTable('callSessions')
    .set(changes)
    .where('id', '=', call.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Sends the call to the members of its request or conversation. */
export async function publishCall(work: UnitOfWork, call: CallRow): Promise<void> {
  work.feed.publishRecord(activeCallRecordType, call.id, await listMemberIds(work, call));
}

/** Audits `event`. For a consultation, it also appears in the request's timeline. */
export async function recordCallEvent(
  work: UnitOfWork,
  call: CallRow,
  { action, userId, details, isInTimeline = true }: CallEvent,
): Promise<void> {
  const source = { ...work, user: userId ? { id: userId } : undefined };
  const entry = { action, details: { callId: call.id, kind: call.kind, ...details } };
  if (call.requestId && isInTimeline) {
    await addTimelineEvent(source, await loadRequestRow(work.db, call.requestId), entry);
  } else {
    await recordAuditEvent(source, entry);
  }
}

async function listMemberIds(work: UnitOfWork, call: CallRow): Promise<string[]> {
  if (call.requestId)
    return listParticipantIds(work, await loadRequestRow(work.db, call.requestId));
  const { memberIds } = await work.db
    .selectFrom('conversations')
    .select('memberIds')
    .where('id', '=', call.subjectId)
    .executeTakeFirstOrThrow();
  return memberIds;
}
