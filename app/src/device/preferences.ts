/** Unencrypted settings of the device. Never put patient data or a credential here. */
export interface Preferences {
  getValue(key: string): string | undefined;
  setValue(key: string, value: string): void;
}
