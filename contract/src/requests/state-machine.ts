import { setup, transition } from 'xstate';
import * as z from 'zod';

/** The statuses that the server stores. `draft` and `queued` exist only on the device. */
export const storedStatusSchema = z.enum([
  'sent',
  'received',
  'inProgress',
  'answered',
  'closed',
  'cancelled',
]);
export type StoredStatus = z.infer<typeof storedStatusSchema>;
export type RequestStatus = 'draft' | 'queued' | StoredStatus;

export type RequestAction =
  'open' | 'take' | 'ask' | 'answer' | 'addInfo' | 'redirect' | 'close' | 'cancel';

const unansweredTransitions = {
  ask: 'inProgress',
  answer: 'answered',
  redirect: 'sent',
  close: 'closed',
} as const;

const requestMachine = setup({ types: { events: {} as { type: RequestAction } } }).createMachine({
  id: 'request',
  initial: 'sent',
  states: {
    sent: {
      on: {
        ...unansweredTransitions,
        open: 'received',
        take: 'received',
        addInfo: 'sent',
        cancel: 'cancelled',
      },
    },
    received: {
      on: { ...unansweredTransitions, take: 'received', addInfo: 'received', cancel: 'cancelled' },
    },
    inProgress: { on: { ...unansweredTransitions, take: 'inProgress', addInfo: 'inProgress' } },
    answered: {
      on: {
        take: 'answered',
        ask: 'answered',
        answer: 'answered',
        addInfo: 'answered',
        close: 'closed',
      },
    },
    closed: { type: 'final' },
    cancelled: { type: 'final' },
  },
});

/** Returns undefined when `status` does not allow `action`. */
export function getNextStatus(
  status: StoredStatus,
  action: RequestAction,
): StoredStatus | undefined {
  const snapshot = requestMachine.resolveState({ value: status, context: {} });
  if (!snapshot.can({ type: action })) return undefined;
  const [nextSnapshot] = transition(requestMachine, snapshot, { type: action });
  return nextSnapshot.value;
}

export function listAllowedActions(status: StoredStatus): RequestAction[] {
  return requestMachine.states[status]?.ownEvents as RequestAction[];
}

export function isFinalStatus(status: RequestStatus): boolean {
  return status === 'closed' || status === 'cancelled';
}
