import type { CommandInput, CommandRoute, ErrorBody, FeedCursor } from '@tele/contract/api';
import { MINUTE_MS, SECOND_MS } from '@tele/contract/common';
import type { Timestamp } from '../server-clock';
import { defineLocalTable } from '../tables';

export interface RetryPolicy {
  /** The delay after each failed attempt. The last one repeats. */
  backoffMs: number[];
  /** Without it, retries never stop. */
  maxAttempts?: number;
  /** Fail when still unsent this long after queueing, offline time included. */
  timeoutMs?: number;
  /** Abandon an unanswered attempt sooner than the API client would. */
  attemptTimeoutMs?: number;
}

export const DEFAULT_RETRY_POLICY: RetryPolicy = {
  backoffMs: [5 * SECOND_MS, 30 * SECOND_MS, 2 * MINUTE_MS, 10 * MINUTE_MS],
  maxAttempts: 10,
};

/**
 * - `sent`: accepted, and kept until the feed has delivered its effects.
 * - `failed`: out of attempts. It waits for the user's Retry, and holds back its stream.
 * - `rejected`: refused by the server, so the same input cannot succeed.
 */
export type OutboxState = 'queued' | 'sending' | 'sent' | 'failed' | 'rejected';

export interface DeliveryProgress {
  state: OutboxState;
  attempts: number;
  lastError?: ErrorBody;
  resultCursor?: FeedCursor;
}

export interface OutboxEntry<Input = Record<string, unknown>> extends DeliveryProgress, Timestamp {
  /** The command id, by which the server recognises a repeat. */
  id: string;
  routeName: string;
  input: Input;
  /** Entries of one stream are sent one at a time, in `sequence` order. */
  stream: string;
  sequence: number;
  retryPolicy: RetryPolicy;
  /** Bookkeeping such as a read mark, which is not shown as the user's unsent work. */
  isBackground: boolean;
  /** Device time of queueing or of the last Retry. */
  queuedAtMs: number;
}

export const outboxTable = defineLocalTable<OutboxEntry>('outbox');

export function isPendingEntry({ state }: DeliveryProgress): boolean {
  return state === 'queued' || state === 'sending';
}

export function isUnsentWork(entry: OutboxEntry): boolean {
  return !entry.isBackground && entry.state !== 'sent';
}

export function sortEntries(entries: readonly OutboxEntry[]): OutboxEntry[] {
  return [...entries].sort((left, right) => left.sequence - right.sequence);
}

/** The entries of `route`, oldest first. */
export function filterEntriesByRoute<R extends CommandRoute>(
  entries: readonly OutboxEntry[],
  route: R,
): OutboxEntry<CommandInput<R>>[] {
  const routeEntries = entries.filter((entry) => entry.routeName === route.name);
  return sortEntries(routeEntries) as OutboxEntry<CommandInput<R>>[];
}
