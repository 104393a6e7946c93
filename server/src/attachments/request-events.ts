import { sql } from 'kysely';
import type { DomainEvents, UserWork } from '../platform/context';
import { lockAttachments, publishAttachments } from './access';
import { scheduleTagUpdates } from './photos/photo-tags';

export async function republishAttachments(
  work: UserWork,
  { request, userIds }: DomainEvents['requestAccessChanged'],
): Promise<void> {
  const attachments = await lockAttachments(work, sql`request_id = ${request.id}`);
  await publishAttachments(work, attachments, userIds);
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
