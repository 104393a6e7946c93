import * as z from 'zod';
import { DAY_MS, idSchema, instantSchema } from '../common';
import { professionalSchema } from '../directory';
import type { RecordType } from '../feed';
import { requestContentSchema } from './new-request';
import { replySchema } from './reply';
import { storedStatusSchema } from './state-machine';

/** How long a device keeps a closed or cancelled request. Older ones are paged from the server. */
export const FINISHED_REQUEST_RETENTION_MS = 30 * DAY_MS;

const timelineEventSchema = z.object({
  id: z.string(),
  action: z.string(),
  userId: idSchema.nullable(),
  userName: z.string().nullable(),
  at: instantSchema,
  deviceAt: instantSchema.nullable(),
  details: z.record(z.string(), z.string()),
});
export type TimelineEvent = z.infer<typeof timelineEventSchema>;

export const requestRecordSchema = requestContentSchema.extend({
  status: storedStatusSchema,
  source: z.enum(['app', 'portal']),
  requester: professionalSchema,
  assignedExpert: professionalSchema.nullable(),
  targetGroupName: z.string(),
  closeReason: z.string().nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  /** Incremented by each change that the other participants should read. */
  version: z.int(),
  /** The last `version` that the reading user had on screen, or 0. */
  readVersion: z.int(),
  replies: z.array(replySchema),
  timeline: z.array(timelineEventSchema),
});
export type RequestRecord = z.infer<typeof requestRecordSchema>;

export const requestRecordType: RecordType<RequestRecord> = {
  name: 'request',
  schema: requestRecordSchema,
};
