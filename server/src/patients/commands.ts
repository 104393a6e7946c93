import { ApiError } from '@tele/contract/api';
import { foldText } from '@tele/contract/common';
import {
  findIdentityMismatches,
  formatPatientName,
  getPatientSearchText,
  isFutureBirthDate,
  type Patient,
  type PatientIdentity,
} from '@tele/contract/patients';
import { recordAuditEvent } from '../platform/audit';
import type { UserWork } from '../platform/context';
import { prepareQuery } from '../platform/database/prepared-query';
import type { Tables } from '../platform/database/tables';
import { createNotFoundError, createValidationError } from '../platform/errors';
import { emitEvent } from '../platform/transaction';

const insertPatient = prepareQuery((db, row: Tables['patients']) => {
  const { id, lastName, firstName, birthDate, sex, localId, isProvisional } = row;
  const { authorId, establishmentId, searchText } = row;
  const patient = { id, lastName, firstName, birthDate, sex, localId, isProvisional };
  return db
    .insertInto('patients')
    .values({ ...patient, authorId, establishmentId, searchText })
    .onConflict((conflict) => conflict.doNothing());
});

const lockPatient = prepareQuery((db, { id, authorId }: { id: string; authorId: string }) =>
  db
    .selectFrom('patients')
    .select(['id', 'lastName', 'firstName', 'birthDate', 'sex', 'localId', 'isProvisional'])
    .where('id', '=', id)
    .where('authorId', '=', authorId)
    .forNoKeyUpdate(),
);

/**
 * Stores `patient` on first use, and returns the stored record. A known id must be the caller's
 * own patient with a matching identity: only `correctPatient` changes an identity.
 */
export async function ensurePatient(work: UserWork, patient: Patient): Promise<Patient> {
  assertPastBirthDate(patient, work.now);
  await insertPatient(work.db, {
    ...patient,
    authorId: work.user.id,
    establishmentId: work.user.establishmentId,
    searchText: foldText(getPatientSearchText(patient)),
  });

  const storedPatient = await lockOwnPatient(work, patient.id);
  const fields = findIdentityMismatches(storedPatient, patient).join(', ');
  if (fields !== '') {
    const message = `Patient ${patient.id} is stored with a different ${fields}`;
    throw new ApiError(409, 'identityMismatch', message, { fields });
  }
  return storedPatient;
}

export async function correctPatient(
  work: UserWork,
  { patientId, identity }: { patientId: string; identity: PatientIdentity },
): Promise<void> {
  assertPastBirthDate(identity, work.now);
  const previousPatient = await lockOwnPatient(work, patientId);
  const correction = { ...identity, isProvisional: false };
  await work.db
    .updateTable('patients')
    .set({ ...correction, searchText: foldText(getPatientSearchText(identity)) })
    .where('id', '=', patientId)
    .execute();
  await recordAuditEvent(work, {
    action: 'patient.corrected',
    patientId,
    details: {
      previousName: formatPatientName(previousPatient),
      previousBirthDate: previousPatient.birthDate,
      previousSex: previousPatient.sex,
      previousLocalId: previousPatient.localId ?? '',
    },
  });
  const patient = { ...correction, id: patientId };
  await emitEvent(work, 'patientCorrected', { previousPatient, patient });
}

/** The access predicate of patients: only their author uses them outside a request. */
export async function lockOwnPatient(work: UserWork, patientId: string): Promise<Patient> {
  const [patient] = await lockPatient(work.db, { id: patientId, authorId: work.user.id });
  if (!patient) throw createNotFoundError('Patient');
  return patient;
}

function assertPastBirthDate({ birthDate }: PatientIdentity, now: Date): void {
  if (isFutureBirthDate(birthDate, now)) throw createValidationError({ birthDate: 'futureDate' });
}
