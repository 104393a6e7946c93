import { subtle } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@tele/contract/common';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Clock } from '../clock';
import { deriveKey } from '../crypto';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const MAX_VERIFIED_TOKENS = 20_000;

interface SessionClaims {
  sid: string;
  exp: number;
}

export interface AccessTokens {
  signToken(claims: { userId: string; sessionId: string; groupIds: string[] }): Promise<string>;
  /** Returns undefined for an invalid or expired `token`. */
  readSessionId(token: string): Promise<string | undefined>;
}

export async function createAccessTokens(
  serverSecret: string,
  clock: Clock,
): Promise<AccessTokens> {
  const key = await subtle.importKey(
    'raw',
    deriveKey(serverSecret, 'access-token'),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  // A device repeats its token on every call, and each verification waits for the thread pool,
  // where password hashing and image decoding also queue.
  const verifiedClaims = new Map<string, SessionClaims>();

  async function verifyToken(token: string, currentDate: Date): Promise<SessionClaims | undefined> {
    try {
      const { payload } = await jwtVerify<SessionClaims>(token, key, {
        algorithms: ['HS256'],
        currentDate,
      });
      if (verifiedClaims.size >= MAX_VERIFIED_TOKENS) verifiedClaims.clear();
      verifiedClaims.set(token, payload);
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return undefined;
      throw error;
    }
  }

  return {
    signToken({ userId, sessionId, groupIds }) {
      const now = clock.now();
      return new SignJWT({ sid: sessionId, groups: groupIds })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(userId)
        .setIssuedAt(now)
        .setExpirationTime(new Date(now.getTime() + ACCESS_TOKEN_LIFETIME_MS))
        .sign(key);
    },
    async readSessionId(token) {
      const now = clock.now();
      const claims = verifiedClaims.get(token) ?? (await verifyToken(token, now));
      return claims && claims.exp * SECOND_MS > now.getTime() ? claims.sid : undefined;
    },
  };
}
