import type { UserFields } from '@tele/contract/admin';
import { profileRecordType } from '@tele/contract/profile';
import { sql } from 'kysely';
import { inviteUser } from '../../accounts/administration';
import { suspendPasswordResets } from '../../accounts/reset-requests';
import { queueSecurityNotice } from '../../accounts/security-notices';
import { recordAuditEvents } from '../../platform/audit';
import type { UnitOfWork } from '../../platform/context';
import { createValidationError } from '../../platform/errors';
import type { Account } from './queries';

interface UserUpdate {
  account: Account;
  fields: UserFields;
}

interface UserChange extends UserUpdate {
  changedFields: (keyof UserFields)[];
}

/** A clinician who became an administrator would still receive the requests that they had sent. */
const FIELDS_FIXED_BY_ACTIVATION: (keyof UserFields)[] = ['identifier', 'role'];

export function listChangedFields(account: Account, fields: UserFields): (keyof UserFields)[] {
  const fieldNames = Object.keys(fields) as (keyof UserFields)[];
  return fieldNames.filter((name) => fields[name] !== account[name]);
}

/** Uses one statement for all `updates`, so that an import locks the accounts only briefly. */
export async function updateUsers(work: UnitOfWork, updates: UserUpdate[]): Promise<void> {
  const changes = updates
    .map((update) => ({
      ...update,
      changedFields: listChangedFields(update.account, update.fields),
    }))
    .filter(({ changedFields }) => changedFields.length > 0);
  for (const change of changes) assertChangeAllowed(change);

  const rows = changes.map(({ account, fields }) => ({ ...fields, id: account.id }));
  await sql`
    update users set identifier = changed.identifier, display_name = changed."displayName",
      email = changed.email, phone = changed.phone, roles = array[changed.role],
      profession = changed.profession, establishment_id = changed."establishmentId",
      language = changed.language
    from json_to_recordset(${JSON.stringify(rows)}) as changed (
      id uuid, identifier text, "displayName" text, email text, phone text, role text,
      profession text, "establishmentId" uuid, language text
    )
    where users.id = changed.id
  `.execute(work.db);
  // Audit rows cannot be erased, so they hold the names of the fields and not their values.
  const auditEntries = changes.map(({ account, changedFields }) => ({
    action: 'user.updated',
    details: { targetUserId: account.id, changedFields: changedFields.join(', ') },
  }));
  await recordAuditEvents(work, auditEntries);
  for (const change of changes) await notifyUser(work, change);
}

function assertChangeAllowed({ account, fields, changedFields }: UserChange): void {
  const fixedField = changedFields.find((name) => FIELDS_FIXED_BY_ACTIVATION.includes(name));
  if (account.hasPassword && fixedField) {
    throw createValidationError({ [fixedField]: 'invitationAccepted' });
  }
  if (fields.role !== 'clinician' && account.groupIds.length > 0) {
    throw createValidationError({ role: 'isGroupMember' });
  }
}

async function notifyUser(
  work: UnitOfWork,
  { account, fields, changedFields }: UserChange,
): Promise<void> {
  work.feed.publishRecord(profileRecordType, account.id, [account.id]);
  // The address receives password links and sign-in codes, so its owner must learn of a change.
  if (account.hasPassword && changedFields.includes('email')) {
    await suspendPasswordResets(work, account.id);
    await queueSecurityNotice(work, account, 'addressRemoved');
    await queueSecurityNotice(work, fields, 'addressAdded');
  }
  const isInvitationOutdated =
    changedFields.includes('email') || changedFields.includes('identifier');
  if (account.status === 'invited' && isInvitationOutdated) await inviteUser(work, account.id);
}
