import { createPrivateKey } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@tele/contract/common';
import { SignJWT } from 'jose';
import * as z from 'zod';
import type { Clock } from '../../clock';
import { PUSH_TIMEOUT_MS } from './backoff';

/** The fields that are used from the JSON key of a Google service account. */
export const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});
export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

interface AccessTokenSource {
  /** Concurrent calls share one request. */
  getToken(): Promise<string>;
  discardToken(): void;
}

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const RENEWAL_MARGIN_MS = 5 * MINUTE_MS;
const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** Implements OAuth 2.0's JWT bearer grant (RFC 7523). */
export function createAccessTokenSource(account: ServiceAccount, clock: Clock): AccessTokenSource {
  const privateKey = createPrivateKey(account.private_key);
  let cached: { token: string; renewAtMs: number } | undefined;
  let pendingRequest: Promise<string> | undefined;

  async function requestToken(): Promise<string> {
    const now = clock.now();
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(account.client_email)
      .setAudience(account.token_uri)
      .setIssuedAt(now)
      .setExpirationTime(new Date(now.getTime() + HOUR_MS))
      .sign(privateKey);
    const response = await fetch(account.token_uri, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
      signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
    });
    const grant = grantSchema.parse(await response.json());
    const renewAtMs = now.getTime() + grant.expires_in * SECOND_MS - RENEWAL_MARGIN_MS;
    cached = { token: grant.access_token, renewAtMs };
    return grant.access_token;
  }

  return {
    getToken() {
      if (cached && clock.now().getTime() < cached.renewAtMs) return Promise.resolve(cached.token);
      pendingRequest ??= requestToken().finally(() => {
        pendingRequest = undefined;
      });
      return pendingRequest;
    },
    discardToken() {
      cached = undefined;
    },
  };
}
