import { ApiError } from '@tele/contract/api';
import { disableUser, inviteUser } from '../../accounts/administration';
import type { UnitOfWork } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { lockDirectory } from '../directory-lock';
import { requireAccount, USER_ROLE, USER_STATUS } from './queries';

/** An administrator who has not accepted the invitation does not count: it may never arrive. */
export async function listActiveAdministratorIds(db: Database): Promise<string[]> {
  const administrators = await db
    .selectFrom('users')
    .select('id')
    .where(USER_ROLE, '=', 'admin')
    .where(USER_STATUS, '=', 'active')
    .execute();
  return administrators.map(({ id }) => id);
}

export async function disableUnlessLastAdministrator(
  work: UnitOfWork,
  userId: string,
): Promise<void> {
  await lockDirectory(work);
  await disableUser(work, userId);
  const administratorIds = await listActiveAdministratorIds(work.db);
  if (administratorIds.length === 0) {
    throw new ApiError(409, 'lastAdministrator', `User ${userId} is the last active administrator`);
  }
}

export async function resendInvitation(work: UnitOfWork, userId: string): Promise<void> {
  const { hasPassword } = await requireAccount(work.db, userId);
  if (hasPassword) {
    throw new ApiError(409, 'invitationAccepted', `User ${userId} has accepted the invitation`);
  }
  await inviteUser(work, userId);
}
