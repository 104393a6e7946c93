import { groupFieldsSchema, MAX_GROUP_COUNT, type GroupFields } from '@tele/contract/admin';
import { collectFieldErrors } from '@tele/contract/common';
import type { CountryCode } from 'libphonenumber-js';
import { addMemberships, removeMemberships, type Membership } from '../directory/membership';
import { recordAuditEvent } from '../platform/audit';
import type { UserWork } from '../platform/context';
import { createNotFoundError, createValidationError } from '../platform/errors';
import { lockDirectory } from './directory-lock';
import { assertRecordFits, deleteUnusedRecord } from './named-records';
import { parsePhoneField } from './phone-numbers';
import { requireAccount } from './users/queries';

export async function saveGroup(
  work: UserWork,
  { groupId, ...fields }: GroupFields & { groupId: string },
  phoneCountry: CountryCode,
): Promise<void> {
  // The route checks each field, but not the rules between fields.
  const { error } = groupFieldsSchema.safeParse(fields);
  if (error) throw createValidationError(collectFieldErrors(error));
  const group = { ...fields, phone: parsePhoneField(fields.phone, phoneCountry) };
  const { name, specialty, phone, backupGroupId } = group;

  await lockDirectory(work);
  await assertRecordFits(work, 'expertGroups', { id: groupId, name }, MAX_GROUP_COUNT);
  if (backupGroupId === groupId) throw createValidationError({ backupGroupId: 'sameGroup' });
  if (backupGroupId && !(await findGroupName(work, backupGroupId))) {
    throw createValidationError({ backupGroupId: 'unknownGroup' });
  }

  await work.db
    .insertInto('expertGroups')
    .values({ ...group, id: groupId })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(group))
    .execute();
  work.feed.publishDocuments();
  await recordAuditEvent(work, {
    action: 'group.saved',
    details: {
      groupId,
      groupName: name,
      specialty,
      phone: phone ?? '',
      backupGroupId: backupGroupId ?? '',
    },
  });
}

export async function deleteGroup(work: UserWork, { groupId }: { groupId: string }): Promise<void> {
  await lockDirectory(work);
  const groupName = await deleteUnusedRecord(work, 'expertGroups', groupId);
  work.feed.publishDocuments();
  await recordAuditEvent(work, { action: 'group.deleted', details: { groupId, groupName } });
}

export async function addGroupMember(work: UserWork, membership: Membership): Promise<void> {
  await lockDirectory(work);
  const { role } = await requireAccount(work.db, membership.userId);
  if (role !== 'clinician') throw createValidationError({ userId: 'notClinician' });
  await auditMembershipChange(work, 'group.memberAdded', membership);
  await addMemberships(work, [membership]);
}

export async function removeGroupMember(work: UserWork, membership: Membership): Promise<void> {
  await requireAccount(work.db, membership.userId);
  await auditMembershipChange(work, 'group.memberRemoved', membership);
  await removeMemberships(work, membership);
}

async function auditMembershipChange(
  work: UserWork,
  action: string,
  { groupId, userId }: Membership,
): Promise<void> {
  const groupName = await findGroupName(work, groupId);
  if (!groupName) throw createNotFoundError('Group');
  await recordAuditEvent(work, { action, details: { groupId, groupName, targetUserId: userId } });
}

async function findGroupName(work: UserWork, groupId: string): Promise<string | undefined> {
  const group = await work.db
    .selectFrom('expertGroups')
    .select('name')
    .where('id', '=', groupId)
    .executeTakeFirst();
  return group?.name;
}
