import type { UserFields } from '@tele/contract/admin';
import type { Language } from '@tele/contract/common';
import { profileRecordType } from '@tele/contract/profile';
import { inviteUser } from '../../accounts/administration';
import { recordAuditEvent } from '../../platform/audit';
import type { UnitOfWork } from '../../platform/context';
import { createValidationError } from '../../platform/errors';
import type { Mail } from '../../platform/mail/mailer';
import { queueMail } from '../mail-queue';
import type { Account } from './queries';

/** A clinician who became an administrator would still receive the requests that they had sent. */
const FIELDS_FIXED_BY_ACTIVATION: (keyof UserFields)[] = ['identifier', 'role'];

const ADDRESS_CHANGE_MAILS: Record<Language, Omit<Mail, 'to'>> = {
  en: {
    subject: 'The address of your Tele-expertise account has changed',
    text: 'An administrator has changed the e-mail address of your account. If you did not ask for this, tell your support team now.',
  },
  fr: {
    subject: 'L’adresse de votre compte Télé-expertise a changé',
    text: 'Un administrateur a modifié l’adresse e-mail de votre compte. Si vous ne l’avez pas demandé, prévenez votre support sans attendre.',
  },
};

export function listChangedFields(account: Account, fields: UserFields): (keyof UserFields)[] {
  const fieldNames = Object.keys(fields) as (keyof UserFields)[];
  return fieldNames.filter((name) => fields[name] !== account[name]);
}

export async function updateUser(
  work: UnitOfWork,
  account: Account,
  fields: UserFields,
): Promise<void> {
  const changedFields = listChangedFields(account, fields);
  if (changedFields.length === 0) return;
  const fixedField = changedFields.find((name) => FIELDS_FIXED_BY_ACTIVATION.includes(name));
  if (account.hasPassword && fixedField) {
    throw createValidationError({ [fixedField]: 'invitationAccepted' });
  }
  if (fields.role !== 'clinician' && account.groupIds.length > 0) {
    throw createValidationError({ role: 'isGroupMember' });
  }

  const { role, ...columns } = fields;
  await work.db
    .updateTable('users')
    .set({ ...columns, roles: [role] })
    .where('id', '=', account.id)
    .execute();
  work.feed.publishRecord(profileRecordType, account.id, [account.id]);
  // Audit rows cannot be erased, so they hold the names of the fields and not their values.
  await recordAuditEvent(work, {
    action: 'user.updated',
    details: { targetUserId: account.id, changedFields: changedFields.join(', ') },
  });

  // The address receives password links and sign-in codes, so its owner must learn of a change.
  if (account.hasPassword && changedFields.includes('email')) {
    await queueMail(work, { to: account.email, ...ADDRESS_CHANGE_MAILS[account.language] });
  }
  const isInvitationOutdated =
    changedFields.includes('email') || changedFields.includes('identifier');
  if (account.status === 'invited' && isInvitationOutdated) await inviteUser(work, account.id);
}
