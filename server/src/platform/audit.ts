import { chunk } from 'es-toolkit/array';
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

/** Keeps one statement under PostgreSQL's limit of 65,535 parameters. */
const ROWS_PER_INSERT = 1000;

export function recordAuditEvent(source: AuditSource, entry: AuditEntry): Promise<void> {
  return recordAuditEvents(source, [entry]);
}

export async function recordAuditEvents(source: AuditSource, entries: AuditEntry[]): Promise<void> {
  const rows = entries.map((entry) => ({
    ...entry,
    details: entry.details ?? {},
    isInTimeline: entry.isInTimeline ?? false,
    userId: source.user?.id,
    at: source.now,
    deviceAt: source.deviceAt,
  }));
  for (const batch of chunk(rows, ROWS_PER_INSERT)) {
    await source.db.insertInto('auditEvents').values(batch).execute();
  }
}
