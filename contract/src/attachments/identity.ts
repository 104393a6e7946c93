import { ApiError } from '../api';
import { findIdentityMismatches, type PatientIdentity } from '../patients';
import type { AttachmentDescriptor } from './schemas';

type IdentifiedAttachment = Pick<AttachmentDescriptor, 'id' | 'sourcePatient'>;

export function isAttachmentOfPatient(
  attachment: IdentifiedAttachment,
  patient: PatientIdentity,
): boolean {
  return findIdentityMismatches(attachment.sourcePatient, patient).length === 0;
}

/** The device and the server both refuse a mismatch with this error. Neither has an override. */
export function assertAttachmentMatches(
  { id, sourcePatient }: IdentifiedAttachment,
  patient: PatientIdentity,
): void {
  const fields = findIdentityMismatches(sourcePatient, patient).join(', ');
  if (fields === '') return;
  const message = `Attachment ${id} is of a patient with a different ${fields}`;
  throw new ApiError(409, 'attachmentMismatch', message, { attachmentId: id, fields });
}
