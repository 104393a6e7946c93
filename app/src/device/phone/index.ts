import 'react-native-get-random-values';
import { Linking, Platform } from 'react-native';
import { getLocales } from 'react-native-localize';
import type { Device } from '../device';
import { createPhoneAlarm } from './alarm';
import { createPhoneAudio } from './audio';
import { createPhoneBiometrics } from './biometrics';
import { createPhoneCamera } from './camera';
import { createPhoneClock } from './clock';
import { createPhoneCrashReporter } from './crash-reporter';
import { createPhoneCredentialStorage } from './credential-storage';
import { createPhoneDictation } from './dictation';
import { createPhoneEmbeddedPages } from './embedded-pages';
import { createPhoneFilePicker } from './file-picker';
import { createPhoneFileSharing } from './file-sharing';
import { createPhoneDatabases } from './local-database';
import { createPhoneNetwork } from './network';
import { createPhoneNotifications } from './notifications';
import { createPhonePreferences } from './preferences';
import { createPhoneScreenPrivacy } from './screen-privacy';

export function createPhoneDevice(serverUrl: string): Device {
  const name = Platform.OS === 'android' ? Platform.constants.Model : `iOS ${Platform.Version}`;
  return {
    description: { kind: 'phone', name },
    languageTags: getLocales().map((locale) => locale.languageTag),
    hasAddressBar: false,
    clock: createPhoneClock(),
    network: createPhoneNetwork(serverUrl),
    preferences: createPhonePreferences(),
    credentialStorage: createPhoneCredentialStorage(),
    databases: createPhoneDatabases(),
    openSettings: () => Linking.openSettings(),
    crashReporter: createPhoneCrashReporter(),
    camera: createPhoneCamera(),
    filePicker: createPhoneFilePicker(),
    fileSharing: createPhoneFileSharing(),
    biometrics: createPhoneBiometrics(),
    screenPrivacy: createPhoneScreenPrivacy(),
    notifications: createPhoneNotifications(),
    alarm: createPhoneAlarm(),
    audio: createPhoneAudio(),
    dictation: createPhoneDictation(),
    embeddedPages: createPhoneEmbeddedPages(),
  };
}
