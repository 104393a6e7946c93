import type { ExpertGroup } from '@tele/contract/directory';
import { sql } from 'kysely';
import type { Database } from '../platform/database/connection';
import { matchAnyId } from '../platform/database/expressions';

export function listExpertGroups(db: Database, now: Date): Promise<ExpertGroup[]> {
  const hasMemberOnDuty = sql<boolean>`exists (
    select from group_members join users on users.id = group_members.user_id
    where group_members.group_id = expert_groups.id
      and users.on_duty_until > ${now} and users.disabled_at is null
  )`;
  return db
    .selectFrom('expertGroups')
    .select(['id', 'name', 'specialty', 'phone', 'backupGroupId', hasMemberOnDuty.as('onDuty')])
    .orderBy('name')
    .orderBy('id')
    .execute();
}

export async function listGroupMemberIds(db: Database, groupIds: string[]): Promise<string[]> {
  const members = await db
    .selectFrom('groupMembers')
    .select('userId')
    .distinct()
    .where('groupId', '=', matchAnyId(groupIds))
    .execute();
  return members.map((member) => member.userId);
}
