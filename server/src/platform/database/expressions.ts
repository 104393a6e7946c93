import { sql, type Expression, type RawBuilder } from 'kysely';

/** An id, or an SQL expression that gives one. */
export type IdOperand = string | Expression<string>;

/** An array parameter. The subquery hides its length, or PostgreSQL would plan every call anew. */
export function passArray(
  values: unknown[],
  type: 'uuid' | 'text' | 'bigint',
): RawBuilder<unknown> {
  return sql`(select ${values}::${sql.raw(type)}[])::${sql.raw(type)}[]`;
}

/** A LIMIT parameter, whose value is hidden for the same reason. */
export function passLimit(rowCount: number): RawBuilder<number> {
  return sql`(select ${rowCount}::integer)`;
}

/** For `where(column, '=', matchAnyId(ids))`. Unlike `in`, it accepts an empty array. */
export function matchAnyId(ids: string[]): Expression<string> {
  return sql<string>`any(${passArray(ids, 'uuid')})`;
}

/** Formats a timestamptz `column` as `Date.prototype.toISOString` does. */
export function formatInstant(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
