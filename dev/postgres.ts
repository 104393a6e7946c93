import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const DUPLICATE_DATABASE = '42P04';

/** A problem with the local PostgreSQL. Its message is one line that says what to do. */
export class PostgresSetupError extends Error {}

function getRoleName(): string {
  return process.env.PGUSER ?? userInfo().username;
}

/** The URL of `databaseName` on the server of DATABASE_URL, or else on the one that psql reaches. */
function buildDatabaseUrl(databaseName: string): string {
  const { DATABASE_URL, PGHOST, PGPORT = '5432' } = process.env;
  if (DATABASE_URL) {
    const url = new URL(DATABASE_URL);
    url.pathname = `/${databaseName}`;
    return url.href;
  }
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.${PGPORT}`),
  );
  const parameters = {
    host: PGHOST ?? socketDirectory ?? 'localhost',
    port: PGPORT,
    user: getRoleName(),
  };
  return `postgres:///${databaseName}?${new URLSearchParams(parameters).toString()}`;
}

/** Creates `databaseName` unless it exists, and returns its URL. */
export async function ensureDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<string> {
  const [database, template] = [databaseName, templateName].map(pg.escapeIdentifier);
  try {
    await runMaintenanceStatement(
      `create database ${database} template ${template} encoding 'UTF8'`,
    );
  } catch (error) {
    const { code } = error as { code?: string };
    if (code !== DUPLICATE_DATABASE) throw convertToSetupError(code) ?? error;
  }
  return buildDatabaseUrl(databaseName);
}

export async function listDatabases(namePrefix: string): Promise<string[]> {
  const rows = await runMaintenanceStatement<{ datname: string }>(
    'select datname from pg_database',
  );
  return rows.map(({ datname }) => datname).filter((name) => name.startsWith(namePrefix));
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runMaintenanceStatement(
    `drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`,
  );
}

async function runMaintenanceStatement<Row extends pg.QueryResultRow>(
  statement: string,
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: buildDatabaseUrl('postgres') });
  await client.connect();
  try {
    return (await client.query<Row>(statement)).rows;
  } finally {
    await client.end();
  }
}

function convertToSetupError(errorCode = ''): PostgresSetupError | undefined {
  const role = getRoleName();
  const notRunning = 'PostgreSQL is not running: start it, or set DATABASE_URL.';
  const adviceByCode: Record<string, string> = {
    ECONNREFUSED: notRunning,
    ENOENT: notRunning,
    '28000': `PostgreSQL has no role "${role}": run "sudo -u postgres createuser --createdb ${role}".`,
    '28P01': `PostgreSQL refused the password of "${role}": set PGPASSWORD or DATABASE_URL.`,
    '42501': `Role "${role}" cannot create databases: as a superuser, run "alter role ${role} createdb".`,
  };
  const advice = adviceByCode[errorCode];
  return advice === undefined ? undefined : new PostgresSetupError(advice);
}
