import { sql, type Expression, type RawBuilder } from 'kysely';

/** For `where(column, '=', matchAnyId(ids))`. Unlike `in`, it accepts an empty array. */
export function matchAnyId(ids: string[]): Expression<string> {
  // The subquery hides the array's length, which would make PostgreSQL plan every call anew.
  return sql<string>`any((select ${ids}::uuid[])::uuid[])`;
}

/** Formats a timestamptz `column` as `Date.prototype.toISOString` does. */
export function formatInstant(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
