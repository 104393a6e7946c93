import type { AuditEntry } from '../platform/audit';
import type { Database } from '../platform/database/connection';
import { loadRequestRow } from '../requests/access';
import type { AttachmentRow } from './tables';

/**
 * Names the patient of the request, in whose log an auditor looks. `sourcePatient` has the same
 * identity, but its id can be one that never reached the server.
 */
export async function buildAttachmentAuditEntry(
  db: Database,
  action: string,
  { id: attachmentId, requestId, sourcePatient }: AttachmentRow,
): Promise<AuditEntry> {
  const entry = { action, details: { attachmentId } };
  if (requestId === null) return { ...entry, patientId: sourcePatient.id };
  const { patientId } = await loadRequestRow(db, requestId);
  return { ...entry, requestId, patientId };
}
