import { ApiError } from '@tele/contract/api';
import { MAX_CALL_PARTICIPANTS, type RoomAccess } from '@tele/contract/calls';
import { partition } from 'es-toolkit/array';
import type { CommandWork } from '../platform/http/handlers';
import { listActiveParticipants, recordCallEvent, updateCall } from './call-changes';
import { removeParticipant } from './end-call';
import type { CallRow } from './tables';
import { createCallEndedError, issueTicket } from './tickets';

export async function joinCall(work: CommandWork, call: CallRow): Promise<RoomAccess> {
  if (call.endedAt) throw createCallEndedError();
  const userId = work.user.id;
  const [[previousParticipant], peers] = partition(
    await listActiveParticipants(work, call),
    (participant) => participant.userId === userId,
  );
  const participantCount = peers.length + 1;
  if (participantCount > MAX_CALL_PARTICIPANTS) {
    throw new ApiError(409, 'callFull', `A call has at most ${MAX_CALL_PARTICIPANTS} participants`);
  }

  if (previousParticipant) {
    await removeParticipant(work, call, previousParticipant, 'replaced');
  } else {
    // A consultation needs one expert, while a group conversation rings for each member.
    const stopsRinging = call.requestId !== null || participantCount === MAX_CALL_PARTICIPANTS;
    await updateCall(work, call, {
      answeredAt: call.answeredAt ?? work.now,
      ringingUserIds: stopsRinging ? [] : call.ringingUserIds.filter((id) => id !== userId),
    });
  }
  await recordCallEvent(work, call, { action: 'call.joined', userId });
  return addParticipant(work, call);
}

export async function addParticipant(work: CommandWork, call: CallRow): Promise<RoomAccess> {
  const { id: userId, sessionId } = work.user;
  const participant = await work.db
    .insertInto('callParticipants')
    .values({ callId: call.id, userId, sessionId, joinedAt: work.now, lastSeenAt: work.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return issueTicket(work, call, participant.id);
}
