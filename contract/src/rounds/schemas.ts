import * as z from 'zod';
import { STAGING_LIFETIME_MS } from '../attachments';
import { createTextSchema, idSchema, instantSchema } from '../common';
import type { RecordType } from '../feed';
import { patientSchema } from '../patients';

export const MAX_ROUND_NOTE_LENGTH = 2000;

export const roundItemContentSchema = z.object({
  id: idSchema,
  patient: patientSchema,
  note: createTextSchema(MAX_ROUND_NOTE_LENGTH),
  createdAt: instantSchema,
});
export type RoundItemContent = z.infer<typeof roundItemContentSchema>;

const roundItemSchema = roundItemContentSchema.extend({ expiresAt: instantSchema });
export type RoundItem = z.infer<typeof roundItemSchema>;

export const roundItemRecordType: RecordType<RoundItem> = {
  name: 'roundItem',
  schema: roundItemSchema,
};

export function getRoundItemExpiry(createdAt: Date): Date {
  return new Date(createdAt.getTime() + STAGING_LIFETIME_MS);
}
