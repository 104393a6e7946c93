import { systemClock } from '../clock';
import type { Device } from '../device';
import { createBrowserCredentialStorage } from './credential-storage';
import { createBrowserDatabases } from './local-database';
import { createBrowserNetwork } from './network';
import { createBrowserPreferences } from './preferences';

/** `namespace` prefixes everything that the app stores in this origin. */
export function createBrowserDevice(namespace: string): Device {
  return {
    description: { kind: 'browser', name: navigator.platform || 'Browser' },
    languageTags: navigator.languages,
    hasAddressBar: true,
    clock: systemClock,
    network: createBrowserNetwork(),
    preferences: createBrowserPreferences(namespace),
    credentialStorage: createBrowserCredentialStorage(namespace),
    databases: createBrowserDatabases(namespace),
  };
}
