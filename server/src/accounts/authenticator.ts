import type { accountRoutes, AuthenticatorEnrolment } from '@tele/contract/accounts';
import { ApiError, type ParsedRouteInput } from '@tele/contract/api';
import { MINUTE_MS } from '@tele/contract/common';
import { profileRecordType } from '@tele/contract/profile';
import { TOTP } from 'otpauth';
import { recordAuditEvent } from '../platform/audit';
import type { ServerContext } from '../platform/context';
import { encryptCredential } from '../platform/crypto';
import { runUserTransaction } from '../platform/http/user-transaction';
import type { SessionUser } from '../platform/sessions/active-sessions';
import { loadProfile } from '../profile/queries';
import { loadAccount, updateAccount } from './account-rows';
import { resetAuthenticator } from './administration';
import { verifyAuthenticatorCode, verifyCurrentPassword } from './reauthentication';
import { queueSecurityNotice } from './security-notices';

const ENROLMENT_LIFETIME_MS = 15 * MINUTE_MS;

export async function startAuthenticatorEnrolment(
  context: ServerContext,
  user: SessionUser,
  password: string,
): Promise<AuthenticatorEnrolment> {
  await verifyCurrentPassword(context, user, password);
  const { identifier, mfaEnabled } = await loadProfile(context.db, user.id);
  if (mfaEnabled) {
    throw new ApiError(409, 'authenticatorEnrolled', 'The user already has an authenticator');
  }
  const totp = new TOTP({ issuer: 'Tele-expertise', label: identifier });
  const enrolment = {
    userId: user.id,
    encryptedTotpSecret: await encryptCredential(context.serverSecret, totp.secret.base32),
    expiresAt: new Date(context.clock.now().getTime() + ENROLMENT_LIFETIME_MS),
  };
  await context.db
    .insertInto('authenticatorEnrolments')
    .values(enrolment)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(enrolment))
    .execute();
  return { secret: totp.secret.base32, uri: totp.toString() };
}

export async function confirmAuthenticatorEnrolment(
  context: ServerContext,
  user: SessionUser,
  code: string,
): Promise<void> {
  const { encryptedTotpSecret } = await context.db
    .selectFrom('authenticatorEnrolments')
    .select('encryptedTotpSecret')
    .where('userId', '=', user.id)
    .where('expiresAt', '>', context.clock.now())
    .executeTakeFirstOrThrow(
      () => new ApiError(409, 'enrolmentExpired', 'No authenticator enrolment is in progress'),
    );
  await verifyAuthenticatorCode(context, { id: user.id, encryptedTotpSecret }, code);
  await runUserTransaction({ context, user }, async (work) => {
    const { db } = work;
    const account = await updateAccount(db, user.id, { encryptedTotpSecret });
    await queueSecurityNotice(work, account, 'authenticatorEnrolled');
    await db.deleteFrom('authenticatorEnrolments').where('userId', '=', user.id).execute();
    work.feed.publishRecord(profileRecordType, user.id, [user.id]);
    await recordAuditEvent(work, { action: 'authenticator.enrolled' });
  });
}

/** Requires both factors. A user who has lost the authenticator asks an administrator. */
export async function removeAuthenticator(
  context: ServerContext,
  user: SessionUser,
  { password, code }: ParsedRouteInput<typeof accountRoutes.removeAuthenticator>,
): Promise<void> {
  await verifyCurrentPassword(context, user, password);
  const { encryptedTotpSecret } = await loadAccount(context.db, user.id);
  if (!encryptedTotpSecret) return;
  await verifyAuthenticatorCode(context, { id: user.id, encryptedTotpSecret }, code);
  await runUserTransaction({ context, user }, (work) => resetAuthenticator(work, user.id));
}
