import { hex } from '@scure/base';
import { openDB, type DBSchema } from 'idb';
import type { LocalDatabase, LocalDatabaseFactory } from '../local-database';
import { decryptText, encryptText, importAesKey, type EncryptedValue } from './aes-gcm';

interface UserSchema extends DBSchema {
  rows: { key: [string, string]; value: { table: string; id: string; encrypted: EncryptedValue } };
}

export function createBrowserDatabases(namespace: string): LocalDatabaseFactory {
  return {
    async openDatabase(userId, storageKey) {
      // Without persistence, the browser may evict unsent work when the disk fills up.
      void navigator.storage.persist();
      const key = await importAesKey(hex.decode(storageKey));
      return openEncryptedDatabase(`${namespace}.user.${userId}`, key);
    },
  };
}

async function openEncryptedDatabase(name: string, key: CryptoKey): Promise<LocalDatabase> {
  const db = await openDB<UserSchema>(name, 1, {
    upgrade(newDb) {
      newDb.createObjectStore('rows', { keyPath: ['table', 'id'] });
    },
  });

  return {
    async readRows() {
      const rows = await db.getAll('rows');
      return Promise.all(
        rows.map(async ({ table, id, encrypted }) => ({
          table,
          id,
          json: await decryptText(key, `${table}/${id}`, encrypted),
        })),
      );
    },
    async writeRows(changes) {
      // An IndexedDB transaction commits when it is idle, so all encryption must come first.
      const rows = await Promise.all(
        changes.map(async ({ table, id, json }) => ({
          table,
          id,
          encrypted: json === null ? null : await encryptText(key, `${table}/${id}`, json),
        })),
      );
      const { store, done } = db.transaction('rows', 'readwrite', { durability: 'strict' });
      const writes = rows.map(({ table, id, encrypted }) =>
        encrypted ? store.put({ table, id, encrypted }) : store.delete([table, id]),
      );
      await Promise.all([...writes, done]);
    },
    close: () => db.close(),
  };
}
