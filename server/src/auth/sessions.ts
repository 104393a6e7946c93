import type { DeviceDescription, SessionGrant, TokenPair } from '@tele/contract/auth';
import { recordAuditEvent } from '../platform/audit';
import type { ServerContext, UnitOfWork } from '../platform/context';
import { computeHmac, computeSha256, deriveKey, generateToken } from '../platform/crypto';
import { createUnauthenticatedError } from '../platform/errors';
import { revokeSessions, selectActiveSessions } from '../platform/sessions/active-sessions';
import { runTransaction } from '../platform/transaction';
import { loadProfile } from '../profile/queries';

// A refresh token is "<family>.<secret>". The family is constant for the session, so a superseded
// token is recognised as reuse without storing every token that was issued. The family alone is the
// revocation token.

export type SessionLifetimes = Record<DeviceDescription['kind'], number>;

/** Counted for each kind, so that a day on ward computers never signs out the phone that rings. */
const MAX_SESSIONS_PER_DEVICE_KIND = 20;

export async function createSession(
  work: UnitOfWork,
  userId: string,
  device: DeviceDescription,
  lifetimeMs: number,
): Promise<SessionGrant> {
  await revokeSessions(work, { userId, deviceId: device.id });
  await evictSessions(work, userId, device.kind);
  const tokenFamily = generateToken();
  const refreshToken = `${tokenFamily}.${generateToken()}`;
  const expiresAt = new Date(work.now.getTime() + lifetimeMs);
  const { id: sessionId } = await work.db
    .insertInto('sessions')
    .values({
      userId,
      deviceId: device.id,
      deviceKind: device.kind,
      deviceName: device.name,
      tokenFamilyHash: computeSha256(tokenFamily),
      refreshTokenHash: computeSha256(refreshToken),
      createdAt: work.now,
      refreshedAt: work.now,
      expiresAt,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await recordAuditEvent(
    { ...work, user: { id: userId } },
    { action: 'session.created', details: { deviceName: device.name } },
  );

  const profile = await loadProfile(work.db, userId);
  const { groupIds } = profile;
  return {
    accessToken: await work.context.accessTokens.signToken({ userId, sessionId, groupIds }),
    refreshToken,
    expiresAt: expiresAt.toISOString(),
    storageKey: await deriveStorageKey(work, userId, device.id),
    revocationToken: tokenFamily,
    profile,
  };
}

/** Revokes the least recently refreshed sessions, until one more is within the limit. */
async function evictSessions(
  work: UnitOfWork,
  userId: string,
  deviceKind: DeviceDescription['kind'],
): Promise<void> {
  const sessions = await selectActiveSessions(work.db, work.now)
    .select(['sessions.id', 'deviceName'])
    .where('userId', '=', userId)
    .where('deviceKind', '=', deviceKind)
    .orderBy('refreshedAt', 'desc')
    .offset(MAX_SESSIONS_PER_DEVICE_KIND - 1)
    .execute();
  for (const { id, deviceName } of sessions) {
    await revokeSessions(work, { userId, id });
    await recordAuditEvent(
      { ...work, user: { id: userId } },
      { action: 'session.revoked', details: { deviceName } },
    );
  }
}

/**
 * The next token is a function of the current one and `rotationId`, so the retry of a lost response
 * returns the same token. Any other use of a superseded token revokes the session.
 */
export async function refreshTokens(
  context: ServerContext,
  { refreshToken, rotationId }: { refreshToken: string; rotationId: string },
): Promise<TokenPair> {
  const [tokenFamily = ''] = refreshToken.split('.');
  const rotationKey = deriveKey(context.serverSecret, 'refresh-token');
  const nextToken = `${tokenFamily}.${computeHmac(rotationKey, `${refreshToken}:${rotationId}`)}`;
  const acceptedHashes = [computeSha256(refreshToken), computeSha256(nextToken)];

  const accessToken = await runTransaction(context, async (work) => {
    const { sessionId, userId, refreshTokenHash } = await selectActiveSessions(work.db, work.now)
      .select(['sessions.id as sessionId', 'userId', 'refreshTokenHash'])
      .where('tokenFamilyHash', '=', computeSha256(tokenFamily))
      .forUpdate('sessions')
      .executeTakeFirstOrThrow(createUnauthenticatedError);
    if (!acceptedHashes.includes(refreshTokenHash)) {
      await revokeSessions(work, { userId, id: sessionId });
      await recordAuditEvent({ ...work, user: { id: userId } }, { action: 'refreshToken.reused' });
      return undefined;
    }
    await work.db
      .updateTable('sessions')
      .set({ refreshTokenHash: computeSha256(nextToken), refreshedAt: work.now })
      .where('id', '=', sessionId)
      .execute();
    const { groupIds } = await loadProfile(work.db, userId);
    return context.accessTokens.signToken({ userId, sessionId, groupIds });
  });
  // Thrown outside the transaction, so that the revocation commits.
  if (!accessToken) throw createUnauthenticatedError();
  return { accessToken, refreshToken: nextToken };
}

/** Resolves to undefined when the session has ended. */
export async function findSessionUserId(
  { db, clock }: ServerContext,
  revocationToken: string,
): Promise<string | undefined> {
  const session = await selectActiveSessions(db, clock.now())
    .select('userId')
    .where('tokenFamilyHash', '=', computeSha256(revocationToken))
    .executeTakeFirst();
  return session?.userId;
}

export function signOut(context: ServerContext, revocationToken: string): Promise<void> {
  return runTransaction(context, async (work) => {
    const session = await selectActiveSessions(work.db, work.now)
      .select(['sessions.id', 'userId'])
      .where('tokenFamilyHash', '=', computeSha256(revocationToken))
      .forUpdate('sessions')
      .executeTakeFirst();
    if (!session) return;
    await revokeSessions(work, session);
    await recordAuditEvent({ ...work, user: { id: session.userId } }, { action: 'session.ended' });
  });
}

/** A device can erase this key at sign-out: the same user's next sign-in returns it again. */
async function deriveStorageKey(
  work: UnitOfWork,
  userId: string,
  deviceId: string,
): Promise<string> {
  const { storageSecret } = await work.db
    .selectFrom('users')
    .select('storageSecret')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return computeHmac(storageSecret, deviceId);
}
