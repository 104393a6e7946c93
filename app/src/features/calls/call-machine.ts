import { ApiError } from '@tele/contract/api';
import {
  RECONNECT_TIMEOUT_MS,
  type CallOutcome,
  type RoomAccess,
  type RoomHostMessage,
  type RoomPageMessage,
} from '@tele/contract/calls';
import { SECOND_MS } from '@tele/contract/common';
import { assign, fromPromise, setup } from 'xstate';
import type { PageConnection } from '../../runtime/EmbeddedPage';
import type { RoomClient } from './room-client';

export type CallEnding =
  | CallOutcome
  | 'unavailable'
  | 'full'
  | 'connectionLost'
  | 'microphoneDenied'
  | 'microphoneUnavailable';

interface CallContext {
  client: RoomClient;
  page: PageConnection<RoomHostMessage> | undefined;
  peerNames: string[];
  answeredAt: string | null;
  ending: CallEnding | undefined;
}

type CallEvent =
  | RoomPageMessage
  | { type: 'pageConnected'; page: PageConnection<RoomHostMessage> }
  | { type: 'pageFailed' | 'hangUp' };

const JOIN_TIMEOUT_MS = 20 * SECOND_MS;
const RECONNECT_DELAY_MS = SECOND_MS;

const ENDINGS_BY_ERROR_CODE: Record<string, CallEnding> = {
  callEnded: 'finished',
  callFull: 'full',
  notFound: 'finished',
};

function findEnding(error: unknown): CallEnding | undefined {
  return error instanceof ApiError ? ENDINGS_BY_ERROR_CODE[error.code] : undefined;
}

function endWith(ending: CallEnding): {
  target: string;
  actions: { type: 'setEnding'; params: CallEnding };
} {
  return { target: '#call.ended', actions: { type: 'setEnding', params: ending } };
}

/** One user's part in one call. The microphone opens first, so a refusal rings nobody. */
export const callMachine = setup({
  types: { input: {} as RoomClient, context: {} as CallContext, events: {} as CallEvent },
  actors: {
    requestAccess: fromPromise<RoomAccess, RoomClient>(({ input }) => input.requestAccess()),
  },
  actions: {
    setEnding: assign((_args, ending: CallEnding) => ({ ending })),
    connectPage({ context }, { signallingPath, roomId, ticket }: RoomAccess) {
      context.page?.postMessage({
        type: 'connect',
        signallingPath,
        credential: { roomId, ticket },
      });
    },
    leaveRoom({ context }) {
      context.page?.postMessage({ type: 'close' });
      void context.client.leaveRoom();
    },
  },
}).createMachine({
  id: 'call',
  context: ({ input }) => ({
    client: input,
    page: undefined,
    peerNames: [],
    answeredAt: null,
    ending: undefined,
  }),
  initial: 'loadingPage',
  on: {
    hangUp: endWith('finished'),
    pageFailed: endWith('unavailable'),
    // A page that connects again has reloaded, and has lost its media.
    pageConnected: endWith('connectionLost'),
    microphoneFailed: [
      { guard: ({ event }) => event.failure === 'denied', ...endWith('microphoneDenied') },
      endWith('microphoneUnavailable'),
    ],
    ended: { target: '.ended', actions: assign({ ending: ({ event }) => event.outcome }) },
    roomUpdated: {
      target: '.connected',
      actions: assign(({ event: { peerNames, answeredAt } }) => ({ peerNames, answeredAt })),
    },
  },
  states: {
    loadingPage: {
      on: {
        pageConnected: {
          target: 'openingMedia',
          actions: assign({ page: ({ event }) => event.page }),
        },
      },
    },
    openingMedia: { on: { mediaOpened: 'joining' } },
    joining: {
      invoke: {
        src: 'requestAccess',
        input: ({ context }) => context.client,
        onDone: { actions: { type: 'connectPage', params: ({ event }) => event.output } },
        onError: {
          target: 'ended',
          actions: assign({ ending: ({ event }) => findEnding(event.error) ?? 'unavailable' }),
        },
      },
      after: { [JOIN_TIMEOUT_MS]: endWith('unavailable') },
      on: { disconnected: endWith('unavailable') },
    },
    connected: { on: { disconnected: 'reconnecting' } },
    reconnecting: {
      after: { [RECONNECT_TIMEOUT_MS]: endWith('connectionLost') },
      initial: 'waiting',
      states: {
        waiting: { after: { [RECONNECT_DELAY_MS]: 'renewingTicket' } },
        renewingTicket: {
          invoke: {
            src: 'requestAccess',
            input: ({ context }) => context.client,
            onDone: { actions: { type: 'connectPage', params: ({ event }) => event.output } },
            onError: [
              {
                guard: ({ event }) => findEnding(event.error) !== undefined,
                ...endWith('finished'),
              },
              { target: 'waiting' },
            ],
          },
          on: { disconnected: 'waiting' },
        },
      },
    },
    ended: { type: 'final', entry: 'leaveRoom' },
  },
});
