import {
  countPeriodDays,
  findPeriodErrors,
  type Activity,
  type ActivityFigures,
  type ActivityPeriod,
} from '@tele/contract/admin';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import pg from 'pg';
import type { Database } from '../../platform/database/connection';
import type { Tables } from '../../platform/database/tables';
import { createValidationError } from '../../platform/errors';

interface TimeRange {
  start: Date;
  end: Date;
}

const MAX_DAILY_INTERVAL_COUNT = 92;
const INVALID_PARAMETER_VALUE = '22023';

export async function loadActivity(db: Database, period: ActivityPeriod): Promise<Activity> {
  const periodErrors = findPeriodErrors(period);
  if (Object.keys(periodErrors).length > 0) throw createValidationError(periodErrors);
  const range = await resolveTimeRange(db, period);
  const intervalUnit = countPeriodDays(period) > MAX_DAILY_INTERVAL_COUNT ? 'month' : 'day';
  const groupName = sql<string>`(select name from expert_groups where id = group_id)`;

  // PostgreSQL computes a percentile on one core, so separate statements finish sooner.
  const figures = selectFigures(db, range).orderBy('requestCount', 'desc');
  const [total, byType, byGroup, byInterval] = await Promise.all([
    figures.executeTakeFirstOrThrow(),
    figures.select('type').groupBy('type').orderBy('type').execute(),
    figures
      .select(['groupId', groupName.as('groupName')])
      .groupBy('groupId')
      .orderBy('groupName')
      .execute(),
    countByInterval(db, period, range, intervalUnit),
  ]);
  return { total, byType, byGroup, intervalUnit, byInterval };
}

async function resolveTimeRange(db: Database, period: ActivityPeriod): Promise<TimeRange> {
  const { from, to, timeZone } = period;
  try {
    return await db
      .selectNoFrom([
        sql<Date>`${from}::timestamp at time zone ${timeZone}`.as('start'),
        sql<Date>`(${to}::timestamp + interval '1 day') at time zone ${timeZone}`.as('end'),
      ])
      .executeTakeFirstOrThrow();
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === INVALID_PARAMETER_VALUE)) throw error;
    throw createValidationError({ timeZone: 'unknownTimeZone' });
  }
}

function selectFigures(
  db: Database,
  { start, end }: TimeRange,
): SelectQueryBuilder<Tables, 'requestActivity', ActivityFigures> {
  return db
    .selectFrom('requestActivity')
    .select(({ fn }) => [
      fn.countAll<number>().as('requestCount'),
      fn.count<number>('secondsToOpen').as('openedCount'),
      fn.count<number>('secondsToAnswer').as('answeredCount'),
      selectDelay('secondsToOpen').as('timeToOpen'),
      selectDelay('secondsToAnswer').as('timeToAnswer'),
    ])
    .where('createdAt', '>=', start)
    .where('createdAt', '<', end);
}

/** Interpolates as a spreadsheet's MEDIAN and PERCENTILE do. The aggregate is computed once. */
function selectDelay(column: string): RawBuilder<ActivityFigures['timeToOpen']> {
  const percentiles = sql`(
    percentile_cont(array[0.5, 0.9]) within group (order by ${sql.ref(column)})
  )`;
  return sql`case when ${percentiles} is not null then json_build_object(
    'medianSeconds', round(${percentiles}[1]),
    'p90Seconds', round(${percentiles}[2])
  ) end`;
}

async function countByInterval(
  db: Database,
  { from, to, timeZone }: ActivityPeriod,
  { start, end }: TimeRange,
  unit: Activity['intervalUnit'],
): Promise<Activity['byInterval']> {
  const step = sql`${`1 ${unit}`}::interval`;
  const { rows } = await sql<Activity['byInterval'][number]>`
    select interval_start::date as start_date, (
      select count(*) from request_activity
      where created_at >= greatest(interval_start at time zone ${timeZone}, ${start})
        and created_at < least((interval_start + ${step}) at time zone ${timeZone}, ${end})
    ) as request_count
    from generate_series(date_trunc(${unit}, ${from}::timestamp), ${to}::timestamp, ${step})
      as interval_start
    order by interval_start
  `.execute(db);
  return rows;
}
