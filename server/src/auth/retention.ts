import { SIGN_IN_LOCK_MS } from '@tele/contract/auth';
import { HOUR_MS } from '@tele/contract/common';
import { handleRecurringJob } from '../platform/jobs/job';

export const authRetentionJob = handleRecurringJob(
  'auth.deleteExpiredRows',
  HOUR_MS,
  async ({ context: { db, clock } }) => {
    const now = clock.now();
    await db.deleteFrom('signInChallenges').where('expiresAt', '<', now).execute();
    await db
      .deleteFrom('signInAttempts')
      .where('lastAttemptAt', '<', new Date(now.getTime() - SIGN_IN_LOCK_MS))
      .execute();
  },
);
