import * as z from 'zod';
import { errorBodySchema } from '../api';
import { calendarDateSchema, createTextSchema, idSchema } from '../common';
import type { RecordType } from '../feed';
import { sexSchema } from '../patients';

export const MAX_LABEL_LENGTH = 128;

/** An identity as an archive holds it. A missing name or birth date is empty, and matches nobody. */
export const archiveIdentitySchema = z.object({
  lastName: z.string(),
  firstName: z.string(),
  birthDate: z.string(),
  sex: sexSchema,
  localId: z.string().nullable(),
});
export type ArchiveIdentity = z.infer<typeof archiveIdentitySchema>;

const refusalCodeSchema = z.enum(['notImage', 'unsupported', 'damaged']);
export type RefusalCode = z.infer<typeof refusalCodeSchema>;

const refusalSummarySchema = z.object({
  code: refusalCodeSchema,
  /** The technical cause, in English, for the archive's administrator. */
  reason: z.string(),
  instanceCount: z.int(),
});
export type RefusalSummary = z.infer<typeof refusalSummarySchema>;

export const seriesLabelSchema = z.object({
  modality: createTextSchema(MAX_LABEL_LENGTH),
  description: createTextSchema(MAX_LABEL_LENGTH),
  /** YYYY-MM-DD and HH:MM, in the archive's time zone. */
  studyDate: calendarDateSchema.nullable(),
  studyTime: z
    .string()
    .regex(/^\d{2}:\d{2}$/)
    .nullable(),
});
export type SeriesLabel = z.infer<typeof seriesLabelSchema>;

export const seriesRecordSchema = seriesLabelSchema.extend({
  /** The id of the series' attachment. */
  id: idSchema,
  requestId: idSchema.nullable(),
  patientId: idSchema,
  authorId: idSchema,
  seriesUid: z.string(),
  /** `mismatched`: the patient was corrected to an identity that is not the archive's. */
  state: z.enum(['importing', 'ready', 'failed', 'mismatched']),
  /** From 0 to 1. */
  progress: z.number(),
  frameCount: z.int(),
  failure: errorBodySchema.nullable(),
  /** The instances that cannot be shown. A series that has any is not whole. */
  refusals: z.array(refusalSummarySchema),
});
export type SeriesRecord = z.infer<typeof seriesRecordSchema>;

export const seriesRecordType: RecordType<SeriesRecord> = {
  name: 'series',
  schema: seriesRecordSchema,
};
