import { SECOND_MS } from '@tele/contract/common';
import type { RequestContent } from '@tele/contract/requests';
import type { RetryPolicy } from '../../sync/outbox/entry';
import type { EnqueueOptions } from '../../sync/outbox/outbox';
import { getRequestStream } from './tables';

export type RequestReference = Pick<RequestContent, 'id' | 'urgency'>;

const URGENT_RETRY_POLICY: RetryPolicy = {
  backoffMs: [SECOND_MS, 2 * SECOND_MS, 5 * SECOND_MS],
  attemptTimeoutMs: 8 * SECOND_MS,
};

/** For every command on a request. On an urgent one, it is retried quickly and never fails. */
export function getEnqueueOptions({ id, urgency }: RequestReference): EnqueueOptions {
  const stream = getRequestStream(id);
  return urgency === 'urgent'
    ? { stream, isUrgent: true, retryPolicy: URGENT_RETRY_POLICY }
    : { stream };
}
