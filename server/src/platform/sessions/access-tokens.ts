import { subtle } from 'node:crypto';
import { MINUTE_MS } from '@tele/contract/common';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Clock } from '../clock';
import { deriveKey } from '../crypto';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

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
      try {
        const options = { algorithms: ['HS256'], currentDate: clock.now() };
        const { payload } = await jwtVerify<{ sid: string }>(token, key, options);
        return payload.sid;
      } catch (error) {
        if (error instanceof errors.JOSEError) return undefined;
        throw error;
      }
    },
  };
}
