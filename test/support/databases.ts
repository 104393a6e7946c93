import { randomBytes } from 'node:crypto';
import { dropDatabase, ensureDatabase, listDatabases } from '../../dev/postgres';
import { MIGRATIONS_DIRECTORY } from '../../server/src/paths';
import { connectDatabase } from '../../server/src/platform/database/connection';
import { migrateDatabase } from '../../server/src/platform/database/migrate';
import { createLogger } from '../../server/src/platform/logger';

let previousDrop: Promise<void> | undefined;

/** By default it copies the test run's template. Outside a test run, the database is empty. */
export async function createTestDatabase(templateName = process.env.TEST_TEMPLATE_DATABASE) {
  const prefix = process.env.TEST_TEMPLATE_DATABASE ?? 'tele_test';
  const name = `${prefix}_${randomBytes(8).toString('hex')}`;
  return { name, url: await ensureDatabase(name, templateName) };
}

/** A drop lasts until the next checkpoint, so only the previous one is awaited. */
export async function startDatabaseDrop(name: string) {
  await previousDrop;
  previousDrop = dropDatabase(name).catch(console.error);
  // A benchmark has no teardown that would finish the drop after an early exit.
  if (!process.env.TEST_TEMPLATE_DATABASE) await previousDrop;
}

/** Migrates once for all the workers of a run, because a copy takes a tenth of that time. */
export async function createTemplateDatabase() {
  const { name, url } = await createTestDatabase('template0');
  process.env.TEST_TEMPLATE_DATABASE = name;
  const db = connectDatabase({ url, poolSize: 1 }, createLogger('warn'));
  try {
    await migrateDatabase(db, MIGRATIONS_DIRECTORY).finally(() => db.destroy());
  } catch (error) {
    await dropTestRunDatabases();
    throw error;
  }
}

/** Drops the template, and each database whose worker exited before it had dropped it. */
export async function dropTestRunDatabases() {
  const prefix = process.env.TEST_TEMPLATE_DATABASE;
  if (!prefix) return;
  for (const name of await listDatabases(prefix)) await dropDatabase(name);
}
