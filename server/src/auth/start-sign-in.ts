import { ApiError, type ParsedRouteInput } from '@tele/contract/api';
import type { authRoutes, Challenge } from '@tele/contract/auth';
import type { ServerContext } from '../platform/context';
import { createChallenge } from './challenges';
import { verifyWithLockout } from './lockout';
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
  return createChallenge(context, user, language);
}
