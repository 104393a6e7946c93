import { MAX_MESSAGE_LENGTH } from '@tele/contract/messages';
import { defineStrings } from '../../../i18n/strings';

export const conversationStrings = defineStrings({
  en: {
    conversation: 'Conversation',
    unavailable: 'This conversation is not available to you',
    notLoaded: 'Connect to load this conversation',
    empty: 'No messages yet',
    emptyHelp: 'Only the members of this conversation can read it.',
    today: 'Today',
    yesterday: 'Yesterday',
    newMessages: 'New messages',
    showEarlier: 'Show earlier messages',
    earlierNeedConnection: 'Earlier messages need a connection.',
    goToLatest: 'Go to the latest message',
    message: 'Message',
    send: 'Send',
    tooLong: (length: number) => `${length} characters. Shorten it to ${MAX_MESSAGE_LENGTH}.`,
    discardTitle: 'Discard this message?',
  },
  fr: {
    conversation: 'Conversation',
    unavailable: 'Cette conversation ne vous est pas accessible',
    notLoaded: 'Connectez-vous au réseau pour charger cette conversation',
    empty: 'Aucun message',
    emptyHelp: 'Seuls les membres de cette conversation peuvent la lire.',
    today: 'Aujourd’hui',
    yesterday: 'Hier',
    newMessages: 'Nouveaux messages',
    showEarlier: 'Afficher les messages précédents',
    earlierNeedConnection: 'Les messages précédents nécessitent une connexion.',
    goToLatest: 'Aller au dernier message',
    message: 'Message',
    send: 'Envoyer',
    tooLong: (length: number) => `${length} caractères. Réduisez-le à ${MAX_MESSAGE_LENGTH}.`,
    discardTitle: 'Supprimer ce message ?',
  },
});
