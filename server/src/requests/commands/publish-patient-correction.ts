import { findIdentityMismatches, formatPatientName } from '@tele/contract/patients';
import type { DomainEvents, UserWork } from '../../platform/context';
import { updateRequest } from '../request-changes';

/** Tells the participants of each of the patient's requests that the identity has changed. */
export async function publishPatientCorrection(
  work: UserWork,
  { previousPatient, patient }: DomainEvents['patientCorrected'],
): Promise<void> {
  const requests = await work.db
    .selectFrom('requests')
    .selectAll()
    .where('patientId', '=', previousPatient.id)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const details = {
    previousName: formatPatientName(previousPatient),
    previousBirthDate: previousPatient.birthDate,
  };
  const isSameIdentity = findIdentityMismatches(previousPatient, patient).length === 0;
  const isOnlyIdAdded = isSameIdentity && !previousPatient.localId && patient.localId;
  const action = isOnlyIdAdded ? 'request.patientIdAdded' : 'request.patientCorrected';
  for (const request of requests) {
    await updateRequest(work, request, {}, { action, details });
  }
}
