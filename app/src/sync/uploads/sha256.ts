import { sha256 } from '@noble/hashes/sha2.js';
import { hex } from '@scure/base';
import { delay } from 'es-toolkit/promise';

const SLICE_BYTES = 16 * 1024;
const MAX_BLOCKING_MS = 40;

/** Hermes takes seconds to hash a photo, so this yields to the interface as it goes. */
export async function computeSha256(bytes: Uint8Array): Promise<string> {
  const hash = sha256.create();
  let resumedAtMs = Date.now();
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
    hash.update(bytes.subarray(offset, offset + SLICE_BYTES));
    if (Date.now() - resumedAtMs > MAX_BLOCKING_MS) {
      await delay(0);
      resumedAtMs = Date.now();
    }
  }
  return hex.encode(hash.digest());
}
