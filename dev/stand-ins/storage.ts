import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { escapePath, glob } from 'tinyglobby';
import { MediaStore } from '../../server/src/platform/storage/media-store';
import {
  ObjectNotFoundError,
  type ByteRange,
  type ObjectStorage,
} from '../../server/src/platform/storage/object-storage';
import type { StorageServices } from '../../server/src/platform/storage/services';
import type { StandIn, StandInOptions } from './stand-in';

/** A bucket in a directory, with one file for each object. */
export class DirectoryStorage implements ObjectStorage {
  /** Set it to simulate an outage. */
  isUnavailable = false;

  constructor(readonly directory: string) {}

  async putObject(storageKey: string, bytes: Buffer): Promise<void> {
    const filePath = this.resolvePath(storageKey);
    const partialPath = path.join(this.directory, `.${randomUUID()}`);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(partialPath, bytes);
    await rename(partialPath, filePath);
  }

  async getObject(storageKey: string, range?: ByteRange): Promise<Buffer> {
    const file = await open(this.resolvePath(storageKey)).catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT' ? new ObjectNotFoundError(storageKey) : error;
    });
    try {
      if (!range) return await file.readFile();
      const buffer = Buffer.alloc(range.length);
      const { bytesRead } = await file.read({ buffer, position: range.offset });
      return buffer.subarray(0, bytesRead);
    } finally {
      await file.close();
    }
  }

  async deleteObject(storageKey: string): Promise<void> {
    await rm(this.resolvePath(storageKey), { force: true });
  }

  async *listKeys(prefix: string): AsyncIterable<string> {
    yield* await glob(`${escapePath(prefix)}**`, { cwd: this.resolvePath('') });
  }

  private resolvePath(storageKey: string): string {
    if (this.isUnavailable) throw new Error('Storage is unavailable');
    return path.join(this.directory, storageKey);
  }
}

export function startStorageStandIn({
  dataDirectory,
}: StandInOptions): Promise<StandIn<StorageServices> & { bucket: DirectoryStorage }> {
  const bucket = new DirectoryStorage(path.join(dataDirectory, 'bucket'));
  const mediaStore = new MediaStore(bucket, {
    currentSecret: 'development-media-key-that-protects-nothing',
    previousSecrets: [],
  });
  return Promise.resolve({ bucket, services: { mediaStore }, stop: () => Promise.resolve() });
}
