import { WHO_CITATION } from '@tele/contract/vocabulary';
import { defineStrings } from '../../i18n/strings';

export const diagnosisStrings = defineStrings({
  en: {
    placeholder: 'Search by code or words',
    partialList: 'Partial list: this build has only the most common diagnoses.',
    noMatch: 'No code matches. Try other words.',
    notLoaded: 'The code list could not be loaded.',
    remove: 'Remove diagnosis',
    citation: WHO_CITATION,
  },
  fr: {
    placeholder: 'Code ou mots-clés',
    partialList:
      'Liste partielle : cette version ne contient que les diagnostics les plus courants.',
    noMatch: 'Aucun code ne correspond. Essayez d’autres mots.',
    notLoaded: 'La liste des codes n’a pas pu être chargée.',
    remove: 'Retirer le diagnostic',
    citation: WHO_CITATION,
  },
});
