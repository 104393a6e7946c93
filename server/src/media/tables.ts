import type { Generated, Selectable } from 'kysely';

interface UploadsTable {
  id: string;
  userId: string;
  storageId: Generated<string>;
  sizeBytes: number;
  storedChunkIndexes: Generated<number[]>;
  sha256: string | null;
  isConsumed: Generated<boolean>;
  updatedAt: Date;
}

export type UploadRow = Selectable<UploadsTable>;

declare module '../platform/database/tables' {
  interface Tables {
    uploads: UploadsTable;
  }
}
