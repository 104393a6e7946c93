import type { UnitOfWork } from '../platform/context';
import { emitEvent } from '../platform/transaction';
import { listParticipantIds } from '../requests/access';
import { addTimelineEvent } from '../requests/request-changes';
import type { RequestRow } from '../requests/tables';

/** Gives the backup of the target group, if any, access to a locked request. Returns the new row. */
export async function addBackupGroup(
  work: UnitOfWork,
  previousRequest: RequestRow,
): Promise<RequestRow> {
  if (previousRequest.escalationGroupId !== null) return previousRequest;
  const backup = await work.db
    .selectFrom('expertGroups as target')
    .innerJoin('expertGroups as backup', 'backup.id', 'target.backupGroupId')
    .select(['backup.id', 'backup.name'])
    .where('target.id', '=', previousRequest.targetGroupId)
    .executeTakeFirst();
  if (!backup) return previousRequest;

  const request = await work.db
    .updateTable('requests')
    .set({ escalationGroupId: backup.id })
    .where('id', '=', previousRequest.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  // Inside a command, `work` has a user, whom the timeline must not name as the author.
  const serverWork = { ...work, user: undefined, deviceAt: null };
  await addTimelineEvent(serverWork, request, {
    action: 'alert.escalated',
    details: { groupName: backup.name },
  });

  // An event needs an acting user, and the escalation is made on the requester's behalf.
  const user = await work.db
    .selectFrom('users')
    .select(['id', 'establishmentId'])
    .where('id', '=', request.requesterId)
    .executeTakeFirstOrThrow();
  const userIds = await listParticipantIds(work, request);
  await emitEvent({ ...work, user, deviceAt: null }, 'requestAccessChanged', { request, userIds });
  return request;
}
