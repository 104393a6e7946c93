import { ApiError } from '@tele/contract/api';
import { isFinalStatus, requestRecordType } from '@tele/contract/requests';
import { sql, type Updateable } from 'kysely';
import { recordAuditEvent, type AuditEntry } from '../platform/audit';
import type { UnitOfWork, UserWork } from '../platform/context';
import type { Tables } from '../platform/database/tables';
import { listParticipantIds } from './access';
import type { RequestRow } from './tables';

type TimelineEntry = Pick<AuditEntry, 'action' | 'details'>;

/** Each change sends the whole record to every participant, so its size must stay bounded. */
const MAX_CHANGES_PER_REQUEST = 500;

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
  changes: Updateable<Tables['requests']>,
  entry: TimelineEntry,
): Promise<RequestRow> {
  assertWithinChangeLimit(request, changes.status);
  const updatedRequest = await work.db
    .updateTable('requests')
    .set({ ...changes, version: request.version + 1, updatedAt: work.now })
    .where('id', '=', request.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  // A user who acted on an outdated copy keeps the unread mark for what they have not seen.
  await work.db
    .updateTable('requestReads')
    .set({ version: updatedRequest.version })
    .where('requestId', '=', request.id)
    .where('userId', '=', work.user.id)
    .where('version', '=', request.version)
    .execute();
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
  await work.db
    .insertInto('requestReads')
    .values({ requestId, userId: work.user.id, version })
    .onConflict((conflict) =>
      conflict
        .columns(['requestId', 'userId'])
        .doUpdateSet({ version: sql`greatest(request_reads.version, excluded.version)` }),
    )
    .execute();
  work.feed.publishRecord(requestRecordType, requestId, [work.user.id]);
}
