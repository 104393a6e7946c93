import { SIGN_IN_LOCK_MS } from '@tele/contract/auth';
import { DAY_MS, HOUR_MS } from '@tele/contract/common';
import { handleRecurringJob } from '../platform/jobs/job';

const EXPIRED_SESSION_RETENTION_MS = 90 * DAY_MS;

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
    await db
      .deleteFrom('sessions')
      .where('expiresAt', '<', new Date(now.getTime() - EXPIRED_SESSION_RETENTION_MS))
      .execute();
  },
);
