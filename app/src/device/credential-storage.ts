export type StoredCredentials =
  { status: 'empty' } | { status: 'locked' } | { status: 'available'; value: string };

/** Secure storage for the session's tokens and the key of the local database. */
export interface CredentialStorage {
  readCredentials(): Promise<StoredCredentials>;
  /** Called at sign-in. Only a storage with a `passwordLock` uses `password`. */
  createCredentials(value: string, password: string): Promise<void>;
  updateCredentials(value: string): Promise<void>;
  deleteCredentials(): Promise<void>;
  /** Present where there is no hardware keystore and the user's password protects the value. */
  passwordLock?: {
    lock(): void;
    /** Resolves to false for a wrong password. */
    unlock(password: string): Promise<boolean>;
    changePassword(newPassword: string): Promise<void>;
  };
}
