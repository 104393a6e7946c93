import type { Biometrics } from '../biometrics';

export function createPhoneBiometrics(): Biometrics {
  return {};
}
