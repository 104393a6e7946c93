import type { ActivityPeriod } from '@tele/contract/admin';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';
import { subYears } from 'date-fns/subYears';

const DATE_RANGES = {
  last7Days: (now) => [subDays(now, 6), now],
  last30Days: (now) => [subDays(now, 29), now],
  lastMonth: (now) => [startOfMonth(subMonths(now, 1)), endOfMonth(subMonths(now, 1))],
  thisYear: (now) => [startOfYear(now), now],
  lastYear: (now) => [startOfYear(subYears(now, 1)), endOfYear(subYears(now, 1))],
} satisfies Record<string, (now: Date) => [from: Date, to: Date]>;

export type PeriodName = keyof typeof DATE_RANGES;

/** The period in the device's time zone. */
export function buildPeriod(name: PeriodName, now: Date): ActivityPeriod {
  const [from, to] = DATE_RANGES[name](now);
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return { from: format(from, 'yyyy-MM-dd'), to: format(to, 'yyyy-MM-dd'), timeZone };
}
