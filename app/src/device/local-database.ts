export interface StoredRow {
  table: string;
  id: string;
  json: string;
}

/** A null `json` deletes the row. */
export type RowChange = Omit<StoredRow, 'json'> & { json: string | null };

/** One user's data on this device, encrypted at rest. */
export interface LocalDatabase {
  readRows(): Promise<StoredRow[]>;
  /** Applies `changes` in order, atomically and durably. */
  writeRows(changes: RowChange[]): Promise<void>;
  close(): void;
}

export interface LocalDatabaseFactory {
  /** `storageKey` is a hex AES-256 key. */
  openDatabase(userId: string, storageKey: string): Promise<LocalDatabase>;
}
