import * as z from 'zod';
import { idSchema, instantSchema } from '../common';
import { professionalSchema } from '../directory';
import type { RecordType } from '../feed';
import { messageSchema } from './message';

export const MAX_GROUP_MEMBERS = 50;
/** Counting stops here, so that its cost does not grow with the backlog. */
export const MAX_UNREAD_COUNT = 100;

export const conversationSchema = z.object({
  id: idSchema,
  /** Null for the conversation of a pair. */
  title: z.string().nullable(),
  memberIds: z.array(idSchema),
  /** The present and the former members. */
  participants: z.array(professionalSchema),
  lastMessage: messageSchema.nullable(),
  lastMessageAt: instantSchema,
  /** The first message that the reading user may see. */
  firstPosition: z.int(),
  /** The last message that the reading user had on screen, on any device. */
  readPosition: z.int(),
  /** Every other member has read the reading user's messages up to this position. */
  readByOthersPosition: z.int(),
  unreadCount: z.int(),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const conversationRecordType: RecordType<Conversation> = {
  name: 'conversation',
  schema: conversationSchema,
};
