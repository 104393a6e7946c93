import { ApiError } from '@tele/contract/api';
import { MAX_SIGN_IN_FAILURES, SIGN_IN_LOCK_MS } from '@tele/contract/auth';
import { sql } from 'kysely';
import { recordAuditEvent } from '../platform/audit';
import type { ServerContext } from '../platform/context';
import { computeSha256 } from '../platform/crypto';
import type { Database } from '../platform/database/connection';

interface SignInAttempt {
  identifier: string;
  /** Undefined when no account has `identifier`. */
  user: { id: string } | undefined;
  verifyFactor: () => Promise<boolean>;
  failureError: ApiError;
}

/**
 * Verifies one factor, and throws when it is wrong or the identifier is locked. The attempt is
 * counted first and uncounted on success, so parallel guesses cannot exceed the limit.
 */
export async function verifyWithLockout(
  { db, clock }: ServerContext,
  { identifier, user, verifyFactor, failureError }: SignInAttempt,
): Promise<void> {
  const now = clock.now();
  const failureCount = await incrementFailureCount(db, identifier, now);
  if (failureCount === undefined) throw createLockedError();
  const isValid = await verifyFactor().catch(async (error: unknown) => {
    // A server that is too busy to check a password must not lock its owner out.
    await decrementFailureCount(db, identifier);
    throw error;
  });
  if (isValid) return decrementFailureCount(db, identifier);

  const error = failureCount >= MAX_SIGN_IN_FAILURES ? createLockedError() : failureError;
  const details = { cause: error.code };
  await recordAuditEvent({ db, now, user }, { action: 'signIn.refused', details });
  throw error;
}

export async function clearSignInFailures(db: Database, identifier: string): Promise<void> {
  await db
    .deleteFrom('signInAttempts')
    .where('identifierHash', '=', computeSha256(identifier))
    .execute();
}

/** Returns the new count, or undefined while the identifier is locked. */
async function incrementFailureCount(
  db: Database,
  identifier: string,
  now: Date,
): Promise<number | undefined> {
  const windowStart = new Date(now.getTime() - SIGN_IN_LOCK_MS);
  const recentFailureCount = sql<number>`
    case when sign_in_attempts.last_attempt_at > ${windowStart}
      then sign_in_attempts.failure_count else 0 end`;
  const row = await db
    .insertInto('signInAttempts')
    .values({ identifierHash: computeSha256(identifier), failureCount: 1, lastAttemptAt: now })
    .onConflict((conflict) =>
      conflict
        .column('identifierHash')
        .doUpdateSet({ failureCount: sql`${recentFailureCount} + 1`, lastAttemptAt: now })
        .where(recentFailureCount, '<', MAX_SIGN_IN_FAILURES),
    )
    .returning('failureCount')
    .executeTakeFirst();
  return row?.failureCount;
}

async function decrementFailureCount(db: Database, identifier: string): Promise<void> {
  await db
    .updateTable('signInAttempts')
    .set({ failureCount: sql`greatest(failure_count - 1, 0)` })
    .where('identifierHash', '=', computeSha256(identifier))
    .execute();
}

function createLockedError(): ApiError {
  const message = `Sign-in is locked after ${MAX_SIGN_IN_FAILURES} failed attempts`;
  return new ApiError(429, 'signInLocked', message);
}

/** Returns those of `identifiers` whose sign-in is locked. */
export async function filterLockedIdentifiers(
  db: Database,
  identifiers: string[],
  now: Date,
): Promise<string[]> {
  if (identifiers.length === 0) return [];
  const rows = await db
    .selectFrom('signInAttempts')
    .select('identifierHash')
    .where('identifierHash', 'in', identifiers.map(computeSha256))
    .where('failureCount', '>=', MAX_SIGN_IN_FAILURES)
    .where('lastAttemptAt', '>', new Date(now.getTime() - SIGN_IN_LOCK_MS))
    .execute();
  const lockedHashes = new Set(rows.map((row) => row.identifierHash));
  return identifiers.filter((identifier) => lockedHashes.has(computeSha256(identifier)));
}
