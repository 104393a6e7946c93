import { defineStrings } from '../../../i18n/strings';

export const listStrings = defineStrings({
  en: {
    title: 'Messages',
    search: 'Search conversations',
    selectConversation: 'Select a conversation',
    empty: 'No conversations yet',
    emptyHelp: 'Write to any colleague in the region with New message.',
    noMatch: 'No conversation matches',
    noMatchHelp: 'To search the whole directory, choose New message.',
    notLoaded: 'Connect to load your conversations',
    draftPrefix: 'Draft: ',
    you: 'You',
    senderPrefix: (name: string) => `${name}: `,
  },
  fr: {
    title: 'Messages',
    search: 'Rechercher une conversation',
    selectConversation: 'Sélectionnez une conversation',
    empty: 'Aucune conversation',
    emptyHelp: 'Écrivez à un collègue de la région avec Nouveau message.',
    noMatch: 'Aucune conversation ne correspond',
    noMatchHelp: 'Pour chercher dans tout l’annuaire, choisissez Nouveau message.',
    notLoaded: 'Connectez-vous au réseau pour charger vos conversations',
    draftPrefix: 'Brouillon : ',
    you: 'Vous',
    senderPrefix: (name: string) => `${name} : `,
  },
});
