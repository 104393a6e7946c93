import { ApiError } from '@tele/contract/api';
import { findIdentityMismatches, type PatientIdentity } from '@tele/contract/patients';
import type { Database } from '../platform/database/connection';
import type { AttachmentRow } from './tables';

export function assertAttachmentMatches(attachment: AttachmentRow, patient: PatientIdentity): void {
  const fields = findIdentityMismatches(attachment.sourcePatient, patient).join(', ');
  if (fields === '') return;
  const message = `Attachment ${attachment.id} is of a patient with a different ${fields}`;
  throw new ApiError(409, 'attachmentMismatch', message, { attachmentId: attachment.id, fields });
}

export async function assertAttachmentsMatchPatient(
  db: Database,
  attachments: AttachmentRow[],
  patientId: string,
): Promise<void> {
  const patient = await db
    .selectFrom('patients')
    .selectAll()
    .where('id', '=', patientId)
    .executeTakeFirstOrThrow();
  const corrections = await db
    .selectFrom('previousIdentities')
    .select('identity')
    .where('patientId', '=', patientId)
    .execute();

  // A photo follows a correction of its patient even when the correction reaches the server first.
  // A series does not: its identity is the archive's.
  const predatesCorrection = ({ kind, sourcePatient }: AttachmentRow): boolean =>
    kind !== 'archiveSeries' &&
    sourcePatient.id === patientId &&
    corrections.some(
      ({ identity }) => findIdentityMismatches(identity, sourcePatient).length === 0,
    );

  for (const attachment of attachments) {
    if (!predatesCorrection(attachment)) assertAttachmentMatches(attachment, patient);
  }
}
