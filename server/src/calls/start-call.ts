import { ApiError } from '@tele/contract/api';
import {
  RING_TIMEOUT_MS,
  type CallKind,
  type CallSubject,
  type RoomAccess,
} from '@tele/contract/calls';
import { MINUTE_MS } from '@tele/contract/common';
import { isFinalStatus } from '@tele/contract/requests';
import { lockConversation } from '../messages/access';
import { queueNotification } from '../notifications/queue';
import type { UserWork } from '../platform/context';
import { matchAnyId } from '../platform/database/expressions';
import { createRateLimitError } from '../platform/errors';
import type { CommandWork } from '../platform/http/handlers';
import { findActiveOwnerId, listParticipantIds, lockRequest } from '../requests/access';
import type { RequestRow } from '../requests/tables';
import { findActiveCall, publishCall, recordCallEvent } from './call-changes';
import { addParticipant, joinCall } from './join-call';

const MAX_STARTS_PER_MINUTE = 10;

/** Of two users who call each other at once, the second joins the call of the first. */
export async function startCall(
  work: CommandWork,
  { subject, kind }: { subject: CallSubject; kind: CallKind },
): Promise<RoomAccess> {
  const memberIds =
    subject.type === 'request'
      ? await listConsultedUserIds(work, await lockRequest(work, subject.id))
      : (await lockConversation(work, subject.id)).memberIds;
  const activeCall = await findActiveCall(work, subject.id);
  if (activeCall) return joinCall(work, activeCall);

  await assertBelowStartLimit(work, subject);
  const ringingUserIds = memberIds.filter((userId) => userId !== work.user.id);
  const call = await work.db
    .insertInto('callSessions')
    .values({
      ...(subject.type === 'request' ? { requestId: subject.id } : { conversationId: subject.id }),
      kind,
      callerId: work.user.id,
      ringingUserIds,
      ringsUntil: new Date(work.now.getTime() + RING_TIMEOUT_MS),
      startedAt: work.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await publishCall(work, call);
  await recordCallEvent(work, call, { action: 'call.started', userId: work.user.id });
  await queueNotification(work, { kind: 'call', subjectId: call.id, userIds: ringingUserIds });
  return addParticipant(work, call);
}

async function assertBelowStartLimit(work: UserWork, subject: CallSubject): Promise<void> {
  const recentCalls = await work.db
    .selectFrom('callSessions')
    .select('id')
    .where('callerId', '=', work.user.id)
    .where('subjectId', '=', subject.id)
    .where('startedAt', '>', new Date(work.now.getTime() - MINUTE_MS))
    .execute();
  if (recentCalls.length < MAX_STARTS_PER_MINUTE) return;
  const message = `A user can start ${MAX_STARTS_PER_MINUTE} calls a minute in one ${subject.type}`;
  throw createRateLimitError(message);
}

/** An expert rings the requester. The requester rings the owner, or else the experts on duty. */
async function listConsultedUserIds(work: UserWork, request: RequestRow): Promise<string[]> {
  const { status, requesterId } = request;
  if (isFinalStatus(status)) {
    const message = `A call cannot start in request status "${status}"`;
    throw new ApiError(409, 'invalidTransition', message, { status });
  }
  if (requesterId !== work.user.id) return [requesterId];
  const ownerId = await findActiveOwnerId(work.db, request);
  if (ownerId) return [ownerId];

  const experts = await work.db
    .selectFrom('users')
    .select(['id', 'onDutyUntil'])
    .where('id', '=', matchAnyId(await listParticipantIds(work, request)))
    .where('id', '<>', requesterId)
    .where('disabledAt', 'is', null)
    .execute();
  const expertsOnDuty = experts.filter(({ onDutyUntil }) => onDutyUntil && onDutyUntil > work.now);
  return (expertsOnDuty.length > 0 ? expertsOnDuty : experts).map((expert) => expert.id);
}
