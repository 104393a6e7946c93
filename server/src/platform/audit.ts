import type { Database } from './database/connection';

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

export async function recordAuditEvent(source: AuditSource, entry: AuditEntry): Promise<void> {
  await source.db
    .insertInto('auditEvents')
    .values({
      ...entry,
      details: entry.details ?? {},
      isInTimeline: entry.isInTimeline ?? false,
      userId: source.user?.id,
      at: source.now,
      deviceAt: source.deviceAt,
    })
    .execute();
}
