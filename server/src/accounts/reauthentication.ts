import { ApiError } from '@tele/contract/api';
import { verifyWithLockout } from '../auth/lockout';
import { consumeTotpCode, createInvalidCodeError } from '../auth/one-time-codes';
import { verifyPassword } from '../auth/passwords';
import type { ServerContext } from '../platform/context';
import { loadAccount } from './account-rows';

export async function verifyCurrentPassword(
  context: ServerContext,
  user: { id: string },
  password: string,
): Promise<void> {
  const { passwordHash } = await loadAccount(context.db, user.id);
  await verifyWithLockout(context, {
    identifier: buildLockoutKey(user.id),
    user,
    verifyFactor: () => verifyPassword(passwordHash, password),
    failureError: new ApiError(401, 'wrongPassword', 'password is not the current password'),
  });
}

export function verifyAuthenticatorCode(
  context: ServerContext,
  user: { id: string; encryptedTotpSecret: string },
  code: string,
): Promise<void> {
  return verifyWithLockout(context, {
    identifier: buildLockoutKey(user.id),
    user,
    verifyFactor: () => consumeTotpCode(context, user, code),
    failureError: createInvalidCodeError(),
  });
}

/** Identifiers are lower-cased, so guesses at sign-in cannot lock this key. */
function buildLockoutKey(userId: string): string {
  return `REAUTHENTICATION/${userId}`;
}
