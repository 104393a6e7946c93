import { RECONNECT_TIMEOUT_MS } from '@tele/contract/calls';
import { SECOND_MS } from '@tele/contract/common';
import { addCallEntry } from '../messages/call-entries';
import { cancelUrgentNotifications } from '../notifications/queue';
import type { UnitOfWork, UserWork } from '../platform/context';
import { handleRecurringJob } from '../platform/jobs/job';
import { runTransaction } from '../platform/transaction';
import { lockCall } from './access';
import { listActiveParticipants, recordCallEvent, updateCall } from './call-changes';
import { notifyRoom } from './room';
import type { CallRow, ParticipantRow } from './tables';

export type LeaveReason = 'hungUp' | 'callEnded' | 'replaced' | 'connectionLost' | 'accessLost';

const TIMEOUT_CHECK_INTERVAL_MS = 3 * SECOND_MS;

export async function declineCall(work: UserWork, call: CallRow): Promise<void> {
  const userId = work.user.id;
  if (!call.ringingUserIds.includes(userId)) return;
  await recordCallEvent(work, call, { action: 'call.declined', userId });
  const ringingUserIds = call.ringingUserIds.filter((id) => id !== userId);
  await endCallIfOver(work, await updateCall(work, call, { ringingUserIds }), 'declined');
}

/** Does nothing unless `userId` is in the call as participant `id`. */
export async function leaveCall(
  work: UnitOfWork,
  call: CallRow,
  { id, userId }: Pick<ParticipantRow, 'id' | 'userId'>,
  reason: LeaveReason,
): Promise<void> {
  const participants = await listActiveParticipants(work, call);
  const participant = participants.find((row) => row.id === id && row.userId === userId);
  if (!participant) return;
  await removeParticipant(work, call, participant, reason);
  await endCallIfOver(work, call);
}

export async function removeParticipant(
  work: UnitOfWork,
  call: CallRow,
  { id, userId, lastSeenAt }: ParticipantRow,
  reason: LeaveReason,
): Promise<void> {
  const leftAt = reason === 'connectionLost' ? lastSeenAt : work.now;
  await work.db.updateTable('callParticipants').set({ leftAt }).where('id', '=', id).execute();
  await work.db.deleteFrom('callSignals').where('recipientId', '=', id).execute();
  const details = { reason, leftAt: leftAt.toISOString() };
  const isInTimeline = call.answeredAt !== null;
  await recordCallEvent(work, call, { action: 'call.left', userId, details, isInTimeline });
  work.runAfterCommit(() => notifyRoom(work.context.bus, call.id));
}

/** Ends the calls that nobody answered, and removes the participants whose device is silent. */
export const callTimeoutJob = handleRecurringJob(
  'calls.applyTimeouts',
  TIMEOUT_CHECK_INTERVAL_MS,
  async ({ context }) => {
    const now = context.clock.now();
    const seenBefore = new Date(now.getTime() - RECONNECT_TIMEOUT_MS);
    const calls = await context.db
      .selectFrom('callSessions')
      .innerJoin('callParticipants', 'callParticipants.callId', 'callSessions.id')
      .select('callId')
      .distinct()
      .where('endedAt', 'is', null)
      .where('leftAt', 'is', null)
      .where((eb) =>
        eb.or([
          eb('lastSeenAt', '<=', seenBefore),
          eb('answeredAt', 'is', null).and('ringsUntil', '<=', now),
        ]),
      )
      .execute();
    for (const { callId } of calls) {
      await runTransaction(context, (work) => applyTimeouts(work, callId, seenBefore));
    }
  },
);

async function applyTimeouts(work: UnitOfWork, callId: string, seenBefore: Date): Promise<void> {
  const call = await lockCall(work, callId);
  if (call.endedAt) return;
  for (const participant of await listActiveParticipants(work, call)) {
    if (participant.lastSeenAt > seenBefore) continue;
    await removeParticipant(work, call, participant, 'connectionLost');
  }
  await endCallIfOver(work, call);
}

/** A call goes on while it has two participants, or while its caller waits for an answer. */
async function endCallIfOver(
  work: UnitOfWork,
  call: CallRow,
  unansweredOutcome: 'missed' | 'declined' = 'missed',
): Promise<void> {
  const { conversationId, callerId, kind: callKind, answeredAt } = call;
  const participants = await listActiveParticipants(work, call);
  const isRinging = !answeredAt && call.ringingUserIds.length > 0 && call.ringsUntil > work.now;
  if (participants.length >= (isRinging ? 1 : 2)) return;

  const durationMs = await computeDurationMs(work, call);
  for (const participant of participants) {
    await removeParticipant(work, call, participant, 'callEnded');
  }
  const outcome = answeredAt ? 'finished' : unansweredOutcome;
  await updateCall(work, call, { endedAt: work.now, outcome, ringingUserIds: [] });
  const details = { outcome, durationMs: String(durationMs) };
  await recordCallEvent(work, call, { action: 'call.ended', details });
  await cancelUrgentNotifications(work, call.id);
  if (conversationId) {
    await addCallEntry(work, { conversationId, callerId, callKind, outcome, durationMs });
  }
}

/** Runs from the answer to the latest departure, so it excludes the wait for a lost device. */
async function computeDurationMs(work: UnitOfWork, call: CallRow): Promise<number> {
  if (!call.answeredAt) return 0;
  const { leftAt } = await work.db
    .selectFrom('callParticipants')
    .select((eb) => eb.fn.max('leftAt').as('leftAt'))
    .where('callId', '=', call.id)
    .executeTakeFirstOrThrow();
  return Math.max(0, (leftAt ?? work.now).getTime() - call.answeredAt.getTime());
}
