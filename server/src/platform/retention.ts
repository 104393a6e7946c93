import { DAY_MS, HOUR_MS } from '@tele/contract/common';
import { handleRecurringJob } from './jobs/job';

/** A device that was away for longer receives a snapshot. */
const FEED_RETENTION_MS = 7 * DAY_MS;
/** After this period, the primary key of the record itself still prevents a duplicate. */
const RECEIPT_RETENTION_MS = 90 * DAY_MS;

export const platformRetentionJob = handleRecurringJob(
  'platform.deleteExpiredRows',
  HOUR_MS,
  async ({ context: { db, clock } }) => {
    const nowMs = clock.now().getTime();
    await db
      .deleteFrom('feedEntries')
      .where('createdAt', '<', new Date(nowMs - FEED_RETENTION_MS))
      .execute();
    await db
      .deleteFrom('commandReceipts')
      .where('acceptedAt', '<', new Date(nowMs - RECEIPT_RETENTION_MS))
      .execute();
  },
);
