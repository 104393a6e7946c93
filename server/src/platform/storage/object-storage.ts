export interface ByteRange {
  offset: number;
  length: number;
}

export class ObjectNotFoundError extends Error {
  override readonly name = 'ObjectNotFoundError';

  constructor(storageKey: string) {
    super(`No object has storageKey ${storageKey}`);
  }
}

/** A bucket. Features never use it directly: `MediaStore` encrypts whatever goes in. */
export interface ObjectStorage {
  /** Atomic: a reader gets the whole previous object or the whole new one. */
  putObject(storageKey: string, bytes: Buffer): Promise<void>;
  /** Rejects with ObjectNotFoundError. A `range` that passes the end is cut there. */
  getObject(storageKey: string, range?: ByteRange): Promise<Buffer>;
  /** Succeeds when the object does not exist. */
  deleteObject(storageKey: string): Promise<void>;
  listKeys(prefix: string): AsyncIterable<string>;
}
