import {
  deleteItem,
  getItem,
  getSupportedSecurityLevels,
  setItem,
} from 'react-native-sensitive-info';
import type { BiometricPrompt, BiometricResult, Biometrics } from '../biometrics';

const ITEM_KEY = 'unlock';
/** Unlike `biometryAny`, it refuses a fingerprint that is enrolled later. */
const ACCESS_CONTROL = 'biometryCurrentSet';

export function createPhoneBiometrics(): Biometrics {
  return {
    isAvailable: async () => (await getSupportedSecurityLevels()).biometry,
    createKey,
    verifyKey,
  };
}

async function createKey(userId: string, authenticationPrompt: BiometricPrompt): Promise<boolean> {
  const service = buildServiceName(userId);
  try {
    await deleteItem(ITEM_KEY, { service });
    const options = { service, accessControl: ACCESS_CONTROL, authenticationPrompt } as const;
    const { metadata } = await setItem(ITEM_KEY, userId, options);
    // The library silently falls back to a weaker access control, down to none.
    return metadata.accessControl === ACCESS_CONTROL;
  } catch {
    return false;
  }
}

async function verifyKey(
  userId: string,
  authenticationPrompt: BiometricPrompt,
): Promise<BiometricResult> {
  try {
    const item = await getItem(ITEM_KEY, {
      service: buildServiceName(userId),
      authenticationPrompt,
    });
    return item?.value === userId ? 'verified' : 'invalidated';
  } catch (error) {
    // On Android this error has no code, so `isKeyInvalidatedError` does not recognise it.
    return /key.invalidated/i.test(String(error)) ? 'invalidated' : 'refused';
  }
}

function buildServiceName(userId: string): string {
  return `org.teleexpertise.app.unlock.${userId}`;
}
