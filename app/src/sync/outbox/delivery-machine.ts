import type { ErrorBody, FeedCursor } from '@tele/contract/api';
import { assign, fromPromise, setup } from 'xstate';
import type { DeliveryProgress, RetryPolicy } from './entry';

export type SendResult =
  | { outcome: 'accepted'; cursor?: FeedCursor; error?: undefined }
  | { outcome: 'unreachable'; cursor?: undefined; error?: undefined }
  | { outcome: 'retryable' | 'rejected'; cursor?: undefined; error: ErrorBody };

interface DeliveryInput extends DeliveryProgress {
  retryPolicy: RetryPolicy;
  send: (signal: AbortSignal) => Promise<SendResult>;
}

/** Delivers one outbox entry. Only a failure while the server is reachable uses an attempt. */
export const deliveryMachine = setup({
  types: {
    input: {} as DeliveryInput,
    context: {} as DeliveryInput,
    events: {} as { type: 'retryNow' },
  },
  actors: {
    send: fromPromise<SendResult, DeliveryInput>(({ input, signal }) => input.send(signal)),
  },
  guards: {
    isOutOfAttempts: ({ context }) =>
      context.attempts >= (context.retryPolicy.maxAttempts ?? Infinity),
  },
  delays: {
    backoff: ({ context: { retryPolicy, attempts } }) =>
      retryPolicy.backoffMs[Math.min(attempts, retryPolicy.backoffMs.length) - 1] ?? 0,
  },
}).createMachine({
  id: 'delivery',
  context: ({ input }) => input,
  initial: 'sending',
  states: {
    sending: {
      entry: assign({ state: 'sending' }),
      // A call that began on the previous network can hang until its timeout. A repeat is safe.
      on: { retryNow: { target: 'sending', reenter: true } },
      invoke: {
        src: 'send',
        input: ({ context }) => context,
        onDone: [
          {
            guard: ({ event }) => event.output.outcome === 'accepted',
            actions: assign({ resultCursor: ({ event }) => event.output.cursor }),
            target: 'sent',
          },
          {
            guard: ({ event }) => event.output.outcome === 'unreachable',
            target: 'waitingForConnection',
          },
          {
            guard: ({ event }) => event.output.outcome === 'rejected',
            actions: assign({ lastError: ({ event }) => event.output.error }),
            target: 'rejected',
          },
          {
            actions: assign({
              attempts: ({ context }) => context.attempts + 1,
              lastError: ({ event }) => event.output.error,
            }),
            target: 'backingOff',
          },
        ],
      },
    },
    waitingForConnection: {
      entry: assign({ state: 'queued' }),
      on: { retryNow: 'sending' },
    },
    backingOff: {
      entry: assign({ state: 'queued' }),
      always: { guard: 'isOutOfAttempts', target: 'failed' },
      on: { retryNow: 'sending' },
      after: { backoff: 'sending' },
    },
    sent: { type: 'final', entry: assign({ state: 'sent' }) },
    failed: { type: 'final', entry: assign({ state: 'failed' }) },
    rejected: { type: 'final', entry: assign({ state: 'rejected' }) },
  },
});
