import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
} from 'kysely';
import pg from 'pg';
import type { Logger } from '../logger';
import { findStatementName } from './prepared-query';
import type { Tables } from './tables';

/** The pool or an open transaction. */
export type Database = Kysely<Tables>;

export interface DatabaseSettings {
  url: string;
  poolSize: number;
}

const CONNECTION_TIMEOUT_MS = 10_000;
/** A new connection has no prepared statements, so an alert after a quiet minute would be slow. */
const IDLE_TIMEOUT_MS = 240_000;
/** A server whose machine is lost keeps its locks until PostgreSQL ends its transactions. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

export function connectDatabase(settings: DatabaseSettings, logger: Logger): Database {
  const types = new pg.TypeOverrides();
  // By default pg converts a date to a local instant, which shifts birth dates across time zones.
  types.setTypeParser(pg.types.builtins.DATE, String);
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    connectionString: settings.url,
    max: settings.poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    types,
  });
  // An error event with no listener ends the process, for idle and checked-out clients alike.
  const logConnectionError = (err: Error): void => logger.warn({ err }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: addStatementNames(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** pg prepares only the statements that have a name, and Kysely passes none. */
function addStatementNames(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const runQuery = (text: string, values: unknown[]): unknown =>
        client.query({ name: findStatementName(text), text, values });
      return {
        query: runQuery as PostgresPoolClient['query'],
        release: (shouldDestroy) => client.release(shouldDestroy),
      };
    },
    end: () => pool.end(),
  };
}
