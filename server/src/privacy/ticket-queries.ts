import type { ParsedRouteInput } from '@tele/contract/api';
import type { OpenTicket, privacyRoutes, Ticket } from '@tele/contract/privacy';
import { sql } from 'kysely';
import { selectProfessional } from '../directory/professionals';
import type { Database } from '../platform/database/connection';
import { formatInstant } from '../platform/database/expressions';
import { readPage, type Page } from '../platform/database/paging';

/** A user has at most one open ticket. */
export function loadOwnOpenTickets(reader: {
  db: Database;
  userId: string;
}): Promise<OpenTicket[]> {
  return reader.db
    .selectFrom('tickets')
    .select(['id', 'number', formatInstant('createdAt').as('createdAt')])
    .where('userId', '=', reader.userId)
    .where('outcome', 'is', null)
    .execute();
}

export function listTickets(
  db: Database,
  { status, afterId }: ParsedRouteInput<typeof privacyRoutes.listTickets>,
): Promise<Page<Ticket>> {
  const isOpen = status === 'open';
  const query = db
    .selectFrom('tickets')
    .select(['id', 'number', 'outcome'])
    .select([
      formatInstant('createdAt').as('createdAt'),
      formatInstant('resolvedAt').$castTo<string | null>().as('resolvedAt'),
      selectProfessional('tickets.userId').as('user'),
      sql<number>`(
        select count(*) from requests where requester_id = tickets.user_id and not is_finished
      )`.as('openRequestCount'),
    ])
    .where('outcome', isOpen ? 'is' : 'is not', null)
    .orderBy('number', isOpen ? 'asc' : 'desc');
  if (!afterId) return readPage(query);
  const afterNumber = db.selectFrom('tickets').select('number').where('id', '=', afterId);
  return readPage(query.where('number', isOpen ? '>' : '<', afterNumber));
}
