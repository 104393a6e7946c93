import { ApiError } from '@tele/contract/api';
import { profileRecordType } from '@tele/contract/profile';
import type { Selectable, Updateable } from 'kysely';
import { clearSignInFailures } from '../auth/lockout';
import { recordAuditEvent } from '../platform/audit';
import type { UnitOfWork } from '../platform/context';
import type { Tables } from '../platform/database/tables';
import { createNotFoundError } from '../platform/errors';
import { revokeSessions } from '../platform/sessions/active-sessions';
import { sendPasswordLink } from './password-links';

// Actions on another user's account. Each throws 404 for an unknown `userId`, and is audited with
// `work.user`, if any, as the actor.

type Account = Pick<Selectable<Tables['users']>, 'id' | 'identifier' | 'email' | 'disabledAt'>;

/** Mails a link to choose a first password. Its URL is returned for the command line only. */
export async function inviteUser(work: UnitOfWork, userId: string): Promise<string> {
  const url = await sendPasswordLink(work, await loadEnabledAccount(work, userId), 'invitation');
  await auditAccountAction(work, 'user.invited', userId);
  return url;
}

export async function sendPasswordResetLink(work: UnitOfWork, userId: string): Promise<void> {
  await sendPasswordLink(work, await loadEnabledAccount(work, userId), 'reset');
  await auditAccountAction(work, 'passwordReset.requested', userId);
}

export async function unlockUser(work: UnitOfWork, userId: string): Promise<void> {
  const { identifier } = await loadAccount(work, userId);
  await clearSignInFailures(work.db, identifier);
  await auditAccountAction(work, 'user.unlocked', userId);
}

/** Ends the user's duty, sessions and sockets. Enabling the user restores none of them. */
export async function disableUser(work: UnitOfWork, userId: string): Promise<void> {
  await updateAccount(work, userId, { disabledAt: work.now, onDutyUntil: null });
  await work.db.deleteFrom('passwordLinks').where('userId', '=', userId).execute();
  await revokeSessions(work, { userId });
  work.feed.publishDocuments();
  await auditAccountAction(work, 'user.disabled', userId);
}

export async function enableUser(work: UnitOfWork, userId: string): Promise<void> {
  await updateAccount(work, userId, { disabledAt: null });
  await auditAccountAction(work, 'user.enabled', userId);
}

/** Returns the user to delivered codes. */
export async function resetAuthenticator(work: UnitOfWork, userId: string): Promise<void> {
  await updateAccount(work, userId, { encryptedTotpSecret: null });
  work.feed.publishRecord(profileRecordType, userId, [userId]);
  await auditAccountAction(work, 'authenticator.reset', userId);
}

function loadAccount(work: UnitOfWork, userId: string): Promise<Account> {
  return work.db
    .selectFrom('users')
    .select(['id', 'identifier', 'email', 'disabledAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('User'));
}

async function loadEnabledAccount(work: UnitOfWork, userId: string): Promise<Account> {
  const account = await loadAccount(work, userId);
  if (account.disabledAt) throw new ApiError(409, 'userDisabled', `User ${userId} is disabled`);
  return account;
}

async function updateAccount(
  work: UnitOfWork,
  userId: string,
  changes: Updateable<Tables['users']>,
): Promise<void> {
  await work.db
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('User'));
}

function auditAccountAction(work: UnitOfWork, action: string, userId: string): Promise<void> {
  return recordAuditEvent(work, { action, details: { targetUserId: userId } });
}
