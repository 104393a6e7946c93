import { hex } from '@scure/base';
import { openDB, type DBSchema } from 'idb';
import type { LocalDatabase, LocalDatabaseFactory } from '../local-database';
import {
  decryptBytes,
  decryptText,
  encryptBytes,
  encryptText,
  importAesKey,
  type EncryptedValue,
} from './aes-gcm';
import { packCacheInPages } from './cache-pages';

interface UserSchema extends DBSchema {
  rows: { key: [string, string]; value: { table: string; id: string; encrypted: EncryptedValue } };
  blobs: { key: [string, string]; value: EncryptedValue };
}

export function createBrowserDatabases(namespace: string): LocalDatabaseFactory {
  return {
    async openDatabase(userId, storageKey) {
      // Without persistence, the browser may evict unsent work when the disk fills up.
      void navigator.storage.persist();
      const key = await importAesKey(hex.decode(storageKey));
      return packCacheInPages(await openEncryptedDatabase(`${namespace}.user.${userId}`, key));
    },
  };
}

async function openEncryptedDatabase(name: string, key: CryptoKey): Promise<LocalDatabase> {
  const db = await openDB<UserSchema>(name, 1, {
    upgrade(newDb) {
      newDb.createObjectStore('rows', { keyPath: ['table', 'id'] });
      newDb.createObjectStore('blobs');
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
        changes.map(async ({ table, id, json, blob }) => ({
          table,
          id,
          encrypted: json === null ? null : await encryptText(key, `${table}/${id}`, json),
          encryptedBlob:
            blob && (await encryptBytes(key, `${table}/${id}/blob`, new Uint8Array(blob))),
        })),
      );
      const transaction = db.transaction(['rows', 'blobs'], 'readwrite', { durability: 'strict' });
      const rowStore = transaction.objectStore('rows');
      const blobStore = transaction.objectStore('blobs');
      const writes: Promise<unknown>[] = [];
      for (const { table, id, encrypted, encryptedBlob } of rows) {
        if (encrypted) writes.push(rowStore.put({ table, id, encrypted }));
        else writes.push(rowStore.delete([table, id]), blobStore.delete([table, id]));
        if (encryptedBlob) writes.push(blobStore.put(encryptedBlob, [table, id]));
      }
      await Promise.all([...writes, transaction.done]);
    },
    async readBlob(table, id) {
      const encrypted = await db.get('blobs', [table, id]);
      return encrypted && new Uint8Array(await decryptBytes(key, `${table}/${id}/blob`, encrypted));
    },
    close: () => db.close(),
  };
}
