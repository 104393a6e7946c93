import { DAY_MS, instantSchema } from '@tele/contract/common';
import * as z from 'zod';
import type { UnitOfWork } from '../context';
import { handleJob, scheduleJob } from '../jobs/job';
import type { Mail } from './mailer';

const RETRY_PERIOD_MS = 7 * DAY_MS;

const mailJobType = {
  name: 'platform.sendMail',
  payloadSchema: z.object({
    mail: z.object({ to: z.string(), subject: z.string(), text: z.string() }),
    expiresAt: instantSchema,
  }),
};

/** Sends `mail` after `work` commits, and retries while the mail server refuses it. */
export function queueMail(work: UnitOfWork, mail: Mail): Promise<void> {
  const expiresAt = new Date(work.now.getTime() + RETRY_PERIOD_MS).toISOString();
  return scheduleJob(work, mailJobType, { mail, expiresAt });
}

export const mailJob = handleJob(
  mailJobType,
  { concurrency: 2 },
  async ({ context }, { mail, expiresAt }) => {
    if (context.clock.now() < new Date(expiresAt)) await context.mailer.sendMail(mail);
  },
);
