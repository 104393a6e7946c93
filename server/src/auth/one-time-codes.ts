import { randomInt } from 'node:crypto';
import { ApiError } from '@tele/contract/api';
import { TOTP } from 'otpauth';
import type { ServerContext } from '../platform/context';
import { computeHmac, decryptCredential, deriveKey } from '../platform/crypto';

export function generateCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

/** Keyed, because an unkeyed hash of six digits is reversed by enumeration. */
export function hashCode(serverSecret: string, challengeId: string, code: string): string {
  return computeHmac(deriveKey(serverSecret, 'sign-in-code'), `${challengeId}:${code}`);
}

/** Accepts each time step once. otpauth alone accepts a code repeatedly within its window. */
export async function consumeTotpCode(
  { db, clock, serverSecret }: ServerContext,
  user: { id: string; encryptedTotpSecret: string },
  code: string,
): Promise<boolean> {
  const totp = new TOTP({
    secret: await decryptCredential(serverSecret, user.encryptedTotpSecret),
  });
  const timestamp = clock.now().getTime();
  const stepOffset = totp.validate({ token: code, timestamp, window: 1 });
  if (stepOffset === null) return false;

  const step = totp.counter({ timestamp }) + stepOffset;
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set({ lastTotpStep: step })
    .where('id', '=', user.id)
    .where('lastTotpStep', '<', step)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

export function createInvalidCodeError(): ApiError {
  return new ApiError(401, 'invalidCode', 'Wrong one-time code');
}
