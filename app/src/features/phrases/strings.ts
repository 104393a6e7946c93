import { MAX_PHRASE_COUNT } from '@tele/contract/phrases';
import { defineStrings } from '../../i18n/strings';

export const phraseStrings = defineStrings({
  en: {
    title: 'Saved phrases',
    empty: 'Save the sentences that you often write. They are yours alone, on all your devices.',
    search: 'Search your phrases',
    noMatch: 'No phrase matches. Try other words.',
    newPhrase: 'New phrase',
    editPhrase: 'Edit phrase',
    editNamed: (text: string) => `Edit: ${text}`,
    text: 'Phrase',
    hint: 'You will reuse it for other patients, so leave out anything about this one.',
    deletePhrase: 'Delete phrase',
    deleteTitle: 'Delete this phrase on all your devices?',
    discardTitle: 'Discard your changes?',
  },
  fr: {
    title: 'Phrases types',
    empty:
      'Enregistrez les phrases que vous écrivez souvent. Elles restent personnelles, sur tous vos appareils.',
    search: 'Rechercher une phrase',
    noMatch: 'Aucune phrase ne correspond. Essayez d’autres mots.',
    newPhrase: 'Nouvelle phrase',
    editPhrase: 'Modifier la phrase',
    editNamed: (text) => `Modifier : ${text}`,
    text: 'Phrase',
    hint: 'Elle servira pour d’autres patients : n’y laissez rien qui concerne celui-ci.',
    deletePhrase: 'Supprimer la phrase',
    deleteTitle: 'Supprimer cette phrase sur tous vos appareils ?',
    discardTitle: 'Supprimer vos modifications ?',
  },
});

export const phraseErrorLabels = defineStrings({
  en: { tooManyPhrases: `You have ${MAX_PHRASE_COUNT} phrases. Delete one to add another.` },
  fr: {
    tooManyPhrases: `Vous avez ${MAX_PHRASE_COUNT} phrases. Supprimez-en une pour en ajouter une autre.`,
  },
});

export const phraseCommandLabels = defineStrings({
  en: { savePhrase: 'Saved phrase', deletePhrase: 'Deletion of a phrase' },
  fr: { savePhrase: 'Phrase type', deletePhrase: 'Suppression d’une phrase type' },
});
