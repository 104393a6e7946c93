import * as z from 'zod';
import { idSchema, instantSchema } from '../common';
import type { RecordType } from '../feed';

const callEntrySchema = z.object({
  kind: z.literal('call'),
  callKind: z.enum(['voice', 'video']),
  outcome: z.enum(['missed', 'declined', 'finished']),
  durationMs: z.int().min(0),
});
export type CallEntry = z.infer<typeof callEntrySchema>;

const messageContentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), body: z.string() }),
  z.object({ kind: z.literal('voice'), durationMs: z.int() }),
  callEntrySchema,
  z.object({ kind: z.literal('membersAdded'), memberIds: z.array(idSchema) }),
  z.object({ kind: z.literal('membersRemoved'), memberIds: z.array(idSchema) }),
]);
export type MessageContent = z.infer<typeof messageContentSchema>;

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  /** Consecutive from 1 within the conversation. */
  position: z.int(),
  senderId: idSchema,
  content: messageContentSchema,
  sentAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const messageRecordType: RecordType<Message> = { name: 'message', schema: messageSchema };

/** A call that was answered or declined, and a change of members, need nobody's attention. */
export function countsAsUnread(content: MessageContent): boolean {
  if (content.kind === 'call') return content.outcome === 'missed';
  return content.kind !== 'membersAdded' && content.kind !== 'membersRemoved';
}
