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

export const DAYS_PER_UNIT = { years: 365, months: 30, weeks: 7, days: 1 };
export type DurationUnit = keyof typeof DAYS_PER_UNIT;

/** Expresses `days` in the largest unit that divides it. */
export function splitDuration(days: number): { count: number; unit: DurationUnit } {
  const units = Object.keys(DAYS_PER_UNIT) as DurationUnit[];
  const unit =
    units.find((candidate) => days > 0 && days % DAYS_PER_UNIT[candidate] === 0) ?? 'days';
  return { count: days / DAYS_PER_UNIT[unit], unit };
}
