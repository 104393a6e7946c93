import type { MediaState, PeerSignal, RoomPeer } from '@tele/contract/calls';
import type { ServerContext } from '../platform/context';
import type { MessageBus } from '../platform/database/message-bus';
import { selectActiveSessions } from '../platform/sessions/active-sessions';
import { canJoinCall } from './access';
import type { CallRow, ParticipantRow } from './tables';

// A room's state is in PostgreSQL, so that its sockets can be on different server processes.

interface ParticipantStatus
  extends Pick<ParticipantRow, 'socketId' | 'leftAt'>, Pick<CallRow, 'answeredAt' | 'outcome'> {
  /** The session is active, and the user is still a member of the request or conversation. */
  hasAccess: boolean;
}

function getRoomTopic(callId: string): string {
  return `calls.room.${callId}`;
}

/** Makes each socket of the room read its state and its pending signals. */
export function notifyRoom(bus: MessageBus, callId: string): void {
  bus.publish(getRoomTopic(callId), '');
}

export function subscribeToRoom(bus: MessageBus, callId: string, listener: () => void): () => void {
  return bus.subscribe(getRoomTopic(callId), listener);
}

export function readParticipantStatus(
  { db, clock }: ServerContext,
  { id, userId, sessionId }: ParticipantRow,
): Promise<ParticipantStatus> {
  const activeSession = selectActiveSessions(db, clock.now()).where('sessions.id', '=', sessionId);
  return db
    .selectFrom('callParticipants')
    .innerJoin('callSessions', 'callSessions.id', 'callParticipants.callId')
    .select(['socketId', 'leftAt', 'answeredAt', 'outcome'])
    .select((eb) =>
      eb
        .and([eb.exists(activeSession), canJoinCall(userId)])
        .$castTo<boolean>()
        .as('hasAccess'),
    )
    .where('callParticipants.id', '=', id)
    .executeTakeFirstOrThrow();
}

export function listPeers({ db }: ServerContext, participant: ParticipantRow): Promise<RoomPeer[]> {
  return db
    .selectFrom('callParticipants')
    .innerJoin('users', 'users.id', 'callParticipants.userId')
    .select(['callParticipants.id', 'displayName', 'isMuted', 'isCameraOn'])
    .where('callId', '=', participant.callId)
    .where('leftAt', 'is', null)
    .where('callParticipants.id', '<>', participant.id)
    .orderBy('joinedAt')
    .execute();
}

export async function recordHeartbeat(
  { db, clock, bus }: ServerContext,
  participant: ParticipantRow,
  media: MediaState,
): Promise<void> {
  await db
    .updateTable('callParticipants')
    .set({ ...media, lastSeenAt: clock.now() })
    .where('id', '=', participant.id)
    .where('leftAt', 'is', null)
    .execute();
  notifyRoom(bus, participant.callId);
}

/** Drops `signal` unless `recipientId` is in the sender's room. */
export async function enqueueSignal(
  { db, bus }: ServerContext,
  sender: ParticipantRow,
  recipientId: string,
  signal: PeerSignal,
): Promise<void> {
  const recipient = db
    .selectFrom('callParticipants')
    .select((eb) => ['id', eb.val(sender.id).as('senderId'), eb.val(signal).as('signal')])
    .where('id', '=', recipientId)
    .where('callId', '=', sender.callId)
    .where('leftAt', 'is', null)
    .forShare();
  await db
    .insertInto('callSignals')
    .columns(['recipientId', 'senderId', 'signal'])
    .expression(recipient)
    .execute();
  notifyRoom(bus, sender.callId);
}

/** Removes and returns the pending signals of `recipient`, oldest first. */
export async function dequeueSignals(
  { db }: ServerContext,
  recipient: ParticipantRow,
): Promise<{ senderId: string; signal: PeerSignal }[]> {
  const rows = await db
    .deleteFrom('callSignals')
    .where('recipientId', '=', recipient.id)
    .returningAll()
    .execute();
  return rows.sort((first, second) => first.id - second.id);
}
