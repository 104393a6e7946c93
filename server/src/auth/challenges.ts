import { randomUUID } from 'node:crypto';
import { ApiError } from '@tele/contract/api';
import {
  MAX_UNUSED_SIGN_IN_CODES,
  SIGN_IN_CODE_LIFETIME_MS,
  type Challenge,
} from '@tele/contract/auth';
import type { Language } from '@tele/contract/common';
import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';
import { deliverCode, type CodeRecipient } from './code-delivery';
import { generateCode, hashCode } from './one-time-codes';

interface ChallengedUser extends CodeRecipient {
  id: string;
  encryptedTotpSecret: string | null;
}

/** Starts the second factor of a user whose password was accepted. */
export async function createChallenge(
  context: ServerContext,
  user: ChallengedUser,
  language: Language,
): Promise<Challenge> {
  const challengeId = randomUUID();
  const challenge = { id: challengeId, userId: user.id, language };
  if (user.encryptedTotpSecret) {
    await replaceChallenge(context, { ...challenge, codeHash: null });
    return { challengeId, method: 'totp' };
  }

  const code = generateCode();
  const codeHash = hashCode(context.serverSecret, challengeId, code);
  await replaceChallenge(context, { ...challenge, codeHash });
  try {
    return { challengeId, method: await deliverCode(context, user, code, language) };
  } catch (error) {
    // Retries during an outage of the mail server must not use up the limit.
    await decrementSentCodeCount(context, user.id);
    throw error;
  }
}

/** The count of sent codes carries over until a challenge is completed or expires. */
async function replaceChallenge(
  { db, clock }: ServerContext,
  challenge: { id: string; userId: string; language: Language; codeHash: string | null },
): Promise<void> {
  const now = clock.now();
  const row = { ...challenge, expiresAt: new Date(now.getTime() + SIGN_IN_CODE_LIFETIME_MS) };
  const sentCodeCount = sql<number>`excluded.sent_code_count +
    case when sign_in_challenges.expires_at > ${now}
      then sign_in_challenges.sent_code_count else 0 end`;
  await db
    .insertInto('signInChallenges')
    .values({ ...row, sentCodeCount: challenge.codeHash ? 1 : 0 })
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet({ ...row, sentCodeCount })
        .where(sentCodeCount, '<=', MAX_UNUSED_SIGN_IN_CODES),
    )
    .returning('id')
    .executeTakeFirstOrThrow(createTooManyCodesError);
}

async function decrementSentCodeCount({ db }: ServerContext, userId: string): Promise<void> {
  await db
    .updateTable('signInChallenges')
    .set((eb) => ({ sentCodeCount: eb('sentCodeCount', '-', 1) }))
    .where('userId', '=', userId)
    .execute();
}

function createTooManyCodesError(): ApiError {
  const message = `${MAX_UNUSED_SIGN_IN_CODES} sign-in codes were sent and none was used`;
  return new ApiError(429, 'tooManyCodes', message);
}
