import { MINUTE_MS, SECOND_MS } from '@tele/contract/common';
import * as z from 'zod';
import type { Clock } from '../../clock';
import type { PushMessage, PushResult, PushSender } from '../services';
import { computeBackoffMs, PUSH_TIMEOUT_MS } from './backoff';
import { createAccessTokenSource, type ServiceAccount } from './google-access-token';

const INITIAL_RETRY_DELAY_MS = 10 * SECOND_MS;
const INITIAL_QUOTA_DELAY_MS = MINUTE_MS;

const errorBodySchema = z.object({
  error: z.object({
    message: z.string(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

/** Sends through FCM's HTTP v1 API at `baseUrl`. */
export function createFcmSender(
  baseUrl: string,
  account: ServiceAccount,
  clock: Clock,
): PushSender {
  const accessTokens = createAccessTokenSource(account, clock);
  return {
    async sendPush(message) {
      const { attemptCount } = message;
      const accessToken = await accessTokens.getToken().catch(() => undefined);
      if (!accessToken) return buildRetry('NO_ACCESS_TOKEN', attemptCount);
      const response = await fetch(`${baseUrl}/v1/projects/${account.project_id}/messages:send`, {
        method: 'POST',
        headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
        body: JSON.stringify({ message: buildMessage(message, clock.now()) }),
        signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
      }).catch(() => undefined);
      if (!response) return buildRetry('NO_RESPONSE', attemptCount);

      const body: unknown = await response.json().catch(() => undefined);
      if (response.status === 401) accessTokens.discardToken();
      return response.ok ? { outcome: 'accepted' } : classifyFailure(response, body, attemptCount);
    },
  };
}

/** A data message: the app's native code displays it, and drops it after an offline sign-out. */
function buildMessage(message: PushMessage, now: Date): object {
  const { token, title, body, channel, collapseId, data, expiresAt } = message;
  const ttlSeconds = Math.max(Math.round((expiresAt.getTime() - now.getTime()) / SECOND_MS), 0);
  return {
    token,
    data: { ...data, title, body, channel, collapseId },
    android: { priority: 'HIGH', ttl: `${ttlSeconds}s` },
  };
}

function classifyFailure(
  { status, headers }: Response,
  body: unknown,
  attemptCount: number,
): PushResult {
  const error = errorBodySchema.safeParse(body).data?.error;
  const reason = error?.details.find((detail) => detail.errorCode)?.errorCode ?? `HTTP ${status}`;
  // INVALID_ARGUMENT also covers a wrong payload, for which the token must be kept.
  const isMalformedToken =
    reason === 'INVALID_ARGUMENT' && error?.message.includes('registration token');
  if (reason === 'UNREGISTERED' || reason === 'SENDER_ID_MISMATCH' || isMalformedToken) {
    return { outcome: 'invalidToken', reason };
  }
  if (status !== 401 && status !== 429 && status < 500) return { outcome: 'refused', reason };

  const initialDelayMs = status === 429 ? INITIAL_QUOTA_DELAY_MS : INITIAL_RETRY_DELAY_MS;
  const retryAfterMs = (Number(headers.get('retry-after')) || 0) * SECOND_MS;
  const delayMs = Math.max(computeBackoffMs(initialDelayMs, attemptCount), retryAfterMs);
  return { outcome: 'retry', reason, delayMs };
}

function buildRetry(reason: string, attemptCount: number): PushResult {
  return {
    outcome: 'retry',
    reason,
    delayMs: computeBackoffMs(INITIAL_RETRY_DELAY_MS, attemptCount),
  };
}
