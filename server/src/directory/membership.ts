import { sql } from 'kysely';
import type { UnitOfWork } from '../platform/context';
import { prepareQuery } from '../platform/database/prepared-query';

export interface Membership {
  groupId: string;
  userId: string;
}

// Without this lock, a change could be addressed to the old members and commit after a new
// member's snapshot was read, so that the new member would never receive it.
const MEMBERSHIP_LOCK_ID = sql`hashtext('group_members')`;

const lockMembers = prepareQuery(
  (_db, { groupIds }: { groupIds: string[] }) =>
    sql<{ userId: string }>`
      select unnest(lock_group_member_ids(${MEMBERSHIP_LOCK_ID}, ${groupIds})) as user_id`,
);

/** Lists the members of `groupIds`, and blocks membership changes until `work` commits. */
export async function lockGroupMemberIds(work: UnitOfWork, groupIds: string[]): Promise<string[]> {
  const members = await lockMembers(work.db, { groupIds });
  return members.map((member) => member.userId);
}

export async function setUserGroups(
  work: UnitOfWork,
  userId: string,
  groupIds: string[],
): Promise<void> {
  await removeMemberships(work, { userId });
  await addMemberships(
    work,
    groupIds.map((groupId) => ({ groupId, userId })),
  );
}

export async function addMemberships(work: UnitOfWork, memberships: Membership[]): Promise<void> {
  if (memberships.length === 0) return;
  const groupIds = memberships.map(({ groupId }) => groupId);
  const userIds = memberships.map(({ userId }) => userId);
  await beginMembershipChange(work, userIds);
  await sql`
    insert into group_members (group_id, user_id)
    select * from unnest(${groupIds}::uuid[], ${userIds}::uuid[])
    on conflict do nothing
  `.execute(work.db);
}

/** Removes the user from the group `filter.groupId`, or else from every group. */
export async function removeMemberships(
  work: UnitOfWork,
  filter: { userId: string; groupId?: string },
): Promise<void> {
  await beginMembershipChange(work, [filter.userId]);
  await work.db
    .deleteFrom('groupMembers')
    .where((eb) => eb.and(filter))
    .execute();
}

/**
 * Makes the users' devices load a snapshot of what they may now read. Every request command waits
 * until `work` commits, so a long transaction must change memberships last.
 */
async function beginMembershipChange(work: UnitOfWork, userIds: string[]): Promise<void> {
  await sql`select pg_advisory_xact_lock(${MEMBERSHIP_LOCK_ID})`.execute(work.db);
  for (const userId of userIds) work.feed.resetUser(userId);
  work.feed.publishDocuments();
}
