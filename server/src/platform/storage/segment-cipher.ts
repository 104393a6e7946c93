import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { deriveKey } from '../crypto';

// An object is a sequence of AES-256-GCM segments, each of which decrypts on its own:
//   key id (4) | plaintext size of the object (6) | nonce (12) | ciphertext | tag (16)
// The key is derived from the storage key, and the header and the segment's index are
// authenticated, so a segment cannot be moved and an object cannot be truncated.

const KEY_ID_BYTES = 4;
const SIZE_BYTES = 6;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const HEADER_BYTES = KEY_ID_BYTES + SIZE_BYTES + NONCE_BYTES;

export const KEY_ID_RANGE = { offset: 0, length: KEY_ID_BYTES };
export const PLAIN_SEGMENT_BYTES = 32 * 1024;
export const STORED_SEGMENT_BYTES = HEADER_BYTES + PLAIN_SEGMENT_BYTES + TAG_BYTES;

export interface MasterKey {
  id: Buffer;
  secret: string;
}

export function createMasterKey(secret: string): MasterKey {
  return { secret, id: Buffer.from(deriveKey(secret, 'media-key-id').subarray(0, KEY_ID_BYTES)) };
}

export function isEncryptedWith(masterKey: MasterKey, segments: Buffer): boolean {
  return masterKey.id.equals(segments.subarray(0, KEY_ID_BYTES));
}

export function encryptSegments(
  masterKey: MasterKey,
  storageKey: string,
  plaintext: Uint8Array,
): Buffer {
  const key = deriveObjectKey(masterKey, storageKey);
  const size = Buffer.alloc(SIZE_BYTES);
  size.writeUIntBE(plaintext.length, 0, SIZE_BYTES);

  const parts: Buffer[] = [];
  const segmentCount = Math.max(1, Math.ceil(plaintext.length / PLAIN_SEGMENT_BYTES));
  for (let index = 0; index < segmentCount; index++) {
    const nonce = randomBytes(NONCE_BYTES);
    const header = Buffer.concat([masterKey.id, size, nonce]);
    const cipher = createCipheriv('aes-256-gcm', key, nonce);
    cipher.setAAD(buildAssociatedData(header, index));
    const offset = index * PLAIN_SEGMENT_BYTES;
    const ciphertext = cipher.update(plaintext.subarray(offset, offset + PLAIN_SEGMENT_BYTES));
    parts.push(header, ciphertext, cipher.final(), cipher.getAuthTag());
  }
  return Buffer.concat(parts);
}

/** Decrypts consecutive `segments`, the first of which has `firstIndex` in its object. */
export function decryptSegments(
  masterKey: MasterKey,
  storageKey: string,
  segments: Buffer,
  firstIndex: number,
): { plaintext: Buffer; objectSizeBytes: number } {
  const key = deriveObjectKey(masterKey, storageKey);
  const parts: Buffer[] = [];
  for (let offset = 0; offset < segments.length; offset += STORED_SEGMENT_BYTES) {
    const segment = segments.subarray(offset, offset + STORED_SEGMENT_BYTES);
    const header = segment.subarray(0, HEADER_BYTES);
    const nonce = header.subarray(-NONCE_BYTES);
    const decipher = createDecipheriv('aes-256-gcm', key, nonce, { authTagLength: TAG_BYTES });
    decipher.setAAD(buildAssociatedData(header, firstIndex + offset / STORED_SEGMENT_BYTES));
    decipher.setAuthTag(segment.subarray(-TAG_BYTES));
    parts.push(decipher.update(segment.subarray(HEADER_BYTES, -TAG_BYTES)), decipher.final());
  }
  return {
    plaintext: Buffer.concat(parts),
    objectSizeBytes: segments.readUIntBE(KEY_ID_BYTES, SIZE_BYTES),
  };
}

function deriveObjectKey({ secret }: MasterKey, storageKey: string): Uint8Array {
  return deriveKey(secret, `media-object/${storageKey}`);
}

function buildAssociatedData(header: Buffer, segmentIndex: number): Buffer {
  return Buffer.concat([header, Buffer.from(String(segmentIndex))]);
}
