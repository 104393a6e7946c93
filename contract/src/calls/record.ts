import * as z from 'zod';
import { idSchema, instantSchema, MINUTE_MS, SECOND_MS } from '../common';
import { professionalSchema } from '../directory';
import type { RecordType } from '../feed';

export const MAX_CALL_PARTICIPANTS = 4;
export const RING_TIMEOUT_MS = 45 * SECOND_MS;
/** A participant whose device is unreachable for this long has left the call. */
export const RECONNECT_TIMEOUT_MS = MINUTE_MS;

export const callKindSchema = z.enum(['voice', 'video']);
export type CallKind = z.infer<typeof callKindSchema>;

/** The request or conversation whose members may join. It has at most one active call. */
export const callSubjectSchema = z.object({
  type: z.enum(['request', 'conversation']),
  id: idSchema,
});
export type CallSubject = z.infer<typeof callSubjectSchema>;

const activeCallSchema = z.object({
  id: idSchema,
  kind: callKindSchema,
  subject: callSubjectSchema,
  caller: professionalSchema,
  /** Null unless the call rings for the reading user. */
  ringsUntil: instantSchema.nullable(),
});
export type ActiveCall = z.infer<typeof activeCallSchema>;

/** The feed removes the record when the call ends. */
export const activeCallRecordType: RecordType<ActiveCall> = {
  name: 'activeCall',
  schema: activeCallSchema,
};
