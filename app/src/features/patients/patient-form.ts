import { parseTypedDate } from '@tele/contract/common';
import { isFutureBirthDate, patientSchema, type Patient, type Sex } from '@tele/contract/patients';
import { v4 as generateUuid } from 'uuid';
import { buildParsedForm, type ParsedForm } from '../../runtime/parsed-form';

/** A patient as typed. Forms keep it under the key `patient`. */
export interface PatientFormValues extends Omit<Patient, 'sex' | 'localId'> {
  sex: Sex | null;
  localId: string;
}

export function createEmptyPatientForm(): PatientFormValues {
  return {
    id: generateUuid(),
    lastName: '',
    firstName: '',
    birthDate: '',
    sex: null,
    localId: '',
    isProvisional: false,
  };
}

export function convertPatientToForm(patient: Patient): PatientFormValues {
  const birthDate = patient.birthDate.split('-').reverse().join('/');
  return { ...patient, birthDate, localId: patient.localId ?? '' };
}

/** Empties the invented name and birth date, so that neither is saved as the real one. */
export function clearProvisionalIdentity(form: PatientFormValues): PatientFormValues {
  if (!form.isProvisional) return form;
  return { ...form, lastName: '', firstName: '', birthDate: '', isProvisional: false };
}

export function parsePatientForm(form: PatientFormValues, now: Date): ParsedForm<Patient> {
  const { date: birthDate, error: dateError } = parseTypedDate(form.birthDate, now);
  const result = patientSchema.safeParse({
    ...form,
    birthDate,
    localId: form.localId.trim() || null,
  });
  return buildParsedForm('patient', result, {
    birthDate: birthDate && isFutureBirthDate(birthDate, now) ? 'futureDate' : dateError,
  });
}
