import { isSQLCipher, open, type SQLBatchTuple } from '@op-engineering/op-sqlite';
import type { LocalDatabase, LocalDatabaseFactory, RowChange } from '../local-database';

export function createPhoneDatabases(): LocalDatabaseFactory {
  // A build without SQLCipher ignores `encryptionKey` and writes plaintext.
  if (!isSQLCipher()) throw new Error('op-sqlite was built without "sqlcipher": true');
  return { openDatabase };
}

async function openDatabase(userId: string, storageKey: string): Promise<LocalDatabase> {
  const db = open({ name: `user-${userId}.sqlite`, encryptionKey: storageKey });
  await db.execute(`create table if not exists stored_rows (
    table_name text not null, id text not null, json text not null, primary key (table_name, id)
  )`);
  return {
    async readRows() {
      const { rows } = await db.execute('select table_name, id, json from stored_rows');
      return rows.map((row) => ({
        table: row.table_name as string,
        id: row.id as string,
        json: row.json as string,
      }));
    },
    async writeRows(changes) {
      await db.executeBatch(changes.map(buildStatement));
    },
    close: () => db.close(),
  };
}

function buildStatement({ table, id, json }: RowChange): SQLBatchTuple {
  return json === null
    ? ['delete from stored_rows where table_name = ? and id = ?', [table, id]]
    : ['insert or replace into stored_rows values (?, ?, ?)', [table, id, json]];
}
