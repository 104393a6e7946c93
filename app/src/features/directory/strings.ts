import { vocabulary } from '@tele/contract/vocabulary';
import { defineStrings } from '../../i18n/strings';

export const directoryStrings = defineStrings({
  en: {
    onDuty: 'On duty',
    nobodyOnDuty: 'Nobody on duty',
    search: 'Search the directory',
    searchHint: 'Name, profession, establishment or group',
    ownEstablishment: 'In your establishment',
    selected: 'Selected',
    noContact: 'No colleague found',
    noContactHelp:
      'Search the whole region by the first letters of a name, profession, establishment or group.',
    moreContacts: 'There are more. Add a word to narrow the search.',
    professions: vocabulary.en.professions,
  },
  fr: {
    onDuty: 'De garde',
    nobodyOnDuty: 'Personne de garde',
    search: 'Rechercher dans l’annuaire',
    searchHint: 'Nom, profession, établissement ou équipe',
    ownEstablishment: 'Dans votre établissement',
    selected: 'Sélectionné',
    noContact: 'Aucun collègue trouvé',
    noContactHelp:
      'Cherchez dans toute la région par les premières lettres d’un nom, d’une profession, d’un établissement ou d’une équipe.',
    moreContacts: 'Il y en a d’autres. Ajoutez un mot pour affiner la recherche.',
    professions: vocabulary.fr.professions,
  },
});
