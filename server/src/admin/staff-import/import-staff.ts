import type { StaffReport } from '@tele/contract/admin';
import { ApiError } from '@tele/contract/api';
import { addMemberships } from '../../directory/membership';
import { insertUsers } from '../../directory/users';
import { recordAuditEvents, type AuditEntry } from '../../platform/audit';
import type { UserWork } from '../../platform/context';
import { lockDirectory } from '../directory-lock';
import { updateUsers } from '../users/update-users';
import { scheduleInvitations } from './invitations';
import type { ImportDefaults } from './parse-staff-row';
import { planImport, type ImportPlan } from './plan-import';
import type { StaffList } from './read-staff-list';

export async function importStaff(
  work: UserWork,
  staffList: StaffList,
  defaults: ImportDefaults,
): Promise<StaffReport> {
  await lockDirectory(work);
  const plan = await planImport(work.db, staffList, defaults);
  const { report, newEstablishments, changes } = plan;
  assertEveryRowValid(report);
  if (changes.length === 0) return report;

  if (newEstablishments.length > 0) {
    await work.db.insertInto('establishments').values(newEstablishments).execute();
  }
  const newUsers = changes
    .filter(({ account }) => !account)
    .map(({ userId, fields: { role, ...columns } }) => ({ ...columns, id: userId, roles: [role] }));
  await insertUsers(work.db, newUsers);
  await scheduleInvitations(
    work,
    newUsers.map(({ id }) => id),
  );
  await recordAuditEvents(work, listAuditEntries(plan));
  const updates = changes.flatMap(({ account, fields }) => (account ? { account, fields } : []));
  await updateUsers(work, updates);
  const memberships = changes.flatMap(({ userId, addedGroups }) =>
    addedGroups.map((group) => ({ userId, groupId: group.id })),
  );
  await addMemberships(work, memberships);
  return report;
}

function assertEveryRowValid({ rows }: StaffReport): void {
  const invalidRow = rows.find(({ outcome }) => outcome === 'invalid');
  if (!invalidRow) return;
  const rowNumber = String(invalidRow.rowNumber);
  const message = `Row ${rowNumber} is invalid; previewStaffImport lists every problem`;
  throw new ApiError(400, 'staffRowInvalid', message, { rowNumber });
}

/** The entries that the same changes would leave if they were made one by one. */
function listAuditEntries({ newEstablishments, changes }: ImportPlan): AuditEntry[] {
  const entries: AuditEntry[] = newEstablishments.map(({ id, name, kind }) => ({
    action: 'establishment.saved',
    details: { establishmentId: id, establishmentName: name, kind },
  }));
  for (const { userId: targetUserId, account, fields, addedGroups } of changes) {
    if (!account) {
      entries.push({ action: 'user.created', details: { targetUserId, role: fields.role } });
    }
    for (const { id: groupId, name: groupName } of addedGroups) {
      entries.push({ action: 'group.memberAdded', details: { groupId, groupName, targetUserId } });
    }
  }
  return [...entries, { action: 'staffList.imported' }];
}
