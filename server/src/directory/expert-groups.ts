import type { ExpertGroup } from '@tele/contract/directory';
import { sql } from 'kysely';
import type { Database } from '../platform/database/connection';

export function listExpertGroups(db: Database, now: Date): Promise<ExpertGroup[]> {
  const hasMemberOnDuty = sql<boolean>`exists (
    select from group_members join users on users.id = group_members.user_id
    where group_members.group_id = expert_groups.id
      and users.on_duty_until > ${now} and users.disabled_at is null
  )`;
  return db
    .selectFrom('expertGroups')
    .select(['id', 'name', 'specialty', 'phone', 'backupGroupId', hasMemberOnDuty.as('onDuty')])
    .orderBy(sql`name_words`)
    .orderBy('id')
    .execute();
}
