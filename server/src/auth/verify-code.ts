import { ApiError, type ParsedRouteInput } from '@tele/contract/api';
import type { authRoutes, SessionGrant } from '@tele/contract/auth';
import type { ServerContext } from '../platform/context';
import { runTransaction } from '../platform/transaction';
import { clearSignInFailures, verifyWithLockout } from './lockout';
import { consumeTotpCode, createInvalidCodeError, hashCode } from './one-time-codes';
import { createSession, type SessionLifetimes } from './sessions';

export async function verifyCode(
  context: ServerContext,
  { challengeId, code, device }: ParsedRouteInput<typeof authRoutes.verifyCode>,
  lifetimesMs: SessionLifetimes,
): Promise<SessionGrant> {
  const { userId, identifier, codeHash, encryptedTotpSecret, language } = await context.db
    .selectFrom('signInChallenges')
    .innerJoin('users', 'users.id', 'signInChallenges.userId')
    .select([
      'userId',
      'identifier',
      'codeHash',
      'encryptedTotpSecret',
      'signInChallenges.language',
    ])
    .where('signInChallenges.id', '=', challengeId)
    .where('expiresAt', '>', context.clock.now())
    .where('disabledAt', 'is', null)
    .executeTakeFirstOrThrow(createExpiredError);

  await verifyWithLockout(context, {
    identifier,
    user: { id: userId },
    verifyFactor: async () =>
      encryptedTotpSecret
        ? consumeTotpCode(context, { id: userId, encryptedTotpSecret }, code)
        : codeHash === hashCode(context.serverSecret, challengeId, code),
    failureError: createInvalidCodeError(),
  });

  return runTransaction(context, async (work) => {
    // The row lock orders this sign-in with a concurrent disabling or change of password.
    await work.db
      .updateTable('users')
      .set({ language, codeChannel: 'mail' })
      .where('id', '=', userId)
      .where('disabledAt', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(createExpiredError);
    // Of two concurrent calls with the right code, only one deletes the row.
    await work.db
      .deleteFrom('signInChallenges')
      .where('id', '=', challengeId)
      .returning('id')
      .executeTakeFirstOrThrow(createExpiredError);
    await clearSignInFailures(work.db, identifier);
    return createSession(work, userId, device, lifetimesMs[device.kind]);
  });
}

function createExpiredError(): ApiError {
  return new ApiError(401, 'challengeExpired', 'challengeId is unknown, used or expired');
}
