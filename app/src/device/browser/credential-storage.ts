import { base64 } from '@scure/base';
import { openDB, type DBSchema } from 'idb';
import pLimit from 'p-limit';
import type { CredentialStorage } from '../credential-storage';
import { decryptText, encryptText, importAesKey, type EncryptedValue } from './aes-gcm';

interface WrappedCredentials {
  salt: Uint8Array<ArrayBuffer>;
  encrypted: EncryptedValue;
}

interface CredentialSchema extends DBSchema {
  credentials: { key: string; value: WrappedCredentials };
}

const RECORD_KEY = 'session';
const PBKDF2_ITERATIONS = 600_000;

/**
 * Credentials in IndexedDB, encrypted under a key derived from the password. While unlocked, that
 * key is in sessionStorage: a reload stays signed in, and a new tab asks for the password.
 */
export function createBrowserCredentialStorage(namespace: string): CredentialStorage {
  const unlockKeyName = `${namespace}.unlockKey`;
  const database = openDB<CredentialSchema>(`${namespace}.credentials`, 1, {
    upgrade: (db) => void db.createObjectStore('credentials'),
  });
  /** Outlives `lock`, so that tokens still rotate and alerts still arrive behind the lock screen. */
  let encryption: { key: CryptoKey; salt: Uint8Array<ArrayBuffer> } | undefined;
  /** A token rotation must not interleave with a sign-out or a change of password. */
  const runExclusively = pLimit(1);

  async function readWrappedCredentials(): Promise<WrappedCredentials | undefined> {
    return (await database).get('credentials', RECORD_KEY);
  }

  /** Resolves to undefined when `keyBytes` is not the key of `wrapped`. */
  async function unwrapCredentials(
    wrapped: WrappedCredentials,
    keyBytes: Uint8Array,
  ): Promise<string | undefined> {
    const key = await importAesKey(keyBytes);
    const value = await decryptText(key, RECORD_KEY, wrapped.encrypted).catch(() => undefined);
    if (value !== undefined) encryption = { key, salt: wrapped.salt };
    return value;
  }

  async function updateCredentials(value: string): Promise<void> {
    if (!encryption) throw new Error('Cannot update credentials before they are unlocked');
    const { key, salt } = encryption;
    const encrypted = await encryptText(key, RECORD_KEY, value);
    await (await database).put('credentials', { salt, encrypted }, RECORD_KEY);
  }

  async function createCredentials(value: string, password: string): Promise<void> {
    const salt = crypto.getRandomValues(new Uint8Array(16));
    const keyBytes = await derivePasswordKey(password, salt);
    encryption = { key: await importAesKey(keyBytes), salt };
    await updateCredentials(value);
    sessionStorage.setItem(unlockKeyName, base64.encode(keyBytes));
  }

  async function changePassword(newPassword: string): Promise<void> {
    const wrapped = await readWrappedCredentials();
    if (!wrapped || !encryption) throw new Error('Cannot re-encrypt locked credentials');
    const value = await decryptText(encryption.key, RECORD_KEY, wrapped.encrypted);
    await createCredentials(value, newPassword);
  }

  return {
    createCredentials: (value, password) => runExclusively(createCredentials, value, password),
    updateCredentials: (value) => runExclusively(updateCredentials, value),
    async readCredentials() {
      const wrapped = await readWrappedCredentials();
      if (!wrapped) return { status: 'empty' };
      const unlockKey = sessionStorage.getItem(unlockKeyName);
      const value = unlockKey && (await unwrapCredentials(wrapped, base64.decode(unlockKey)));
      return value ? { status: 'available', value } : { status: 'locked' };
    },
    deleteCredentials: () =>
      runExclusively(async () => {
        encryption = undefined;
        sessionStorage.removeItem(unlockKeyName);
        await (await database).delete('credentials', RECORD_KEY);
      }),
    passwordLock: {
      changePassword: (newPassword) => runExclusively(changePassword, newPassword),
      lock: () => sessionStorage.removeItem(unlockKeyName),
      async unlock(password) {
        const wrapped = await readWrappedCredentials();
        if (!wrapped) return false;
        const keyBytes = await derivePasswordKey(password, wrapped.salt);
        if ((await unwrapCredentials(wrapped, keyBytes)) === undefined) return false;
        sessionStorage.setItem(unlockKeyName, base64.encode(keyBytes));
        return true;
      },
    },
  };
}

export async function derivePasswordKey(password: string, salt: BufferSource): Promise<Uint8Array> {
  const passwordBytes = new TextEncoder().encode(password.normalize('NFKC'));
  const baseKey = await crypto.subtle.importKey('raw', passwordBytes, 'PBKDF2', false, [
    'deriveBits',
  ]);
  const parameters = { name: 'PBKDF2', hash: 'SHA-256', salt, iterations: PBKDF2_ITERATIONS };
  return new Uint8Array(await crypto.subtle.deriveBits(parameters, baseKey, 256));
}
