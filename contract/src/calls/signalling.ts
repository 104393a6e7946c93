import * as z from 'zod';
import { idSchema } from '../common';

const MAX_SDP_LENGTH = 32_000;
const MAX_CANDIDATE_LENGTH = 1000;

/** The first message on the signalling socket. */
export const roomCredentialSchema = z.object({ roomId: idSchema, ticket: z.string() });
export type RoomCredential = z.infer<typeof roomCredentialSchema>;

/** `attempt` numbers the connections between two peers, so that a late signal can be dropped. */
const peerSignalSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['offer', 'answer']),
    attempt: z.int32(),
    sdp: z.string().max(MAX_SDP_LENGTH),
  }),
  z.object({
    type: z.literal('candidate'),
    attempt: z.int32(),
    candidate: z.string().max(MAX_CANDIDATE_LENGTH),
    sdpMLineIndex: z.int32().nullable(),
  }),
]);
export type PeerSignal = z.infer<typeof peerSignalSchema>;

const mediaStateSchema = z.object({ isMuted: z.boolean(), isCameraOn: z.boolean() });
export type MediaState = z.infer<typeof mediaStateSchema>;

export const signallingRequestSchema = z.discriminatedUnion('type', [
  /** The server answers each heartbeat with the room's state. */
  z.object({ type: z.literal('heartbeat'), media: mediaStateSchema }),
  z.object({ type: z.literal('signal'), recipientId: idSchema, signal: peerSignalSchema }),
  /** Sent when the page is closed, since the app may then be unable to call `leaveCall`. */
  z.object({ type: z.literal('leave') }),
]);
export type SignallingRequest = z.infer<typeof signallingRequestSchema>;

export interface RoomPeer extends MediaState {
  id: string;
  displayName: string;
}

/** The matching fields of an RTCConfiguration. */
export interface IceConfiguration {
  iceServers: { urls: string[]; username: string; credential: string }[];
  iceTransportPolicy: 'relay' | 'all';
}

export interface RoomState {
  participantId: string;
  peers: RoomPeer[];
  answeredAt: string | null;
  iceConfiguration: IceConfiguration;
}

/** `finished` is also the outcome for a participant who is out of a call that goes on. */
export const callOutcomeSchema = z.enum(['missed', 'declined', 'finished']);
export type CallOutcome = z.infer<typeof callOutcomeSchema>;

export type SignallingUpdate =
  | { type: 'room'; room: RoomState }
  | { type: 'signal'; senderId: string; signal: PeerSignal }
  | { type: 'ended'; outcome: CallOutcome };
