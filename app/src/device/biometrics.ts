export interface BiometricPrompt {
  title: string;
  cancel: string;
}

/** `invalidated` means that the enrolled fingerprints or faces have changed since `createKey`. */
export type BiometricResult = 'verified' | 'refused' | 'invalidated';

/** The key only proves presence. It encrypts nothing, so its invalidation loses no work. */
export interface Biometrics {
  isAvailable(): Promise<boolean>;
  /** Resolves to false when the user cancels or the device cannot protect the key. */
  createKey(userId: string, prompt: BiometricPrompt): Promise<boolean>;
  verifyKey(userId: string, prompt: BiometricPrompt): Promise<BiometricResult>;
}
