import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { BiometricPrompt, BiometricResult, Biometrics } from '../../device/biometrics';
import { defineLocalTable, putRow, SINGLE_ROW_ID } from '../../sync/tables';
import type { UserSession } from '../../sync/user-session';

export const PIN_LENGTH = 6;
export const MAX_PIN_FAILURES = 5;

export interface PinSettings {
  /** Identifies the session. Each sign-in sets a new PIN, which is how a forgotten one is reset. */
  sessionExpiresAt: string;
  pinHash: string;
  failureCount: number;
  hasBiometrics: boolean;
}

type PinSession = Pick<UserSession, 'userId' | 'expiresAt' | 'store'>;

export const pinSettingsTable = defineLocalTable<PinSettings>('pinSettings');

const DIGIT_SEQUENCES = ['01234567890', '09876543210'];
const REPEATED_DIGITS = /^(\d{1,3})\1+$/;

/** Returns a validation code, or undefined for an acceptable PIN. */
export function validateNewPin(pin: string): 'pinLength' | 'commonPin' | undefined {
  if (pin.length !== PIN_LENGTH || /\D/.test(pin)) return 'pinLength';
  const isCommon =
    REPEATED_DIGITS.test(pin) || DIGIT_SEQUENCES.some((sequence) => sequence.includes(pin));
  return isCommon ? 'commonPin' : undefined;
}

export function readPinSettings({ store, expiresAt }: PinSession): PinSettings | undefined {
  const settings = store.getRow(pinSettingsTable, SINGLE_ROW_ID);
  return settings?.sessionExpiresAt === expiresAt ? settings : undefined;
}

/** A full disk must not keep a user who has just signed in out of the app. */
export function createPin(session: PinSession, pin: string, hasBiometrics: boolean): Promise<void> {
  const settings = {
    sessionExpiresAt: session.expiresAt,
    pinHash: hashPin(session, pin),
    failureCount: 0,
    hasBiometrics,
  };
  return session.store.writeOrDefer([putRow(pinSettingsTable, SINGLE_ROW_ID, settings)]);
}

export function writePinSettings({ store }: PinSession, settings: PinSettings): Promise<void> {
  return store.write([putRow(pinSettingsTable, SINGLE_ROW_ID, settings)]);
}

/** After `exhausted`, the caller must end the session. */
export async function verifyPin(
  session: PinSession,
  pin: string,
): Promise<'verified' | 'refused' | 'exhausted'> {
  const settings = readPinSettings(session);
  if (!settings || settings.failureCount >= MAX_PIN_FAILURES) return 'exhausted';
  const isCorrect = hashPin(session, pin) === settings.pinHash;
  const failureCount = isCorrect ? 0 : settings.failureCount + 1;
  // On a full disk the right PIN still unlocks, but a failure that cannot be counted is the last.
  const isCountSaved = await tryWritePinSettings(session, { ...settings, failureCount });
  if (isCorrect) return 'verified';
  return isCountSaved && failureCount < MAX_PIN_FAILURES ? 'refused' : 'exhausted';
}

/** Turns biometric unlock off when its key has been invalidated. */
export async function verifyBiometrics(
  session: PinSession,
  biometrics: Biometrics,
  prompt: BiometricPrompt,
): Promise<BiometricResult> {
  const result = await biometrics.verifyKey(session.userId, prompt);
  const settings = readPinSettings(session);
  if (settings && result !== 'refused') {
    const changes = result === 'verified' ? { failureCount: 0 } : { hasBiometrics: false };
    await tryWritePinSettings(session, { ...settings, ...changes });
  }
  return result;
}

/** Resolves to false when the write fails. */
function tryWritePinSettings(session: PinSession, settings: PinSettings): Promise<boolean> {
  return writePinSettings(session, settings).then(
    () => true,
    () => false,
  );
}

/** No hash makes six digits costly to guess: the encrypted store and the attempt limit protect it. */
function hashPin({ userId, expiresAt }: PinSession, pin: string): string {
  return bytesToHex(sha256(utf8ToBytes(`${userId}/${expiresAt}/${pin}`)));
}
