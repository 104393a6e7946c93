import type { PatientFormValues } from '../../patients/patient-form';

/** The first name is a code from the patient's random id, so that two unknown patients differ. */
export function buildProvisionalPatient(
  patient: PatientFormValues,
  { lastName, estimatedAge, now }: { lastName: string; estimatedAge: number; now: Date },
): PatientFormValues {
  return {
    ...patient,
    lastName,
    firstName: `X${patient.id.slice(0, 4)}-${patient.id.slice(4, 8)}`.toUpperCase(),
    birthDate: `01/01/${now.getFullYear() - estimatedAge}`,
    sex: patient.sex ?? 'U',
    isProvisional: true,
  };
}
