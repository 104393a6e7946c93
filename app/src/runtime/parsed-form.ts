import { collectFieldErrors, type FieldErrors } from '@tele/contract/common';
import type * as z from 'zod';

/** `value` is set only when `errors` is empty. */
export interface ParsedForm<Value> {
  value?: Value;
  errors: FieldErrors;
}

/** Merges a schema's result with `fieldErrors`, which take precedence, under the path `prefix`. */
export function buildParsedForm<Value>(
  prefix: string,
  result: z.ZodSafeParseResult<Value>,
  fieldErrors: Partial<FieldErrors>,
): ParsedForm<Value> {
  const errors: FieldErrors = {};
  const entries = [
    ...Object.entries(collectFieldErrors(result.error)),
    ...Object.entries(fieldErrors),
  ];
  for (const [field, code] of entries) {
    if (code) errors[`${prefix}.${field}`] = code;
  }
  return { errors, value: Object.keys(errors).length === 0 ? result.data : undefined };
}

/** Returns NaN unless `text` is a plain decimal number, written with a point or a comma. */
export function parseTypedNumber(text: string): number {
  return /^\s*\d+([.,]\d+)?\s*$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}
