import { vocabulary } from '@tele/contract/vocabulary';
import { defineStrings } from '../../i18n/strings';

export const patientStrings = defineStrings({
  en: {
    patient: 'Patient',
    lastName: 'Last name',
    firstName: 'First name',
    birthDate: 'Birth date',
    datePlaceholder: 'DD/MM/YYYY',
    dateHint: 'Day first: 14/03/1950, 14031950 or 14 March 1950',
    sex: 'Sex',
    ...vocabulary.en.patient,
    ageInYears: (years: number) => `${years} years`,
    ageInMonths: (months: number) => `${months} ${months === 1 ? 'month' : 'months'}`,
    estimatedAge: (years: number) => `About ${years} years old`,
    recentPatients: 'Recent patients',
    correctIdentity: 'Correct identity',
    correctionHelp: 'The experts are told of the correction, and it is recorded in the file.',
    saveCorrection: 'Save correction',
  },
  fr: {
    patient: 'Patient',
    lastName: 'Nom',
    firstName: 'Prénom',
    birthDate: 'Date de naissance',
    datePlaceholder: 'JJ/MM/AAAA',
    dateHint: 'Par exemple 14/03/1950, 14031950 ou 14 mars 1950',
    sex: 'Sexe',
    ...vocabulary.fr.patient,
    ageInYears: (years) => `${years} ans`,
    ageInMonths: (months) => `${months} mois`,
    estimatedAge: (years) => `Environ ${years} ans`,
    recentPatients: 'Patients récents',
    correctIdentity: 'Corriger l’identité',
    correctionHelp: 'Les experts sont avertis de la correction, qui est tracée dans le dossier.',
    saveCorrection: 'Enregistrer la correction',
  },
});

export const patientErrorLabels = defineStrings({
  en: { identityMismatch: 'The patient’s identity does not match the one already recorded.' },
  fr: { identityMismatch: 'L’identité du patient ne correspond pas à celle déjà enregistrée.' },
});

export const patientCommandLabels = defineStrings({
  en: { correctPatient: 'Identity correction' },
  fr: { correctPatient: 'Correction d’identité' },
});
