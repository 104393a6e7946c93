import type { Biometrics } from '../biometrics';

export function createBrowserBiometrics(): Biometrics {
  return {};
}
