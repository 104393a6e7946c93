import * as z from 'zod';
import { defineRoute } from '../api';
import { idSchema } from '../common';
import { callKindSchema, callSubjectSchema } from './record';

const roomAccessSchema = z.object({
  callId: idSchema,
  roomId: idSchema,
  /** One stay of one user in the room. It outlasts reconnections. */
  participantId: idSchema,
  /** The address of the signalling socket, on the API's origin. */
  signallingPath: z.string(),
  /** Opens the signalling socket once. */
  ticket: z.string(),
});
export type RoomAccess = z.infer<typeof roomAccessSchema>;

export const callRoutes = {
  startCall: defineRoute({
    name: 'startCall',
    summary: 'Create a room and ring the other members, or join the active call of the subject',
    method: 'POST',
    path: '/api/calls',
    access: 'clinician',
    input: { subject: callSubjectSchema, kind: callKindSchema },
    output: roomAccessSchema,
  }),
  joinCall: defineRoute({
    name: 'joinCall',
    summary: 'Join an active call, replacing any other device of the caller',
    method: 'POST',
    path: '/api/calls/:callId/join',
    access: 'clinician',
    input: { callId: idSchema },
    output: roomAccessSchema,
  }),
  declineCall: defineRoute({
    name: 'declineCall',
    summary: 'Stop the ringing on every device of the caller',
    method: 'POST',
    path: '/api/calls/:callId/decline',
    access: 'clinician',
    input: { callId: idSchema },
    output: z.object({}),
  }),
  renewCallTicket: defineRoute({
    name: 'renewCallTicket',
    summary: 'Issue another ticket, to reconnect after a dropped link',
    method: 'POST',
    path: '/api/calls/:callId/participants/:participantId/ticket',
    access: 'clinician',
    input: { callId: idSchema, participantId: idSchema },
    output: roomAccessSchema,
  }),
  leaveCall: defineRoute({
    name: 'leaveCall',
    summary: 'Hang up',
    method: 'POST',
    path: '/api/calls/:callId/participants/:participantId/leave',
    access: 'clinician',
    input: { callId: idSchema, participantId: idSchema },
    output: z.object({}),
  }),
  openSignallingSocket: defineRoute({
    name: 'openSignallingSocket',
    summary: 'WebSocket of WebRTC signalling; the first message carries the room id and ticket',
    method: 'GET',
    path: '/api/calls/signalling',
    access: 'credential',
    input: {},
    output: z.unknown(),
  }),
};
