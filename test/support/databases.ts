import { randomUUID } from 'node:crypto';
import { dropDatabase, ensureDatabase } from '../../dev/postgres';
import { MIGRATIONS_DIRECTORY } from '../../server/src/paths';
import { connectDatabase } from '../../server/src/platform/database/connection';
import { migrateDatabase } from '../../server/src/platform/database/migrate';
import { createLogger } from '../../server/src/platform/logger';

/** By default it copies the test run's template. Outside a test run, the database is empty. */
export async function createTestDatabase(templateName = process.env.TEST_TEMPLATE_DATABASE) {
  const name = `tele_test_${randomUUID().replaceAll('-', '')}`;
  return { name, url: await ensureDatabase(name, templateName) };
}

/** Migrates once for all the workers of a run, because a copy takes a tenth of that time. */
export async function createTemplateDatabase() {
  const { name, url } = await createTestDatabase('template0');
  process.env.TEST_TEMPLATE_DATABASE = name;
  const db = connectDatabase({ url, poolSize: 1 }, createLogger('warn'));
  try {
    await migrateDatabase(db, MIGRATIONS_DIRECTORY).finally(() => db.destroy());
  } catch (error) {
    await dropTemplateDatabase();
    throw error;
  }
}

export async function dropTemplateDatabase() {
  const name = process.env.TEST_TEMPLATE_DATABASE;
  if (name) await dropDatabase(name);
}
