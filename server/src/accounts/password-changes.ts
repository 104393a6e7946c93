import type { accountRoutes, PasswordLinkPurpose } from '@tele/contract/accounts';
import { ApiError, type ParsedRouteInput } from '@tele/contract/api';
import { clearSignInFailures } from '../auth/lockout';
import { hashPassword } from '../auth/passwords';
import { recordAuditEvent } from '../platform/audit';
import type { ServerContext, UnitOfWork } from '../platform/context';
import { runUserTransaction } from '../platform/http/user-transaction';
import {
  revokeSessions,
  selectActiveSessions,
  type SessionUser,
} from '../platform/sessions/active-sessions';
import { runTransaction } from '../platform/transaction';
import { loadAccount, updateAccount, type AccountRow } from './account-rows';
import { isCommonPassword } from './common-passwords';
import { loadPasswordLink } from './password-links';
import { verifyCurrentPassword } from './reauthentication';
import { queueSecurityNotice } from './security-notices';

const LINK_AUDIT_ACTIONS: Record<PasswordLinkPurpose, string> = {
  invitation: 'invitation.accepted',
  reset: 'password.reset',
};

/** Creates no session, so the user still signs in with both factors. */
export async function setPassword(
  context: ServerContext,
  { token, newPassword }: ParsedRouteInput<typeof accountRoutes.setPassword>,
): Promise<void> {
  const { userId } = await loadPasswordLink(context.db, token, context.clock.now());
  const passwordHash = await hashNewPassword(context, userId, newPassword);
  await runTransaction(context, async (work) => {
    // Read again under the user's row lock, so that only one of two concurrent calls succeeds.
    await work.db
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .execute();
    const { identifier, purpose } = await loadPasswordLink(work.db, token, work.now);
    const account = await savePasswordHash(work, userId, passwordHash);
    if (purpose === 'reset') {
      // The mailbox has given the first factor, so it must not give the second as well.
      await updateAccount(work.db, userId, { codeChannel: 'sms' });
      await queueSecurityNotice(work, account, 'passwordChanged');
    }
    await clearSignInFailures(work.db, identifier);
    await revokeSessions(work, { userId });
    const action = LINK_AUDIT_ACTIONS[purpose];
    await recordAuditEvent({ ...work, user: { id: userId } }, { action });
  });
}

export async function changePassword(
  context: ServerContext,
  user: SessionUser,
  input: ParsedRouteInput<typeof accountRoutes.changePassword>,
): Promise<void> {
  await verifyCurrentPassword(context, user, input.password);
  const passwordHash = await hashNewPassword(context, user.id, input.newPassword);
  await runUserTransaction({ context, user }, async (work) => {
    const account = await savePasswordHash(work, user.id, passwordHash);
    await queueSecurityNotice(work, account, 'passwordChanged');
    // Other browsers are always signed out, because the old password would still unlock them.
    const otherSessions = await selectActiveSessions(work.db, work.now)
      .select(['sessions.id', 'userId'])
      .where('userId', '=', user.id)
      .where('sessions.id', '!=', user.sessionId)
      .$if(input.keepPhoneSessions, (query) => query.where('deviceKind', '=', 'browser'))
      .execute();
    for (const session of otherSessions) await revokeSessions(work, session);
    await recordAuditEvent(work, { action: 'password.changed' });
  });
}

async function hashNewPassword(
  { db }: ServerContext,
  userId: string,
  newPassword: string,
): Promise<string> {
  const { identifier, displayName } = await loadAccount(db, userId);
  if (isCommonPassword(newPassword, [identifier, displayName])) {
    throw new ApiError(400, 'commonPassword', 'newPassword is too easy to guess');
  }
  return hashPassword(newPassword);
}

/** Also invalidates the user's links, and a sign-in that was started with the old password. */
async function savePasswordHash(
  { db }: UnitOfWork,
  userId: string,
  passwordHash: string,
): Promise<AccountRow> {
  const account = await updateAccount(db, userId, { passwordHash });
  await db.deleteFrom('passwordLinks').where('userId', '=', userId).execute();
  await db.deleteFrom('signInChallenges').where('userId', '=', userId).execute();
  return account;
}
