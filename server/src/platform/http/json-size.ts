import { ApiError } from '@tele/contract/api';

/** Twice the longest list of ids. */
const MAX_JSON_VALUE_COUNT = 10_000;

/** zod reports every invalid item before it checks a list's length, which blocks the event loop. */
export function assertBoundedJson(body: unknown): void {
  const values = [body];
  for (const value of values) {
    if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) continue;
    const children: unknown[] = Object.values(value);
    if (values.length + children.length > MAX_JSON_VALUE_COUNT) {
      throw new ApiError(413, 'tooLarge', `The body exceeds ${MAX_JSON_VALUE_COUNT} JSON values`);
    }
    values.push(...children);
  }
}
