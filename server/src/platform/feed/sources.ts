import type { RecordType, SharedDocumentType } from '@tele/contract/feed';
import type { Database } from '../database/connection';

export interface Reader {
  db: Database;
  userId: string;
  now: Date;
}

/** Both loaders must apply the access predicate of the record type. */
export interface RecordSource<Value extends { id: string } = { id: string }> {
  type: RecordType<Value>;
  /** An id that is absent from the result reaches the device as a removal. */
  loadRecords(reader: Reader, ids: string[]): Promise<Value[]>;
  /** Loads the records that a device with an empty cache should hold. */
  loadSnapshot(reader: Reader): Promise<Value[]>;
}

export interface DocumentSource<Value = unknown> {
  type: SharedDocumentType<Value>;
  loadDocument(db: Database, now: Date): Promise<Value>;
}
