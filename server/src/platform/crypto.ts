import { createHash, createHmac, hkdfSync, randomBytes } from 'node:crypto';
import { CompactEncrypt, compactDecrypt } from 'jose';

/** Derives an independent 256-bit key from `secret` for each `purpose`. */
export function deriveKey(secret: string, purpose: string): Uint8Array<ArrayBuffer> {
  return new Uint8Array(hkdfSync('sha256', secret, '', purpose, 32));
}

export function computeSha256(data: string | Uint8Array): string {
  return createHash('sha256').update(data).digest('hex');
}

export function computeHmac(key: string | Uint8Array, data: string): string {
  return createHmac('sha256', key).update(data).digest('hex');
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Encrypts a credential that the database must hold in recoverable form. */
export function encryptCredential(serverSecret: string, plaintext: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(plaintext))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(serverSecret, 'credentials'));
}

export async function decryptCredential(serverSecret: string, encrypted: string): Promise<string> {
  const { plaintext } = await compactDecrypt(encrypted, deriveKey(serverSecret, 'credentials'));
  return Buffer.from(plaintext).toString();
}
