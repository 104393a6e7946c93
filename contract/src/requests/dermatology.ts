import * as z from 'zod';
import { createRequiredTextSchema } from '../common';

const MAX_DURATION_DAYS = 120 * 365;

export const dermDetailsSchema = z.object({
  site: createRequiredTextSchema(200),
  durationDays: z
    .int('invalidDuration')
    .min(0, 'invalidDuration')
    .max(MAX_DURATION_DAYS, 'invalidDuration'),
  evolving: z.boolean('required'),
});
export type DermDetails = z.infer<typeof dermDetailsSchema>;
