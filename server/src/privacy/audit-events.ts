import type { Professional } from '@tele/contract/directory';
import type { Patient } from '@tele/contract/patients';
import { AUDIT_DETAIL_NAMES, type AuditEvent, type AuditPaging } from '@tele/contract/privacy';
import { pick } from 'es-toolkit/object';
import { sql, type Expression, type SqlBool } from 'kysely';
import { selectProfessional } from '../directory/professionals';
import { selectPatient } from '../patients/queries';
import type { Database } from '../platform/database/connection';
import { formatInstant } from '../platform/database/expressions';
import { readPage, type Page } from '../platform/database/paging';

/** Reads one page of the rows of `audit_events` that satisfy `condition`, newest first. */
export async function listAuditEvents(
  db: Database,
  condition: Expression<SqlBool>,
  { until, afterId }: AuditPaging,
): Promise<Page<AuditEvent>> {
  let query = db
    .selectFrom('auditEvents')
    .select(['action', 'requestId', 'details'])
    .select([
      sql<string>`audit_events.id::text`.as('id'),
      formatInstant('at').as('at'),
      formatInstant('deviceAt').$castTo<string | null>().as('deviceAt'),
      selectProfessional('auditEvents.userId').$castTo<Professional | null>().as('user'),
      selectPatient('auditEvents.patientId').$castTo<Patient | null>().as('patient'),
      sql<string | null>`(
        select display_name from users where users.id = (details ->> 'targetUserId')::uuid
      )`.as('targetUserName'),
    ])
    .where(condition)
    .orderBy('auditEvents.at', 'desc')
    .orderBy('auditEvents.id', 'desc');
  if (until) query = query.where('at', '<=', new Date(until));
  if (afterId) {
    const afterAt = sql`(select at from audit_events where id = ${afterId})`;
    query = query.where(sql<SqlBool>`(at, id) < (${afterAt}, ${afterId})`);
  }

  const { items: events, hasMore } = await readPage(query);
  const items = events.map((event) => ({
    ...event,
    details: pick(event.details, AUDIT_DETAIL_NAMES),
  }));
  return { items, hasMore };
}
