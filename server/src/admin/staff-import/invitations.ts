import { idSchema } from '@tele/contract/common';
import { chunk } from 'es-toolkit/array';
import { sql } from 'kysely';
import * as z from 'zod';
import { inviteUser } from '../../accounts/administration';
import type { UserWork } from '../../platform/context';
import { matchAnyId } from '../../platform/database/expressions';
import { handleJob, scheduleJob } from '../../platform/jobs/job';
import { runTransaction } from '../../platform/transaction';
import { USER_STATUS } from '../users/queries';

const USERS_PER_JOB = 200;

const invitationJobType = {
  name: 'admin.inviteImportedUsers',
  payloadSchema: z.object({ userIds: z.array(idSchema) }),
};

/** An invitation takes several statements, which would make the import wait. */
export async function scheduleInvitations(work: UserWork, userIds: string[]): Promise<void> {
  for (const batch of chunk(userIds, USERS_PER_JOB)) {
    await scheduleJob(work, invitationJobType, { userIds: batch });
  }
}

export const invitationJob = handleJob(
  invitationJobType,
  { concurrency: 1 },
  ({ context }, { userIds }) =>
    runTransaction(context, async (work) => {
      const uninvitedUsers = await work.db
        .selectFrom('users')
        .select('id')
        .where('id', '=', matchAnyId(userIds))
        .where(USER_STATUS, '=', 'invited')
        .where(sql<boolean>`not exists (select from password_links where user_id = users.id)`)
        .execute();
      for (const { id } of uninvitedUsers) await inviteUser(work, id);
    }),
);
