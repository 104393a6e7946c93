import { ObjectNotFoundError, type ByteRange, type ObjectStorage } from './object-storage';
import {
  createMasterKey,
  decryptSegments,
  encryptSegments,
  isEncryptedWith,
  KEY_ID_RANGE,
  PLAIN_SEGMENT_BYTES,
  STORED_SEGMENT_BYTES,
  type MasterKey,
} from './segment-cipher';

export interface MediaKeys {
  currentSecret: string;
  /** Still decrypt, until `reencryptObjects` has run. */
  previousSecrets: string[];
}

/** Encrypts objects in memory before they reach storage. Storage keys hold ids, never names. */
export class MediaStore {
  private readonly currentKey: MasterKey;
  private readonly keys: MasterKey[];

  constructor(
    private readonly storage: ObjectStorage,
    { currentSecret, previousSecrets }: MediaKeys,
  ) {
    this.currentKey = createMasterKey(currentSecret);
    this.keys = [this.currentKey, ...previousSecrets.map(createMasterKey)];
  }

  /** Other content needs another `storageKey`: re-encryption would undo a concurrent overwrite. */
  writeObject(storageKey: string, bytes: Uint8Array): Promise<void> {
    return this.storage.putObject(storageKey, encryptSegments(this.currentKey, storageKey, bytes));
  }

  async readObject(storageKey: string): Promise<Buffer> {
    const segments = await this.storage.getObject(storageKey);
    return this.decryptRange(storageKey, segments, { offset: 0, length: Infinity });
  }

  /** Fetches only the segments that cover `range`, which must start inside the object. */
  async readRange(storageKey: string, range: ByteRange): Promise<Buffer> {
    if (range.length === 0) return Buffer.alloc(0);
    const firstIndex = Math.floor(range.offset / PLAIN_SEGMENT_BYTES);
    const endIndex = Math.ceil((range.offset + range.length) / PLAIN_SEGMENT_BYTES);
    const segments = await this.storage.getObject(storageKey, {
      offset: firstIndex * STORED_SEGMENT_BYTES,
      length: (endIndex - firstIndex) * STORED_SEGMENT_BYTES,
    });
    return this.decryptRange(storageKey, segments, range);
  }

  deleteObject(storageKey: string): Promise<void> {
    return this.storage.deleteObject(storageKey);
  }

  async deleteObjectsByPrefix(prefix: `${string}/`): Promise<void> {
    for await (const storageKey of this.storage.listKeys(prefix)) {
      await this.storage.deleteObject(storageKey);
    }
  }

  /** Rewrites each object of a previous key under the current one, and returns their count. */
  async reencryptObjects(): Promise<number> {
    let objectCount = 0;
    for await (const storageKey of this.storage.listKeys('')) {
      try {
        const keyId = await this.storage.getObject(storageKey, KEY_ID_RANGE);
        if (isEncryptedWith(this.currentKey, keyId)) continue;
        await this.writeObject(storageKey, await this.readObject(storageKey));
        objectCount++;
      } catch (error) {
        // A running server can delete an object after it was listed.
        if (!(error instanceof ObjectNotFoundError)) throw error;
      }
    }
    return objectCount;
  }

  private decryptRange(storageKey: string, segments: Buffer, range: ByteRange): Buffer {
    const masterKey = this.keys.find((key) => isEncryptedWith(key, segments));
    if (!masterKey) throw new Error(`No configured media key decrypts ${storageKey}`);
    const firstIndex = Math.floor(range.offset / PLAIN_SEGMENT_BYTES);
    const decrypted = decryptSegments(masterKey, storageKey, segments, firstIndex);

    const start = range.offset % PLAIN_SEGMENT_BYTES;
    const expectedLength = Math.min(range.length, decrypted.objectSizeBytes - range.offset);
    const bytes = decrypted.plaintext.subarray(start, start + expectedLength);
    if (bytes.length !== expectedLength) {
      throw new Error(`Expected ${expectedLength} bytes of ${storageKey}, got ${bytes.length}`);
    }
    return bytes;
  }
}
