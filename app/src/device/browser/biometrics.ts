import type { Biometrics } from '../biometrics';

/** A browser unlocks only with the password, from which the key of its credentials is derived. */
export function createBrowserBiometrics(): Biometrics {
  return {
    isAvailable: () => Promise.resolve(false),
    createKey: () => Promise.resolve(false),
    verifyKey: () => Promise.resolve('refused'),
  };
}
