import { sql } from 'kysely';
import type { Database } from './database/connection';
import { prepareQuery } from './database/prepared-query';

export interface AuditEntry {
  /** `<subject>.<past participle>`, such as `request.created`. */
  action: string;
  requestId?: string;
  patientId?: string;
  details?: Record<string, string>;
  /** Show the event in the timeline of `requestId`. */
  isInTimeline?: boolean;
}

/** A `UserWork`, or a `UnitOfWork` when the server itself acts. */
interface AuditSource {
  db: Database;
  now: Date;
  user?: { id: string };
  deviceAt?: Date | null;
}

interface AuditBatch {
  userId: string | undefined;
  at: Date;
  deviceAt: Date | null | undefined;
  entriesJson: string;
}

const insertAuditEvents = prepareQuery(
  (_db, { userId, at, deviceAt, entriesJson }: AuditBatch) => sql`
    insert into audit_events
      (user_id, at, device_at, action, request_id, patient_id, details, is_in_timeline)
    select ${userId}, ${at}, ${deviceAt}, action, "requestId", "patientId",
      coalesce(details, '{}'), coalesce("isInTimeline", false)
    from jsonb_to_recordset(${entriesJson}) as entry (
      action text, "requestId" uuid, "patientId" uuid, details jsonb, "isInTimeline" boolean
    )`,
);

export function recordAuditEvent(source: AuditSource, entry: AuditEntry): Promise<void> {
  return recordAuditEvents(source, [entry]);
}

export async function recordAuditEvents(source: AuditSource, entries: AuditEntry[]): Promise<void> {
  const { db, user, now, deviceAt } = source;
  const entriesJson = JSON.stringify(entries);
  await insertAuditEvents(db, { userId: user?.id, at: now, deviceAt, entriesJson });
}
