import type { DeviceDescription } from '@tele/contract/auth';
import type { Alarm } from './alarm';
import type { Audio } from './audio';
import type { Biometrics } from './biometrics';
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { CrashReporter } from './crash-reporter';
import type { CredentialStorage } from './credential-storage';
import type { Dictation } from './dictation';
import type { EmbeddedPages } from './embedded-pages';
import type { FilePicker } from './file-picker';
import type { FileSharing } from './file-sharing';
import type { LocalDatabaseFactory } from './local-database';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Preferences } from './preferences';
import type { ScreenPrivacy } from './screen-privacy';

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
  /** Opens the app's page in the system settings. A browser has none. */
  openSettings?: () => Promise<void>;
  /**
   * A browser asks before it closes the page if `listener` returns true. Returns a function that
   * unsubscribes.
   */
  subscribeToUnload?: (listener: () => boolean) => () => void;
  crashReporter: CrashReporter;
  camera: Camera;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  biometrics: Biometrics;
  screenPrivacy: ScreenPrivacy;
  notifications: Notifications;
  alarm: Alarm;
  audio: Audio;
  dictation: Dictation;
  embeddedPages: EmbeddedPages;
}
