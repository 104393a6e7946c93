import { isSQLCipher, open, type SQLBatchTuple } from '@op-engineering/op-sqlite';
import type { LocalDatabase, LocalDatabaseFactory, RowChange } from '../local-database';

export function createPhoneDatabases(): LocalDatabaseFactory {
  // A build without SQLCipher ignores `encryptionKey` and writes plaintext.
  if (!isSQLCipher()) throw new Error('op-sqlite was built without "sqlcipher": true');
  return { openDatabase };
}

async function openDatabase(userId: string, storageKey: string): Promise<LocalDatabase> {
  const db = open({ name: `user-${userId}.sqlite`, encryptionKey: storageKey });
  // A wiped photo must not stay in free pages, nor keep its space on the disk.
  await db.execute('pragma secure_delete = on');
  await db.execute('pragma auto_vacuum = full');
  await db.execute(`create table if not exists stored_rows (
    table_name text not null, id text not null, json text not null, primary key (table_name, id)
  )`);
  await db.execute(`create table if not exists stored_blobs (
    table_name text not null, id text not null, bytes blob not null, primary key (table_name, id)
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
      await db.executeBatch(changes.flatMap(buildStatements));
    },
    async readBlob(table, id) {
      const query = 'select bytes from stored_blobs where table_name = ? and id = ?';
      const [row] = (await db.execute(query, [table, id])).rows;
      return row && new Uint8Array(row.bytes as ArrayBuffer);
    },
    close: () => db.close(),
  };
}

function buildStatements({ table, id, json, blob }: RowChange): SQLBatchTuple[] {
  if (json === null) {
    return [
      ['delete from stored_rows where table_name = ? and id = ?', [table, id]],
      ['delete from stored_blobs where table_name = ? and id = ?', [table, id]],
    ];
  }
  const statements: SQLBatchTuple[] = [
    ['insert or replace into stored_rows values (?, ?, ?)', [table, id, json]],
  ];
  if (blob) {
    const { buffer } = new Uint8Array(blob);
    statements.push(['insert or replace into stored_blobs values (?, ?, ?)', [table, id, buffer]]);
  }
  return statements;
}
