import { sql } from 'kysely';
import type { UnitOfWork } from '../platform/context';
import { listGroupMemberIds } from './expert-groups';

// Without this lock, a change could be addressed to the old members and commit after a new
// member's snapshot was read, so that the new member would never receive it.
const MEMBERSHIP_LOCK_ID = sql`hashtext('group_members')`;

/** Lists the members of `groupIds`, and blocks membership changes until `work` commits. */
export async function lockGroupMemberIds(work: UnitOfWork, groupIds: string[]): Promise<string[]> {
  await sql`select pg_advisory_xact_lock_shared(${MEMBERSHIP_LOCK_ID})`.execute(work.db);
  return listGroupMemberIds(work.db, groupIds);
}

/** Replaces the user's groups. Their devices then load a snapshot of what they may now read. */
export async function setUserGroups(
  work: UnitOfWork,
  userId: string,
  groupIds: string[],
): Promise<void> {
  await sql`select pg_advisory_xact_lock(${MEMBERSHIP_LOCK_ID})`.execute(work.db);
  await work.db.deleteFrom('groupMembers').where('userId', '=', userId).execute();
  if (groupIds.length > 0) {
    const memberships = groupIds.map((groupId) => ({ groupId, userId }));
    await work.db.insertInto('groupMembers').values(memberships).execute();
  }
  work.feed.resetUser(userId);
  work.feed.publishDocuments();
}
