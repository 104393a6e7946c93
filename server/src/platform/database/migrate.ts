import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './connection';

/** Applies the pending SQL files of `directory` in name order, under an advisory lock. */
export async function migrateDatabase(db: Database, directory: string): Promise<void> {
  const provider = { getMigrations: () => readMigrations(directory) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}

async function readMigrations(directory: string): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.sql'));
  for (const fileName of fileNames) {
    const statements = await readFile(path.join(directory, fileName), 'utf8');
    migrations[fileName] = {
      async up(db) {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}
