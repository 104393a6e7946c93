import { randomUUID } from 'node:crypto';
import { PASSWORD_LINK_PATH, type PasswordLinkPurpose } from '@tele/contract/accounts';
import { ApiError } from '@tele/contract/api';
import { DAY_MS, HOUR_MS, idSchema } from '@tele/contract/common';
import type { SelectQueryBuilder } from 'kysely';
import * as z from 'zod';
import type { ServerContext, UnitOfWork } from '../platform/context';
import { computeHmac, computeSha256, deriveKey } from '../platform/crypto';
import type { Database } from '../platform/database/connection';
import type { Tables } from '../platform/database/tables';
import { handleJob, scheduleJob } from '../platform/jobs/job';
import { PASSWORD_LINK_MAILS } from './mail-texts';

const LINK_LIFETIMES_MS: Record<PasswordLinkPurpose, number> = {
  invitation: 7 * DAY_MS,
  reset: HOUR_MS,
};

const payloadSchema = z.object({ linkId: idSchema });

/** One job type for each purpose, so that a reset never waits behind a staff import. */
const MAIL_JOB_TYPES = {
  invitation: { name: 'accounts.mailInvitation', payloadSchema },
  reset: { name: 'accounts.mailResetLink', payloadSchema },
};

/** Creates a link, schedules its mail and returns its URL. */
export async function sendPasswordLink(
  work: UnitOfWork,
  user: { id: string; email: string },
  purpose: PasswordLinkPurpose,
): Promise<string> {
  const linkId = randomUUID();
  await work.db
    .insertInto('passwordLinks')
    .values({
      id: linkId,
      userId: user.id,
      purpose,
      tokenHash: computeSha256(deriveLinkToken(work.context, linkId)),
      email: user.email,
      createdAt: work.now,
      expiresAt: new Date(work.now.getTime() + LINK_LIFETIMES_MS[purpose]),
    })
    .execute();
  await scheduleJob(work, MAIL_JOB_TYPES[purpose], { linkId });
  return buildLinkUrl(work.context, linkId);
}

/** Links, joined with their user, that can still be used. */
export function selectValidLinks(
  db: Database,
  now: Date,
): SelectQueryBuilder<Tables, 'passwordLinks' | 'users', object> {
  return db
    .selectFrom('passwordLinks')
    .innerJoin('users', 'users.id', 'passwordLinks.userId')
    .whereRef('passwordLinks.email', '=', 'users.email')
    .where('passwordLinks.expiresAt', '>', now)
    .where('users.disabledAt', 'is', null);
}

export function loadPasswordLink(
  db: Database,
  token: string,
  now: Date,
): Promise<{ userId: string; identifier: string; purpose: PasswordLinkPurpose }> {
  return selectValidLinks(db, now)
    .select(['userId', 'identifier', 'purpose'])
    .where('tokenHash', '=', computeSha256(token))
    .executeTakeFirstOrThrow(
      () => new ApiError(410, 'linkExpired', 'token is unknown, used or expired'),
    );
}

/** A failed mail is retried until its link is no longer valid. */
export const passwordLinkMailJobs = Object.values(MAIL_JOB_TYPES).map((jobType) =>
  handleJob(jobType, { concurrency: 2 }, async ({ context }, { linkId }) => {
    const link = await selectValidLinks(context.db, context.clock.now())
      .select(['purpose', 'identifier', 'language', 'users.email'])
      .where('passwordLinks.id', '=', linkId)
      .executeTakeFirst();
    if (!link) return;
    const formatMail = PASSWORD_LINK_MAILS[link.language][link.purpose];
    const content = formatMail({ identifier: link.identifier, url: buildLinkUrl(context, linkId) });
    await context.mailer.sendMail({ to: link.email, ...content });
  }),
);

function buildLinkUrl(context: ServerContext, linkId: string): string {
  return `${context.publicUrl}${PASSWORD_LINK_PATH}#${deriveLinkToken(context, linkId)}`;
}

/** Derived from the server's secret, so that neither the link's row nor its job holds the token. */
function deriveLinkToken({ serverSecret }: ServerContext, linkId: string): string {
  return computeHmac(deriveKey(serverSecret, 'password-link'), linkId);
}
