import { hash, verify } from '@node-rs/argon2';
import { createWorkQueue } from '../platform/work-queue';

/** Hashing uses libuv's four threads, for which token checks, compression and DNS also wait. */
const queueHashing = createWorkQueue('password', { concurrency: 2, maxPendingCount: 1000 });

/** Argon2id with the library's defaults. NFKC makes accents from any keyboard equal. */
export function hashPassword(password: string): Promise<string> {
  return queueHashing(() => hash(password.normalize('NFKC')));
}

/** Takes as long without a `passwordHash`, so that timing does not reveal unknown accounts. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return queueHashing(() => verify(passwordHash, password.normalize('NFKC')));
  await hashPassword(password);
  return false;
}
