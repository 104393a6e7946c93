import { ApiError } from '@tele/contract/api';
import type { Specialty } from '@tele/contract/directory';
import {
  getNextStatus,
  getRequestRole,
  isActionAllowedForRole,
  type RequestAction,
  type StoredStatus,
} from '@tele/contract/requests';
import type { UserWork } from '../../platform/context';
import { prepareQuery } from '../../platform/database/prepared-query';
import { createValidationError } from '../../platform/errors';
import type { RequestRow } from '../tables';

export function assertRoleAllows(work: UserWork, request: RequestRow, action: RequestAction): void {
  const role = getRequestRole(request.requesterId, work.user.id);
  if (!isActionAllowedForRole(role, action)) {
    throw new ApiError(403, 'forbidden', `Action "${action}" is not allowed for the ${role}`);
  }
}

/** Returns the status after `action`, or throws when the role or the status forbids it. */
export function requireTransition(
  work: UserWork,
  request: RequestRow,
  action: RequestAction,
): StoredStatus {
  assertRoleAllows(work, request, action);
  const { status } = request;
  const nextStatus = getNextStatus(status, action);
  if (!nextStatus) {
    const message = `Action "${action}" is not allowed in status "${status}"`;
    throw new ApiError(409, 'invalidTransition', message, { status });
  }
  return nextStatus;
}

export async function assertNotOwnedByColleague(
  work: UserWork,
  request: RequestRow,
): Promise<void> {
  const ownerId = request.assignedExpertId;
  if (ownerId === null || ownerId === work.user.id) return;
  const expertName = await loadDisplayName(work, ownerId);
  throw new ApiError(409, 'alreadyTaken', `Request is owned by user ${ownerId}`, { expertName });
}

export async function loadDisplayName(work: UserWork, userId: string): Promise<string> {
  const { displayName } = await work.db
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return displayName;
}

const queryGroup = prepareQuery((db, { groupId }: { groupId: string }) =>
  db.selectFrom('expertGroups').select(['name', 'specialty']).where('id', '=', groupId),
);

export async function requireTargetGroup(
  work: UserWork,
  groupId: string,
): Promise<{ name: string; specialty: Specialty }> {
  const [group] = await queryGroup(work.db, { groupId });
  if (!group) throw createValidationError({ targetGroupId: 'unknownGroup' });
  return group;
}
