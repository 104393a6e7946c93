import { randomUUID } from 'node:crypto';
import { ApiError } from '@tele/contract/api';
import { callRoutes, type RoomAccess, type RoomCredential } from '@tele/contract/calls';
import { SECOND_MS } from '@tele/contract/common';
import type { ServerContext } from '../platform/context';
import { computeSha256, generateToken } from '../platform/crypto';
import { createUnauthenticatedError } from '../platform/errors';
import type { CommandWork } from '../platform/http/handlers';
import type { CallRow, ParticipantRow } from './tables';

const TICKET_LIFETIME_MS = 30 * SECOND_MS;

export function createCallEndedError(): ApiError {
  return new ApiError(409, 'callEnded', 'The call has ended, or the participant has left it');
}

/** Replaces the participant's ticket. Only the session that joined can obtain one. */
export async function issueTicket(
  work: CommandWork,
  call: CallRow,
  participantId: string,
): Promise<RoomAccess> {
  const ticket = generateToken();
  await work.db
    .updateTable('callParticipants')
    .set({
      ticketHash: computeSha256(ticket),
      ticketExpiresAt: new Date(work.now.getTime() + TICKET_LIFETIME_MS),
    })
    .where('id', '=', participantId)
    .where('callId', '=', call.id)
    .where('sessionId', '=', work.user.sessionId)
    .where('leftAt', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(createCallEndedError);
  const signallingPath = callRoutes.openSignallingSocket.path;
  return { callId: call.id, roomId: call.roomId, participantId, signallingPath, ticket };
}

/** Consumes the ticket, and returns its participant with a new `socketId`. */
export function redeemTicket(
  { db, clock }: ServerContext,
  { roomId, ticket }: RoomCredential,
): Promise<ParticipantRow> {
  return db
    .updateTable('callParticipants')
    .from('callSessions')
    .set({ ticketHash: null, ticketExpiresAt: null, socketId: randomUUID() })
    .whereRef('callSessions.id', '=', 'callParticipants.callId')
    .where('roomId', '=', roomId)
    .where('ticketHash', '=', computeSha256(ticket))
    .where('ticketExpiresAt', '>', clock.now())
    .returningAll('callParticipants')
    .executeTakeFirstOrThrow(createUnauthenticatedError);
}
