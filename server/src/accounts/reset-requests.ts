import { DAY_MS } from '@tele/contract/common';
import * as z from 'zod';
import type { ServerContext, UnitOfWork } from '../platform/context';
import { handleJob, scheduleJob } from '../platform/jobs/job';
import { runTransaction } from '../platform/transaction';
import { updateAccount } from './account-rows';
import { sendPasswordResetLink } from './administration';
import { selectValidLinks } from './password-links';

const MAX_VALID_RESET_LINKS = 3;
const RESET_SUSPENSION_MS = DAY_MS;

const resetRequestJobType = {
  name: 'accounts.processResetRequest',
  payloadSchema: z.object({ identifier: z.string() }),
};

/** A job looks the account up, so that the response time does not reveal whether it exists. */
export function requestPasswordReset(context: ServerContext, identifier: string): Promise<void> {
  return runTransaction(context, (work) =>
    scheduleJob(work, resetRequestJobType, { identifier }, { key: identifier }),
  );
}

export const resetRequestJob = handleJob(
  resetRequestJobType,
  { concurrency: 1 },
  ({ context }, { identifier }) =>
    runTransaction(context, async (work) => {
      const user = await work.db
        .selectFrom('users')
        .select(['id', 'resetSuspendedUntil'])
        .where('identifier', '=', identifier)
        .where('disabledAt', 'is', null)
        .forNoKeyUpdate()
        .executeTakeFirst();
      if (!user || (user.resetSuspendedUntil && user.resetSuspendedUntil > work.now)) return;
      const validLinks = await selectValidLinks(work.db, work.now)
        .select('passwordLinks.id')
        .where('userId', '=', user.id)
        .where('purpose', '=', 'reset')
        .execute();
      if (validLinks.length < MAX_VALID_RESET_LINKS) await sendPasswordResetLink(work, user.id);
    }),
);

/**
 * Otherwise an administrator could give an account their own address and reset its password before
 * its owner has read the notice.
 */
export async function suspendPasswordResets(work: UnitOfWork, userId: string): Promise<void> {
  const resetSuspendedUntil = new Date(work.now.getTime() + RESET_SUSPENSION_MS);
  await updateAccount(work.db, userId, { resetSuspendedUntil });
}
