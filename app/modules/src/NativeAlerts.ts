import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Loops the bundled file `<soundName>.wav`. `urgent` is heard even when the phone is muted. */
  startSound(soundName: string): void;
  stopSound(): void;
  isSoundPlaying(): boolean;
  /** Whether pushes are displayed. The choice outlives the process, and needs no network. */
  setPushEnabled(isEnabled: boolean): void;
  /** False when the user has removed the sound of urgent pushes in the system's settings. */
  areUrgentPushesAudible(): Promise<boolean>;
  scheduleReminder(reminderId: string, title: string, body: string, delayMs: number): void;
  cancelReminder(reminderId: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Alerts');
