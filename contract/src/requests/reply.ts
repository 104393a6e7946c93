import * as z from 'zod';
import { createRequiredTextSchema, idSchema, instantSchema } from '../common';
import { professionalSchema } from '../directory';
import { keyImageSchema, MAX_KEY_IMAGES_PER_REPLY } from '../viewer/key-image';
import { MAX_CLINICAL_TEXT_LENGTH } from './new-request';
import type { RequestAction } from './state-machine';

export const conclusionSchema = z.enum(['advice', 'transfer', 'followUp', 'none']);
export type Conclusion = z.infer<typeof conclusionSchema>;

const replyContentSchema = z.object({
  id: idSchema,
  kind: z.enum(['opinion', 'question', 'info']),
  text: createRequiredTextSchema(MAX_CLINICAL_TEXT_LENGTH),
  conclusion: conclusionSchema.nullable().default(null),
  keyImages: z.array(keyImageSchema).max(MAX_KEY_IMAGES_PER_REPLY, 'tooManyKeyImages').default([]),
});

export const newReplySchema = replyContentSchema
  .refine((reply) => reply.kind !== 'opinion' || reply.conclusion !== null, {
    path: ['conclusion'],
    error: 'required',
  })
  .refine((reply) => reply.kind === 'opinion' || reply.conclusion === null, {
    path: ['conclusion'],
    error: 'notAllowedForType',
  });
export type NewReply = z.infer<typeof newReplySchema>;
export type ReplyKind = NewReply['kind'];

export const replySchema = replyContentSchema.extend({
  author: professionalSchema,
  createdAt: instantSchema,
  /** The reply reached the server after the request was closed or cancelled. */
  isLate: z.boolean(),
});
export type Reply = z.infer<typeof replySchema>;

export const ACTION_BY_REPLY_KIND: Record<ReplyKind, RequestAction> = {
  opinion: 'answer',
  question: 'ask',
  info: 'addInfo',
};
