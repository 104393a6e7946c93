/** Starts the name of each table that copies server data. Its rows have no blobs. */
export const CACHE_PREFIX = 'cache/';

export interface StoredRow {
  table: string;
  id: string;
  json: string;
}

export interface RowChange extends Omit<StoredRow, 'json'> {
  /** Null deletes the row and its blob. */
  json: string | null;
  /** Bytes kept with the row, which `readRows` does not load. */
  blob?: Uint8Array;
}

/** One user's data on this device, encrypted at rest. */
export interface LocalDatabase {
  readRows(): Promise<StoredRow[]>;
  /**
   * Applies `changes` in order, atomically and durably. The caller must have awaited `readRows` and
   * its previous write.
   */
  writeRows(changes: RowChange[]): Promise<void>;
  readBlob(table: string, id: string): Promise<Uint8Array | undefined>;
  close(): void;
}

export interface LocalDatabaseFactory {
  /** `storageKey` is a hex AES-256 key. */
  openDatabase(userId: string, storageKey: string): Promise<LocalDatabase>;
}
