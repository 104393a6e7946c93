import { randomUUID } from 'node:crypto';
import { ApiError, type ParsedRouteInput } from '@tele/contract/api';
import { SIGN_IN_CODE_LIFETIME_MS, type authRoutes, type Challenge } from '@tele/contract/auth';
import type { ServerContext } from '../platform/context';
import { deliverCode } from './code-delivery';
import { verifyWithLockout } from './lockout';
import { generateCode, hashCode } from './one-time-codes';
import { verifyPassword } from './passwords';

export async function startSignIn(
  context: ServerContext,
  { identifier, password, language }: ParsedRouteInput<typeof authRoutes.startSignIn>,
): Promise<Challenge> {
  const user = await context.db
    .selectFrom('users')
    .select(['id', 'passwordHash', 'email', 'phone', 'codeChannel', 'encryptedTotpSecret'])
    .where('identifier', '=', identifier)
    .where('disabledAt', 'is', null)
    .executeTakeFirst();
  const failureError = new ApiError(401, 'invalidCredentials', 'Wrong identifier or password');
  await verifyWithLockout(context, {
    identifier,
    user,
    verifyFactor: () => verifyPassword(user?.passwordHash, password),
    failureError,
  });
  if (!user) throw failureError;

  const challengeId = randomUUID();
  const code = user.encryptedTotpSecret ? null : generateCode();
  await context.db
    .insertInto('signInChallenges')
    .values({
      id: challengeId,
      userId: user.id,
      codeHash: code && hashCode(context.serverSecret, challengeId, code),
      language,
      expiresAt: new Date(context.clock.now().getTime() + SIGN_IN_CODE_LIFETIME_MS),
    })
    .execute();
  return { challengeId, method: code ? await deliverCode(context, user, code, language) : 'totp' };
}
