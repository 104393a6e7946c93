import type { Professional } from '@tele/contract/directory';
import type { CaseReport } from '../case-report';
import { buildIdentifier, type BundleEntries, type EntryReference } from './entries';

const GENDER_BY_SEX = { F: 'female', M: 'male', U: 'unknown' } as const;

/** What each part of the bundle is built from. */
export interface BundleScope extends CaseReport {
  bundle: BundleEntries;
  subject: EntryReference;
}

export function addPatient(bundle: BundleEntries, { request, locale }: CaseReport): EntryReference {
  const { id, lastName, firstName, birthDate, sex, localId, isProvisional } = request.patient;
  const localIdentifiers = localId
    ? [{ type: { text: locale.terms.patient.localId }, value: localId }]
    : [];
  return bundle.addResource({
    resourceType: 'Patient',
    id,
    identifier: [buildIdentifier(id), ...localIdentifiers],
    name: [{ use: isProvisional ? 'temp' : undefined, family: lastName, given: [firstName] }],
    gender: GENDER_BY_SEX[sex],
    // Only the year of a provisional identity was estimated.
    birthDate: isProvisional ? birthDate.slice(0, 4) : birthDate,
  });
}

/** Returns the professional's role, which joins them to their profession and establishment. */
export function addProfessional(
  { bundle, locale }: BundleScope,
  { id, displayName, profession, establishmentName }: Professional,
): EntryReference {
  return bundle.addResource({
    resourceType: 'PractitionerRole',
    id,
    contained: [
      {
        resourceType: 'Practitioner',
        id: 'practitioner',
        identifier: [buildIdentifier(id)],
        name: [{ text: displayName }],
      },
      { resourceType: 'Organization', id: 'establishment', name: establishmentName },
    ],
    practitioner: { reference: '#practitioner', display: displayName },
    organization: { reference: '#establishment', display: establishmentName },
    code: [{ text: locale.terms.professions[profession] }],
  });
}
