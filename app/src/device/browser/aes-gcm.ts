export interface EncryptedValue {
  iv: Uint8Array<ArrayBuffer>;
  ciphertext: ArrayBuffer;
}

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

export function importAesKey(bytes: Uint8Array): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', new Uint8Array(bytes), 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);
}

/** `label` is authenticated, so a value cannot be moved to another row. */
export async function encryptBytes(
  key: CryptoKey,
  label: string,
  plaintext: BufferSource,
): Promise<EncryptedValue> {
  const iv = crypto.getRandomValues(new Uint8Array(12));
  return {
    iv,
    ciphertext: await crypto.subtle.encrypt(buildParameters(iv, label), key, plaintext),
  };
}

export function decryptBytes(
  key: CryptoKey,
  label: string,
  { iv, ciphertext }: EncryptedValue,
): Promise<ArrayBuffer> {
  return crypto.subtle.decrypt(buildParameters(iv, label), key, ciphertext);
}

export function encryptText(key: CryptoKey, label: string, text: string): Promise<EncryptedValue> {
  return encryptBytes(key, label, textEncoder.encode(text));
}

export async function decryptText(
  key: CryptoKey,
  label: string,
  value: EncryptedValue,
): Promise<string> {
  return textDecoder.decode(await decryptBytes(key, label, value));
}

function buildParameters(iv: BufferSource, label: string): AesGcmParams {
  return { name: 'AES-GCM', iv, additionalData: textEncoder.encode(label) };
}
