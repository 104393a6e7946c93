import { assertAttachmentMatches, isAttachmentOfPatient } from '@tele/contract/attachments';
import { patientIdentitySchema } from '@tele/contract/patients';
import { sql } from 'kysely';
import { lockAttachments, publishAttachments } from '../attachments/access';
import { correctPatient, lockOwnPatient } from '../patients/commands';
import { recordAuditEvent } from '../platform/audit';
import type { DomainEvents, UserWork } from '../platform/context';

/** Linking has already matched the name, birth date and sex of each series. */
export async function adoptArchiveId(
  work: UserWork,
  { request: { patientId }, attachments }: DomainEvents['attachmentsLinked'],
): Promise<void> {
  const series = attachments.filter(({ kind }) => kind === 'archiveSeries');
  const localId = series.map(({ sourcePatient }) => sourcePatient.localId).find(Boolean);
  if (!localId) return;
  const patient = await lockOwnPatient(work, patientId);
  if (patient.localId !== null) return;
  const identity = patientIdentitySchema.parse({ ...patient, localId });
  for (const attachment of series) assertAttachmentMatches(attachment, identity);
  await correctPatient(work, { patientId, identity });
}

/** Republishing is enough, because `getSeriesState` compares the identities at each read. */
export async function recheckSeries(
  work: UserWork,
  { patient }: DomainEvents['patientCorrected'],
): Promise<void> {
  const series = await lockAttachments(
    work,
    sql`kind = 'archiveSeries'
      and request_id in (select id from requests where patient_id = ${patient.id})`,
  );
  await publishAttachments(work, series);
  for (const { id, requestId } of series.filter((row) => !isAttachmentOfPatient(row, patient))) {
    await recordAuditEvent(work, {
      action: 'series.withheld',
      requestId: requestId ?? undefined,
      patientId: patient.id,
      details: { attachmentId: id },
    });
  }
}
