import * as z from 'zod';
import { idSchema, languageSchema } from '../common';
import type { Reply } from '../requests';

export const reportOptionsSchema = z.object({
  requestId: idSchema,
  format: z.enum(['pdf', 'fhir']),
  language: languageSchema.default('en'),
  /** An IANA name, such as Europe/Paris. The report states it. */
  timeZone: z.string().max(64).refine(isKnownTimeZone, 'unknownTimeZone').default('UTC'),
});
export type ReportOptions = z.infer<typeof reportOptionsSchema>;
export type ReportFormat = ReportOptions['format'];

/** A request has a report from its first opinion on, whatever its later status. */
export function hasReport({ replies }: { replies: Pick<Reply, 'kind'>[] }): boolean {
  return replies.some((reply) => reply.kind === 'opinion');
}

function isKnownTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}
