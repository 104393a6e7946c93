import { assertAttachmentMatches, isAttachmentOfPatient } from '@tele/contract/attachments';
import type { Database } from '../platform/database/connection';
import type { AttachmentRow } from './tables';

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
  const predatesCorrection = (attachment: AttachmentRow): boolean =>
    attachment.kind !== 'archiveSeries' &&
    attachment.sourcePatient.id === patientId &&
    corrections.some(({ identity }) => isAttachmentOfPatient(attachment, identity));

  for (const attachment of attachments) {
    if (!predatesCorrection(attachment)) assertAttachmentMatches(attachment, patient);
  }
}
