import { ApiError } from '@tele/contract/api';
import { profileRecordType } from '@tele/contract/profile';
import { clearSignInFailures } from '../auth/lockout';
import { recordAuditEvent } from '../platform/audit';
import type { UnitOfWork } from '../platform/context';
import { revokeSessions } from '../platform/sessions/active-sessions';
import { loadAccount, updateAccount, type AccountRow } from './account-rows';
import { sendPasswordLink } from './password-links';
import { queueSecurityNotice } from './security-notices';

// Actions on another user's account. Each throws 404 for an unknown `userId`, and is audited with
// `work.user`, if any, as the actor.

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
  const { identifier } = await loadAccount(work.db, userId);
  await clearSignInFailures(work.db, identifier);
  await auditAccountAction(work, 'user.unlocked', userId);
}

/** Ends the user's duty, sessions and sockets. Enabling the user restores none of them. */
export async function disableUser(work: UnitOfWork, userId: string): Promise<void> {
  await updateAccount(work.db, userId, { disabledAt: work.now, onDutyUntil: null });
  await work.db.deleteFrom('passwordLinks').where('userId', '=', userId).execute();
  await revokeSessions(work, { userId });
  work.feed.publishDocuments();
  await auditAccountAction(work, 'user.disabled', userId);
}

export async function enableUser(work: UnitOfWork, userId: string): Promise<void> {
  await updateAccount(work.db, userId, { disabledAt: null });
  await auditAccountAction(work, 'user.enabled', userId);
}

/** Returns the user to delivered codes. */
export async function resetAuthenticator(work: UnitOfWork, userId: string): Promise<void> {
  const account = await updateAccount(work.db, userId, { encryptedTotpSecret: null });
  await queueSecurityNotice(work, account, 'authenticatorRemoved');
  work.feed.publishRecord(profileRecordType, userId, [userId]);
  await auditAccountAction(work, 'authenticator.reset', userId);
}

async function loadEnabledAccount(work: UnitOfWork, userId: string): Promise<AccountRow> {
  const account = await loadAccount(work.db, userId);
  if (account.disabledAt) throw new ApiError(409, 'userDisabled', `User ${userId} is disabled`);
  return account;
}

function auditAccountAction(work: UnitOfWork, action: string, userId: string): Promise<void> {
  return recordAuditEvent(work, { action, details: { targetUserId: userId } });
}
