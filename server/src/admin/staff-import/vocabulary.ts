import type { StaffColumn } from '@tele/contract/admin';
import { splitFoldedWords, type Language } from '@tele/contract/common';
import type { Establishment, Profession } from '@tele/contract/directory';

// What staff lists write, in English and French. Case, accents, spaces and punctuation are ignored.

function compactText(text: string): string {
  return splitFoldedWords(text).join('');
}

/** Returns a lookup from any spelling of a value, its own included, to that value. */
function createVocabulary<Value extends string>(
  spellingsByValue: Record<Value, string>,
): (text: string) => Value | undefined {
  const entries = (Object.keys(spellingsByValue) as Value[]).flatMap((value) =>
    [value, ...spellingsByValue[value].split(', ')].map((spelling): [string, Value] => [
      compactText(spelling),
      value,
    ]),
  );
  const valuesBySpelling = new Map(entries);
  return (text) => valuesBySpelling.get(compactText(text));
}

export const findColumn = createVocabulary<StaffColumn>({
  identifier: 'identifiant, login, username',
  name: 'full name, display name, nom complet, nom prénom, nom et prénom, prénom nom, prénom et nom',
  firstName: 'given name, forename, prénom, prénoms',
  lastName: 'surname, family name, nom, nom de famille, nom d’usage, nom d’exercice',
  email: 'email address, mail, mél, courriel, adresse mail, adresse email, adresse électronique',
  phone: 'phone number, mobile, mobile phone, tél, téléphone, portable, téléphone portable',
  profession: 'job, job title, métier, fonction',
  establishment: 'organisation, organization, hospital, établissement, structure',
  establishmentKind: 'establishment type, type d’établissement, type de structure',
  groups: 'group, expert groups, team, teams, groupe, groupes, équipe, équipes, équipes d’experts',
  language: 'langue',
});

export const findProfession = createVocabulary<Profession>({
  doctor: 'physician, dr, gp, médecin, docteur, médecin généraliste, praticien hospitalier',
  nurse: 'infirmier, infirmière, infirmier(e), infirmier(ère), infirmier ou infirmière, ide, idec',
  midwife: 'sage-femme, maïeuticien',
  pharmacist: 'pharmacien, pharmacienne, pharmacien ou pharmacienne',
  physiotherapist: 'kiné, kinésithérapeute, masseur-kinésithérapeute',
  radiographer:
    'manipulateur radio, manipulatrice radio, manipulateur ou manipulatrice radio, merm',
  other: 'other profession, autre, autre profession, aide-soignant, aide-soignante',
});

export const findEstablishmentKind = createVocabulary<Establishment['kind']>({
  hospital: 'clinic, hôpital, clinique, sanitaire',
  medicoSocial: 'care home, nursing home, ehpad',
  independent: 'independent practice, practice, libéral, cabinet, cabinet libéral',
});

export const findLanguage = createVocabulary<Language>({
  en: 'english, anglais',
  fr: 'french, français',
});
