import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from '../logger';
import type { Tables } from './tables';

/** The pool or an open transaction. */
export type Database = Kysely<Tables>;

export interface DatabaseSettings {
  url: string;
  poolSize: number;
}

const CONNECTION_TIMEOUT_MS = 10_000;

export function connectDatabase(settings: DatabaseSettings, logger: Logger): Database {
  const types = new pg.TypeOverrides();
  // By default pg converts a date to a local instant, which shifts birth dates across time zones.
  types.setTypeParser(pg.types.builtins.DATE, String);
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    connectionString: settings.url,
    max: settings.poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types,
  });
  // An error event with no listener ends the process, for idle and checked-out clients alike.
  const logConnectionError = (err: Error): void => logger.warn({ err }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
