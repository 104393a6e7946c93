import 'react-native-get-random-values';
import { Platform } from 'react-native';
import { getLocales } from 'react-native-localize';
import { systemClock } from '../clock';
import type { Device } from '../device';
import { createPhoneCredentialStorage } from './credential-storage';
import { createPhoneDatabases } from './local-database';
import { createPhoneNetwork } from './network';
import { createPhonePreferences } from './preferences';

export function createPhoneDevice(serverUrl: string): Device {
  const name = Platform.OS === 'android' ? Platform.constants.Model : `iOS ${Platform.Version}`;
  return {
    description: { kind: 'phone', name },
    languageTags: getLocales().map((locale) => locale.languageTag),
    hasAddressBar: false,
    clock: systemClock,
    network: createPhoneNetwork(serverUrl),
    preferences: createPhonePreferences(),
    credentialStorage: createPhoneCredentialStorage(),
    databases: createPhoneDatabases(),
  };
}
