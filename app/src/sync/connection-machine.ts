import { SECOND_MS } from '@tele/contract/common';
import { HEARTBEAT_INTERVAL_MS } from '@tele/contract/feed';
import { assign, fromCallback, fromPromise, setup } from 'xstate';

export type ConnectionStatus = 'connecting' | 'online' | 'offline';

export interface ConnectionPorts {
  /** Resolves when the server has answered and the store is up to date. */
  catchUp(signal: AbortSignal): Promise<void>;
  /** Returns a function that closes the socket. */
  openSocket(listeners: { onUpdate(): void; onClose(): void }): () => void;
}

type ConnectionEvent = { type: 'reconnect' | 'socketUpdate' | 'socketClosed' };

const SOCKET_SILENCE_TIMEOUT_MS = 3 * HEARTBEAT_INTERVAL_MS;
const MAX_RECONNECT_DELAY_MS = 8 * SECOND_MS;

/**
 * Catches up over HTTP, then follows the socket. Where a proxy blocks WebSocket, the same loop
 * polls, so the app stays online.
 */
export const connectionMachine = setup({
  types: {
    input: {} as ConnectionPorts,
    context: {} as { ports: ConnectionPorts; status: ConnectionStatus; failureCount: number },
    events: {} as ConnectionEvent,
  },
  actors: {
    catchUp: fromPromise<unknown, ConnectionPorts>(({ input, signal }) => input.catchUp(signal)),
    socket: fromCallback<ConnectionEvent, ConnectionPorts>(({ input, sendBack }) =>
      input.openSocket({
        onUpdate: () => sendBack({ type: 'socketUpdate' }),
        onClose: () => sendBack({ type: 'socketClosed' }),
      }),
    ),
  },
  delays: {
    // The jitter spreads the reconnections of a whole region after a server restart.
    reconnectDelay: ({ context }) =>
      Math.min(SECOND_MS * 2 ** context.failureCount, MAX_RECONNECT_DELAY_MS) *
      (0.5 + Math.random() / 2),
  },
}).createMachine({
  id: 'connection',
  context: ({ input }) => ({ ports: input, status: 'connecting', failureCount: 0 }),
  initial: 'catchingUp',
  on: { reconnect: '.catchingUp' },
  states: {
    catchingUp: {
      invoke: {
        src: 'catchUp',
        input: ({ context }) => context.ports,
        onDone: { target: 'subscribed', actions: assign({ status: 'online' }) },
        onError: { target: 'waiting', actions: assign({ status: 'offline' }) },
      },
    },
    subscribed: {
      invoke: { src: 'socket', input: ({ context }) => context.ports },
      on: { socketClosed: 'waiting' },
      initial: 'listening',
      states: {
        listening: {
          on: {
            socketUpdate: {
              target: 'listening',
              reenter: true,
              actions: assign({ failureCount: 0 }),
            },
          },
          after: { [SOCKET_SILENCE_TIMEOUT_MS]: '#connection.catchingUp' },
        },
      },
    },
    waiting: {
      exit: assign({ failureCount: ({ context }) => context.failureCount + 1 }),
      after: { reconnectDelay: 'catchingUp' },
    },
  },
});
