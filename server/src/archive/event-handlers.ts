import { seriesRecordType } from '@tele/contract/archive';
import { findIdentityMismatches, patientIdentitySchema } from '@tele/contract/patients';
import { sql, type Expression, type SqlBool } from 'kysely';
import { lockAttachments } from '../attachments/access';
import { assertAttachmentMatches } from '../attachments/identity-check';
import type { AttachmentRow } from '../attachments/tables';
import { correctPatient, lockOwnPatient } from '../patients/commands';
import { recordAuditEvent } from '../platform/audit';
import type { DomainEventHandlers, UserWork } from '../platform/context';
import { publishSeries } from './series-records';

export const archiveEventHandlers: DomainEventHandlers = {
  async attachmentsLinked(work, { request, attachments }) {
    const series = attachments.filter(({ kind }) => kind === 'archiveSeries');
    await adoptArchiveId(work, request.patientId, series);
    await publishSeries(work, series);
  },

  async requestAccessChanged(work, { request, userIds }) {
    for (const { id } of await listSeriesAttachments(work, sql`request_id = ${request.id}`)) {
      work.feed.publishRecord(seriesRecordType, id, userIds);
    }
  },

  async patientCorrected(work, { patient }) {
    const series = await listSeriesAttachments(
      work,
      sql`request_id in (select id from requests where patient_id = ${patient.id})`,
    );
    await publishSeries(work, series);
    for (const { id, requestId, sourcePatient } of series) {
      if (findIdentityMismatches(sourcePatient, patient).length === 0) continue;
      await recordAuditEvent(work, {
        action: 'series.withheld',
        requestId: requestId ?? undefined,
        patientId: patient.id,
        details: { attachmentId: id },
      });
    }
  },
};

/** Linking has already matched the name, birth date and sex of each of `series`. */
async function adoptArchiveId(
  work: UserWork,
  patientId: string,
  series: AttachmentRow[],
): Promise<void> {
  const localId = series.map(({ sourcePatient }) => sourcePatient.localId).find(Boolean);
  if (!localId) return;
  const patient = await lockOwnPatient(work, patientId);
  if (patient.localId !== null) return;
  const identity = patientIdentitySchema.parse({ ...patient, localId });
  for (const attachment of series) assertAttachmentMatches(attachment, identity);
  await correctPatient(work, { patientId, identity });
}

function listSeriesAttachments(
  work: UserWork,
  condition: Expression<SqlBool>,
): Promise<AttachmentRow[]> {
  return lockAttachments(work, sql`kind = 'archiveSeries' and ${condition}`);
}
