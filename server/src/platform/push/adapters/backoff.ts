/** Short, because the SMS fallback of an alert waits for the result of its push. */
export const PUSH_TIMEOUT_MS = 5000;

/** Doubles `initialDelayMs` on each attempt, and adds up to 25% of jitter. */
export function computeBackoffMs(initialDelayMs: number, attemptCount: number): number {
  return initialDelayMs * 2 ** (attemptCount - 1) * (1 + Math.random() / 4);
}
