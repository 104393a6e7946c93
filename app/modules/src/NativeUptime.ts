import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Includes deep sleep, during which `performance.now()` stops on Android. */
  getUptimeMs(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Uptime');
