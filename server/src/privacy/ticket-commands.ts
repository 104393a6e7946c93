import { ApiError } from '@tele/contract/api';
import { openTicketRecordType, type TicketOutcome } from '@tele/contract/privacy';
import { requireAccount } from '../admin/users/queries';
import { recordAuditEvent } from '../platform/audit';
import type { UserWork } from '../platform/context';
import { createNotFoundError } from '../platform/errors';
import { queueMail } from '../platform/mail/mail-queue';
import { eraseUser } from './erase-user';
import { formatSupportMail, OUTCOME_MAILS } from './mail-texts';

/** Does nothing while the user has an open ticket. */
export async function requestDataDeletion(work: UserWork, supportEmail: string): Promise<void> {
  const ticket = await work.db
    .insertInto('tickets')
    .values({ userId: work.user.id, createdAt: work.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'number'])
    .executeTakeFirst();
  if (!ticket) return;

  work.feed.publishRecord(openTicketRecordType, ticket.id, [work.user.id]);
  const content = formatSupportMail(ticket.number, work.context.publicUrl);
  await queueMail(work, { to: supportEmail, ...content });
  await recordAuditEvent(work, {
    action: 'ticket.opened',
    details: { ticketNumber: String(ticket.number) },
  });
}

/** A repeat with the same `outcome` does nothing. */
export async function resolveTicket(
  work: UserWork,
  { ticketId, outcome }: { ticketId: string; outcome: TicketOutcome },
): Promise<void> {
  const ticket = await work.db
    .selectFrom('tickets')
    .select(['number', 'userId', 'outcome'])
    .where('id', '=', ticketId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Ticket'));
  if (ticket.outcome === outcome) return;
  if (ticket.outcome) {
    throw new ApiError(409, 'ticketResolved', `Ticket ${ticketId} has outcome "${ticket.outcome}"`);
  }

  const { email, language } = await requireAccount(work.db, ticket.userId);
  await queueMail(work, { to: email, ...OUTCOME_MAILS[language][outcome] });
  await work.db
    .updateTable('tickets')
    .set({ outcome, resolvedAt: work.now })
    .where('id', '=', ticketId)
    .execute();
  work.feed.publishRecord(openTicketRecordType, ticketId, [ticket.userId]);
  if (outcome === 'erased') await eraseUser(work, ticket.userId);
  await recordAuditEvent(work, {
    action: outcome === 'erased' ? 'user.erased' : 'ticket.dismissed',
    details: { ticketNumber: String(ticket.number), targetUserId: ticket.userId },
  });
}
