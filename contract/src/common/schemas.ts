import * as z from 'zod';

// Validation messages are stable codes: the API returns them and the app translates them.

export const idSchema = z.uuid('required').toLowerCase();
export const instantSchema = z.iso.datetime('invalidDate').regex(/^[12]/, 'invalidDate');
export const calendarDateSchema = z.iso.date('invalidDate').regex(/^(19|2)/, 'invalidDate');

export const languageSchema = z.enum(['en', 'fr']);
export type Language = z.infer<typeof languageSchema>;

/** PostgreSQL cannot store NUL or an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string('required')
    .trim()
    .max(maxLength, 'tooLong')
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'invalidCharacter');
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, 'required');
}

/** Validation codes by dotted field path, such as `{ 'patient.birthDate': 'futureDate' }`. */
export type FieldErrors = Record<string, string>;

/** Keeps the first issue of each field. */
export function collectFieldErrors(error: z.ZodError | undefined): FieldErrors {
  const errors: FieldErrors = {};
  for (const issue of error?.issues ?? []) {
    errors[issue.path.join('.')] ??= issue.message;
  }
  return errors;
}
