import * as z from 'zod';
import { DAY_MS, instantSchema, MINUTE_MS } from '../common';

const MAX_NIHSS = 42;

/** The device estimates server time, so "just now" can be slightly ahead of it. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;

export const strokeDetailsSchema = z.object({
  onsetAt: instantSchema,
  onsetKind: z.enum(['witnessed', 'lastKnownWell'], 'required'),
  nihss: z.int('nihssOutOfRange').min(0, 'nihssOutOfRange').max(MAX_NIHSS, 'nihssOutOfRange'),
  anticoagulant: z.enum(['yes', 'no', 'unknown'], 'required'),
});
export type StrokeDetails = z.infer<typeof strokeDetailsSchema>;

export function isFutureOnset(onsetAt: string, now: Date): boolean {
  return Date.parse(onsetAt) > now.getTime() + CLOCK_TOLERANCE_MS;
}

/** The form warns about such an onset, and still sends it. */
export function isOnsetOverOneDayOld(onsetAt: string, now: Date): boolean {
  return now.getTime() - Date.parse(onsetAt) > DAY_MS;
}
