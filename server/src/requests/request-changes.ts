import { ApiError } from '@tele/contract/api';
import { isFinalStatus, requestRecordType } from '@tele/contract/requests';
import { sql } from 'kysely';
import { recordAuditEvent, type AuditEntry } from '../platform/audit';
import type { UnitOfWork, UserWork } from '../platform/context';
import { prepareQuery } from '../platform/database/prepared-query';
import { listParticipantIds } from './access';
import type { RequestRow } from './tables';

type TimelineEntry = Pick<AuditEntry, 'action' | 'details'>;
type RequestChanges = Partial<
  Pick<
    RequestRow,
    'status' | 'targetGroupId' | 'escalationGroupId' | 'assignedExpertId' | 'closeReason'
  >
>;

/** Each change sends the whole record to every participant, so its size must stay bounded. */
const MAX_CHANGES_PER_REQUEST = 500;

/** A user who acted on an outdated copy keeps the unread mark for what they have not seen. */
const saveRequest = prepareQuery(
  (_db, request: RequestRow & { userId: string }) => sql`
    with own_read as (
      update request_reads set version = version + 1
      where request_id = ${request.id} and user_id = ${request.userId}
        and version + 1 = ${request.version}
    )
    update requests
    set status = ${request.status}, target_group_id = ${request.targetGroupId},
      escalation_group_id = ${request.escalationGroupId},
      assigned_expert_id = ${request.assignedExpertId}, close_reason = ${request.closeReason},
      version = ${request.version}, updated_at = ${request.updatedAt}
    where id = ${request.id}`,
);

const saveReadVersion = prepareQuery(
  (_db, read: { requestId: string; userId: string; version: number }) => sql`
    insert into request_reads (request_id, user_id, version)
    values (${read.requestId}, ${read.userId}, ${read.version})
    on conflict (request_id, user_id)
      do update set version = greatest(request_reads.version, excluded.version)`,
);

/** Audits `entry`, shows it in the timeline and sends the request to its participants. */
export async function addTimelineEvent(
  work: UnitOfWork,
  request: RequestRow,
  entry: TimelineEntry,
): Promise<void> {
  const { id: requestId, patientId } = request;
  await recordAuditEvent(work, { ...entry, requestId, patientId, isInTimeline: true });
  work.feed.publishRecord(requestRecordType, requestId, await listParticipantIds(work, request));
}

/**
 * Applies `changes` to a locked request, adds `entry` to its timeline, and marks the request unread
 * for everyone but the acting user. Returns the updated row.
 */
export async function updateRequest(
  work: UserWork,
  request: RequestRow,
  changes: RequestChanges,
  entry: TimelineEntry,
): Promise<RequestRow> {
  assertWithinChangeLimit(request, changes.status);
  const updatedRequest = {
    ...request,
    ...changes,
    isFinished: isFinalStatus(changes.status ?? request.status),
    version: request.version + 1,
    updatedAt: work.now,
  };
  await saveRequest(work.db, { ...updatedRequest, userId: work.user.id });
  await addTimelineEvent(work, updatedRequest, entry);
  return updatedRequest;
}

/** A request at the limit can still be closed or cancelled. */
function assertWithinChangeLimit(request: RequestRow, nextStatus = request.status): void {
  const isFinishing = !request.isFinished && isFinalStatus(nextStatus);
  if (request.version < MAX_CHANGES_PER_REQUEST || isFinishing) return;
  const message = `A request takes ${MAX_CHANGES_PER_REQUEST} replies and other changes`;
  throw new ApiError(409, 'tooManyChanges', message);
}

export async function markRequestRead(
  work: UserWork,
  requestId: string,
  version: number,
): Promise<void> {
  await saveReadVersion(work.db, { requestId, userId: work.user.id, version });
  work.feed.publishRecord(requestRecordType, requestId, [work.user.id]);
}
