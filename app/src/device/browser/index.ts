import { systemClock } from '../clock';
import type { Device } from '../device';
import { createBrowserAlarm } from './alarm';
import { createBrowserAudio } from './audio';
import { createBrowserBiometrics } from './biometrics';
import { formatBrowserName } from './browser-name';
import { createBrowserCamera } from './camera';
import { createBrowserCrashReporter } from './crash-reporter';
import { createBrowserCredentialStorage } from './credential-storage';
import { createBrowserDictation } from './dictation';
import { createBrowserEmbeddedPages } from './embedded-pages';
import { createBrowserFilePicker } from './file-picker';
import { createBrowserFileSharing } from './file-sharing';
import { createBrowserDatabases } from './local-database';
import { createBrowserNetwork } from './network';
import { createBrowserNotifications } from './notifications';
import { createBrowserPreferences } from './preferences';
import { createBrowserScreenPrivacy } from './screen-privacy';
import { subscribeToUnload } from './unload';

/** `namespace` prefixes everything that the app stores in this origin. */
export function createBrowserDevice(namespace: string): Device {
  return {
    description: { kind: 'browser', name: formatBrowserName(navigator.userAgent) },
    languageTags: navigator.languages,
    hasAddressBar: true,
    clock: systemClock,
    network: createBrowserNetwork(),
    preferences: createBrowserPreferences(namespace),
    credentialStorage: createBrowserCredentialStorage(namespace),
    databases: createBrowserDatabases(namespace),
    subscribeToUnload,
    crashReporter: createBrowserCrashReporter(),
    camera: createBrowserCamera(),
    filePicker: createBrowserFilePicker(),
    fileSharing: createBrowserFileSharing(),
    biometrics: createBrowserBiometrics(),
    screenPrivacy: createBrowserScreenPrivacy(),
    notifications: createBrowserNotifications(),
    alarm: createBrowserAlarm(),
    audio: createBrowserAudio(),
    dictation: createBrowserDictation(),
    embeddedPages: createBrowserEmbeddedPages(),
  };
}
