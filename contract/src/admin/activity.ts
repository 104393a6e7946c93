import * as z from 'zod';
import { defineRoute } from '../api';
import { calendarDateSchema, DAY_MS, idSchema, languageSchema, type FieldErrors } from '../common';
import { requestTypeSchema } from '../requests';

const MAX_ACTIVITY_DAYS = 366;

/** Both dates are included, and are read in the IANA zone `timeZone`. */
const activityPeriodSchema = z.object({
  from: calendarDateSchema,
  to: calendarDateSchema,
  timeZone: z
    .string()
    .regex(/^[A-Za-z][\w/+-]{1,63}$/, 'unknownTimeZone')
    .default('UTC'),
});
export type ActivityPeriod = z.infer<typeof activityPeriodSchema>;

export function countPeriodDays({ from, to }: ActivityPeriod): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
}

export function findPeriodErrors(period: ActivityPeriod): FieldErrors {
  const dayCount = countPeriodDays(period);
  return dayCount < 1 || dayCount > MAX_ACTIVITY_DAYS ? { to: 'invalidPeriod' } : {};
}

/** Null when no request has reached that step. */
const delaySchema = z.object({ medianSeconds: z.int(), p90Seconds: z.int() }).nullable();

const activityFiguresSchema = z.object({
  requestCount: z.int(),
  openedCount: z.int(),
  answeredCount: z.int(),
  timeToOpen: delaySchema,
  timeToAnswer: delaySchema,
});
export type ActivityFigures = z.infer<typeof activityFiguresSchema>;

const activitySchema = z.object({
  total: activityFiguresSchema,
  byType: z.array(activityFiguresSchema.extend({ type: requestTypeSchema })),
  byGroup: z.array(activityFiguresSchema.extend({ groupId: idSchema, groupName: z.string() })),
  intervalUnit: z.enum(['day', 'month']),
  byInterval: z.array(z.object({ startDate: z.string(), requestCount: z.int() })),
});
export type Activity = z.infer<typeof activitySchema>;

export const activityRoutes = {
  getActivity: defineRoute({
    name: 'getActivity',
    summary: 'Count the requests of a period, with their times to open and to answer',
    method: 'GET',
    path: '/api/admin/activity',
    access: 'admin',
    hasStrictRateLimit: true,
    input: activityPeriodSchema.shape,
    output: activitySchema,
  }),
  exportActivity: defineRoute({
    name: 'exportActivity',
    summary: 'The figures of getActivity as a CSV file',
    method: 'GET',
    path: '/api/admin/activity/export',
    access: 'admin',
    hasStrictRateLimit: true,
    input: { ...activityPeriodSchema.shape, language: languageSchema.default('en') },
    // Wrapped in JSON, because HTTP clients strip the byte order mark from a text response.
    output: z.object({ csv: z.string() }),
  }),
};
