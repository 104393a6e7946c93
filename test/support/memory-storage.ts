import type { CredentialStorage } from '../../app/src/device/credential-storage';
import type {
  LocalDatabase,
  LocalDatabaseFactory,
  RowChange,
  StoredRow,
} from '../../app/src/device/local-database';
import type { Preferences } from '../../app/src/device/preferences';

export class MemoryDatabase implements LocalDatabase {
  readonly rows = new Map<string, StoredRow>();
  readonly blobs = new Map<string, Uint8Array>();
  /** Set these to make the next operations fail. */
  readError?: Error;
  writeError?: Error;

  async readRows() {
    if (this.readError) throw this.readError;
    return [...this.rows.values()];
  }

  async writeRows(changes: RowChange[]) {
    if (this.writeError) throw this.writeError;
    for (const { table, id, json, blob } of changes) {
      const key = `${table}/${id}`;
      if (json === null) {
        this.rows.delete(key);
        this.blobs.delete(key);
      } else {
        this.rows.set(key, { table, id, json });
        if (blob) this.blobs.set(key, blob);
      }
    }
  }

  async readBlob(table: string, id: string) {
    return this.blobs.get(`${table}/${id}`);
  }

  close() {}
}

export class MemoryDatabases implements LocalDatabaseFactory {
  private readonly databases = new Map<string, MemoryDatabase>();
  private readonly storageKeys = new Map<string, string>();

  getDatabase(userId: string) {
    const database = this.databases.get(userId) ?? new MemoryDatabase();
    this.databases.set(userId, database);
    return database;
  }

  async openDatabase(userId: string, storageKey: string) {
    if ((this.storageKeys.get(userId) ?? storageKey) !== storageKey) {
      throw new Error(`Wrong storageKey for the database of user ${userId}`);
    }
    this.storageKeys.set(userId, storageKey);
    return this.getDatabase(userId);
  }
}

export function createMemoryPreferences(): Preferences {
  const values = new Map<string, string>();
  return {
    getValue: (key) => values.get(key),
    setValue: (key, value) => void values.set(key, value),
  };
}

export function createMemoryCredentialStorage(): CredentialStorage {
  let value: string | undefined;
  async function writeValue(newValue?: string) {
    value = newValue;
  }
  return {
    readCredentials: async () => (value ? { status: 'available', value } : { status: 'empty' }),
    createCredentials: writeValue,
    updateCredentials: writeValue,
    deleteCredentials: writeValue,
  };
}
