import { attachmentRecordType } from '@tele/contract/attachments';
import { sql } from 'kysely';
import type { DomainEvents, UserWork } from '../platform/context';
import { lockAttachments } from './access';
import { scheduleTagUpdates } from './photos/photo-tags';

export async function republishAttachments(
  work: UserWork,
  { request, userIds }: DomainEvents['requestAccessChanged'],
): Promise<void> {
  for (const { id } of await lockAttachments(work, sql`request_id = ${request.id}`)) {
    work.feed.publishRecord(attachmentRecordType, id, userIds);
  }
}

export async function followPatientCorrection(
  work: UserWork,
  { previousPatient }: DomainEvents['patientCorrected'],
): Promise<void> {
  const patientId = previousPatient.id;
  await work.db
    .insertInto('previousIdentities')
    .values({ patientId, identity: previousPatient })
    .execute();
  const attachments = await lockAttachments(
    work,
    sql`request_id in (select id from requests where patient_id = ${patientId})`,
  );
  await scheduleTagUpdates(work, attachments);
}
