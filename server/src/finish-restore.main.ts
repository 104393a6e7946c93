import { finishRestore } from './operations/restore';
import { MIGRATIONS_DIRECTORY } from './paths';
import { connectDatabase } from './platform/database/connection';
import { migrateDatabase } from './platform/database/migrate';
import { createLogger } from './platform/logger';
import { platformSettingsSchema } from './production/platform';
import { readSettingsOrExit } from './production/read-settings';

const { DATABASE_URL } = readSettingsOrExit(platformSettingsSchema.pick({ DATABASE_URL: true }));
const db = connectDatabase({ url: DATABASE_URL, poolSize: 1 }, createLogger('warn'));
await migrateDatabase(db, MIGRATIONS_DIRECTORY);
const { backupAt } = await finishRestore(db, new Date());
await db.destroy();
console.log(`Restored up to ${backupAt.toISOString()}. Every user must sign in again.`);
