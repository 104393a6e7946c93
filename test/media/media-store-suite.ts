import { randomBytes, randomUUID } from 'node:crypto';
import { MediaStore } from '../../server/src/platform/storage/media-store';
import {
  ObjectNotFoundError,
  type ObjectStorage,
} from '../../server/src/platform/storage/object-storage';
import {
  PLAIN_SEGMENT_BYTES,
  STORED_SEGMENT_BYTES,
} from '../../server/src/platform/storage/segment-cipher';
import { readRawObjects } from '../support/attachments';

/** The same tests run on the directory stand-in and on a real S3 server. */
export function testMediaStore(getStorage: () => ObjectStorage) {
  const bytes = randomBytes(3 * PLAIN_SEGMENT_BYTES + 100);
  let storage: ObjectStorage;
  let store: MediaStore;
  let prefix: `${string}/`;
  let key: string;

  beforeEach(async () => {
    storage = getStorage();
    store = new MediaStore(storage, { currentSecret: 'first', previousSecrets: [] });
    prefix = `${randomUUID()}/`;
    key = `${prefix}object`;
    await store.writeObject(key, bytes);
  });
  afterEach(() => store.deleteObjectsByPrefix(prefix));

  test.each([0, 1, PLAIN_SEGMENT_BYTES, bytes.length])(
    '%i bytes read back the same',
    async (size) => {
      await store.writeObject(key, bytes.subarray(0, size));

      expect((await store.readObject(key)).equals(bytes.subarray(0, size))).toBe(true);
    },
  );

  test.each([
    ['inside a segment', 10, 20],
    ['across segments', PLAIN_SEGMENT_BYTES - 1, PLAIN_SEGMENT_BYTES + 2],
    ['that passes the end', bytes.length - 5, PLAIN_SEGMENT_BYTES],
  ])('a range %s is read', async (_name, offset, length) => {
    const range = await store.readRange(key, { offset, length });

    expect(range.equals(bytes.subarray(offset, offset + length))).toBe(true);
  });

  test('storage holds no plain bytes', async () => {
    expect((await storage.getObject(key)).includes(bytes.subarray(0, 16))).toBe(false);
  });

  test.each([
    ['altered', (stored: Buffer) => stored.fill(0, 100, 116)],
    ['cut at a segment boundary', (stored: Buffer) => stored.subarray(0, STORED_SEGMENT_BYTES)],
    ['shifted by a segment', (stored: Buffer) => stored.subarray(STORED_SEGMENT_BYTES)],
  ])('an object that was %s is refused', async (_name, damage) => {
    await storage.putObject(key, damage(await storage.getObject(key)));

    await expect(store.readObject(key)).rejects.toThrow();
  });

  test('an object copied to another key is refused', async () => {
    await storage.putObject(`${prefix}copy`, await storage.getObject(key));

    await expect(store.readObject(`${prefix}copy`)).rejects.toThrow();
  });

  test('a missing object gives ObjectNotFoundError', async () => {
    await expect(store.readObject(`${prefix}missing`)).rejects.toThrow(ObjectNotFoundError);
  });

  test('deleting by prefix leaves nothing under it', async () => {
    await store.deleteObjectsByPrefix(prefix);

    expect(await readRawObjects(storage, prefix)).toEqual([]);
  });

  test('after a rotation and re-encryption, the previous key is no longer needed', async () => {
    await new MediaStore(storage, {
      currentSecret: 'second',
      previousSecrets: ['first'],
    }).reencryptObjects();

    const rotatedStore = new MediaStore(storage, { currentSecret: 'second', previousSecrets: [] });
    expect((await rotatedStore.readObject(key)).equals(bytes)).toBe(true);
    await expect(store.readObject(key)).rejects.toThrow('No configured media key');
  });
}
