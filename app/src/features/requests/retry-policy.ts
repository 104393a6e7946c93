import { SECOND_MS } from '@tele/contract/common';
import type { RequestContent } from '@tele/contract/requests';
import { DEFAULT_RETRY_POLICY, type RetryPolicy } from '../../sync/outbox/entry';

const URGENT_RETRY_POLICY: RetryPolicy = {
  backoffMs: [SECOND_MS, 2 * SECOND_MS, 5 * SECOND_MS],
  attemptTimeoutMs: 8 * SECOND_MS,
};

/** A command on an urgent request is retried quickly, and never fails. */
export function getRetryPolicy({ urgency }: Pick<RequestContent, 'urgency'>): RetryPolicy {
  return urgency === 'urgent' ? URGENT_RETRY_POLICY : DEFAULT_RETRY_POLICY;
}
