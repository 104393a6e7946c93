import { listAllowedActions, type RequestAction, type StoredStatus } from './state-machine';

export type RequestRole = 'requester' | 'expert';

const ACTIONS_BY_ROLE: Record<RequestRole, RequestAction[]> = {
  requester: ['addInfo', 'cancel'],
  expert: ['open', 'take', 'ask', 'answer', 'redirect', 'close'],
};

/** For a user who can read the request. A requester in the target group stays the requester. */
export function getRequestRole(requesterId: string, userId: string): RequestRole {
  return requesterId === userId ? 'requester' : 'expert';
}

export function isActionAllowedForRole(role: RequestRole, action: RequestAction): boolean {
  return ACTIONS_BY_ROLE[role].includes(action);
}

export function listAvailableActions(role: RequestRole, status: StoredStatus): RequestAction[] {
  return ACTIONS_BY_ROLE[role].filter((action) => listAllowedActions(status).includes(action));
}

export function isCloseReasonRequired(status: StoredStatus): boolean {
  return status !== 'answered';
}
