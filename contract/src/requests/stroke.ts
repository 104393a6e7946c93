import * as z from 'zod';
import { createRequiredTextSchema, DAY_MS, instantSchema, MINUTE_MS } from '../common';
import { computeNihssTotal, MAX_NIHSS, nihssScoresSchema } from './nihss';

export * from './nihss';

/** The device estimates server time, so "just now" can be slightly ahead of it. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;

// These ranges catch a typing slip or a wrong unit. They are not clinical thresholds.
const GLUCOSE_RANGES = {
  'g/L': { min: 0.05, max: 20 },
  'mmol/L': { min: 0.3, max: 110 },
  'mg/dL': { min: 5, max: 2000 },
};

/** In mmHg. The lower limit refuses a value typed in cmHg, such as 18/11. */
const bloodPressureSchema = z
  .object({ systolic: z.int(), diastolic: z.int() }, 'invalidPressure')
  .refine(
    ({ systolic, diastolic }) =>
      systolic >= 40 && systolic <= 350 && diastolic >= 10 && diastolic < systolic,
    'invalidPressure',
  );

export const glucoseUnitSchema = z.enum(['g/L', 'mmol/L', 'mg/dL'], 'required');
export type GlucoseUnit = z.infer<typeof glucoseUnitSchema>;

const glucoseSchema = z
  .object({ value: z.number('invalidGlucose'), unit: glucoseUnitSchema })
  .refine(
    ({ value, unit }) => value >= GLUCOSE_RANGES[unit].min && value <= GLUCOSE_RANGES[unit].max,
    { path: ['value'], error: 'invalidGlucose' },
  );

export const strokeDetailsSchema = z
  .object({
    onsetAt: instantSchema,
    onsetKind: z.enum(['witnessed', 'lastKnownWell'], 'required'),
    nihss: z.int('nihssOutOfRange').min(0, 'nihssOutOfRange').max(MAX_NIHSS, 'nihssOutOfRange'),
    /** Present when `nihss` was added up from its items. */
    nihssScores: nihssScoresSchema.optional(),
    anticoagulant: z.enum(['yes', 'no', 'unknown'], 'required'),
    anticoagulantDrug: createRequiredTextSchema(100).optional(),
    /** In the requester's words, because it is often known only roughly. */
    lastDose: createRequiredTextSchema(100).optional(),
    deficitSide: z.enum(['left', 'right', 'both']).optional(),
    bloodPressure: bloodPressureSchema.optional(),
    glucose: glucoseSchema.optional(),
    weightKg: z
      .number('invalidWeight')
      .min(1, 'invalidWeight')
      .max(400, 'invalidWeight')
      .optional(),
    callbackPhone: z
      .string()
      .regex(/^\+?[\d(][\d ().-]{1,23}\d$/, 'invalidCallbackPhone')
      .optional(),
    /** The estimated server time at which the requester pressed Send. */
    sentAt: instantSchema.optional(),
    /** The sender's clock changed while offline, so `onsetAt` and `sentAt` may be wrong. */
    wasClockChanged: z.boolean().optional(),
  })
  .refine(({ nihss, nihssScores }) => !nihssScores || computeNihssTotal(nihssScores) === nihss, {
    path: ['nihss'],
    error: 'nihssTotalMismatch',
  });
export type StrokeDetails = z.infer<typeof strokeDetailsSchema>;

export function isFutureOnset(onsetAt: string, now: Date): boolean {
  return Date.parse(onsetAt) > now.getTime() + CLOCK_TOLERANCE_MS;
}

/** The form warns about such an onset, and still sends it. */
export function isOnsetOverOneDayOld(onsetAt: string, now: Date): boolean {
  return now.getTime() - Date.parse(onsetAt) > DAY_MS;
}
