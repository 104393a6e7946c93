import { HOUR_MS } from '@tele/contract/common';
import { handleRecurringJob } from '../platform/jobs/job';

export const accountsRetentionJob = handleRecurringJob(
  'accounts.deleteExpiredRows',
  HOUR_MS,
  async ({ context: { db, clock } }) => {
    const now = clock.now();
    await db.deleteFrom('passwordLinks').where('expiresAt', '<', now).execute();
    await db.deleteFrom('authenticatorEnrolments').where('expiresAt', '<', now).execute();
  },
);
