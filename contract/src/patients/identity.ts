import { getLatestCalendarDate, splitFoldedWords } from '../common';
import type { PatientIdentity } from './schemas';

export type IdentityField = keyof PatientIdentity;

export function isFutureBirthDate(birthDate: string, now: Date): boolean {
  return birthDate > getLatestCalendarDate(now);
}

/** Lists the fields on which two identities from one establishment disagree. */
export function findIdentityMismatches(
  left: PatientIdentity,
  right: PatientIdentity,
): IdentityField[] {
  const mismatches: IdentityField[] = [];
  if (compactName(left.lastName) !== compactName(right.lastName)) mismatches.push('lastName');
  if (!areGivenNamesCompatible(left.firstName, right.firstName)) mismatches.push('firstName');
  if (left.birthDate !== right.birthDate) mismatches.push('birthDate');
  if (left.sex !== right.sex) mismatches.push('sex');
  if (left.localId && right.localId && left.localId.toUpperCase() !== right.localId.toUpperCase()) {
    mismatches.push('localId');
  }
  return mismatches;
}

function compactName(name: string): string {
  return splitFoldedWords(name).join('');
}

function areGivenNamesCompatible(left: string, right: string): boolean {
  return startsWithGivenNames(left, right) || startsWithGivenNames(right, left);
}

/** Only a space or a comma starts a middle name: "Jean-Pierre" does not start with "Jean". */
function startsWithGivenNames(givenNames: string, prefix: string): boolean {
  const names = givenNames.replace(/\s*-\s*/g, '-').split(/[\s,]+/);
  return names.some(
    (_name, index) => compactName(names.slice(0, index + 1).join('')) === compactName(prefix),
  );
}

export function formatPatientName(
  patient: Pick<PatientIdentity, 'lastName' | 'firstName'>,
): string {
  return `${patient.lastName.toUpperCase()} ${patient.firstName}`.trim();
}

/** Initials and birth year, such as "H. L. 1950", for lists that a bystander may see. */
export function formatPatientInitials(
  patient: Pick<PatientIdentity, 'lastName' | 'firstName' | 'birthDate'>,
): string {
  const initials = [patient.firstName.trim(), patient.lastName.trim()].flatMap(([initial]) =>
    initial ? [`${initial.toUpperCase()}.`] : [],
  );
  return [...initials, patient.birthDate.slice(0, 4)].join(' ').trim();
}

export function getPatientSearchText(patient: Omit<PatientIdentity, 'sex'>): string {
  return [patient.lastName, patient.firstName, patient.birthDate, patient.localId].join(' ');
}
