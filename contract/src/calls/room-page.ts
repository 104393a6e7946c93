import * as z from 'zod';
import { instantSchema, languageSchema } from '../common';
import type { PageProtocol } from '../pages';
import { callOutcomeSchema, roomCredentialSchema } from './signalling';

const mediaSettingsSchema = z.object({
  isMuted: z.boolean(),
  isCameraOn: z.boolean(),
  /** How many times the user has switched camera. */
  cameraIndex: z.int().min(0),
});
export type MediaSettings = z.infer<typeof mediaSettingsSchema>;

const roomAppearanceSchema = z.object({
  language: languageSchema,
  isCompact: z.boolean(),
  labels: z.record(z.enum(['self', 'muted', 'connecting', 'weakLink']), z.string()),
});
export type RoomAppearance = z.infer<typeof roomAppearanceSchema>;

const hostMessageSchema = z.discriminatedUnion('type', [
  /** The first one opens the microphone. */
  z.object({
    type: z.literal('configure'),
    media: mediaSettingsSchema,
    appearance: roomAppearanceSchema,
  }),
  z.object({
    type: z.literal('connect'),
    signallingPath: z.string(),
    credential: roomCredentialSchema,
  }),
  z.object({ type: z.literal('close') }),
]);
export type RoomHostMessage = z.infer<typeof hostMessageSchema>;

const captureFailureSchema = z.enum(['denied', 'unavailable']);
export type CaptureFailure = z.infer<typeof captureFailureSchema>;

const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('mediaOpened') }),
  z.object({ type: z.literal('microphoneFailed'), failure: captureFailureSchema }),
  z.object({ type: z.literal('cameraFailed'), failure: captureFailureSchema }),
  z.object({
    type: z.literal('roomUpdated'),
    peerNames: z.array(z.string()),
    answeredAt: instantSchema.nullable(),
  }),
  /** The signalling socket is down, and the page needs another `connect`. */
  z.object({ type: z.literal('disconnected') }),
  z.object({ type: z.literal('ended'), outcome: callOutcomeSchema }),
]);
export type RoomPageMessage = z.infer<typeof pageMessageSchema>;

export const callRoomProtocol: PageProtocol<RoomHostMessage, RoomPageMessage> = {
  name: 'call-room',
  hostMessageSchema,
  pageMessageSchema,
  hasMediaAccess: true,
};
