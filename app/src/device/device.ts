import type { DeviceDescription } from '@tele/contract/auth';
import type { Clock } from './clock';
import type { CredentialStorage } from './credential-storage';
import type { LocalDatabaseFactory } from './local-database';
import type { Network } from './network';
import type { Preferences } from './preferences';

/** What sign-in and synchronisation need. It has no UI, so it also runs headless. */
export interface CoreDevice {
  description: Omit<DeviceDescription, 'id'>;
  /** BCP 47 tags, most preferred first. */
  languageTags: readonly string[];
  clock: Clock;
  network: Network;
  preferences: Preferences;
  credentialStorage: CredentialStorage;
  databases: LocalDatabaseFactory;
}

/** Everything outside the app. An entry point passes the adapters of its platform. */
export interface Device extends CoreDevice {
  /** Mirror navigation in the address bar and the browser's history. */
  hasAddressBar: boolean;
}
