import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Lasts until the app quits. On Android it also blocks screenshots and screen recording. */
  hideContentInAppSwitcher(): void;
  excludeDataFromBackups(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ScreenPrivacy');
