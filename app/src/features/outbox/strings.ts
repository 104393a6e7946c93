import { defineStrings } from '../../i18n/strings';

export const outboxStrings = defineStrings({
  en: {
    title: 'Outbox',
    empty: 'Everything has been sent',
    emptyHelp: 'What you send without a connection waits here, and leaves when it returns.',
    show: 'Show',
    attemptCount: (count: number) => `${count} ${count === 1 ? 'attempt' : 'attempts'}`,
    reminder: 'Open the app when you have a connection, to finish sending.',
    offline: 'Offline',
    offlineSince: (time: string) => `Offline, last synced ${time}`,
    unsentCount: (count: number) => `${count} ${count === 1 ? 'item' : 'items'} not sent yet`,
    signOutWarning:
      'Unsent work waits on this device, and is sent only when you sign in here again.',
    orphanedDrafts: {
      reply: 'You have an unsent reply to a request that has left your list.',
      message: 'You have an unsent message in a conversation that has left your list.',
    },
    unsentText: 'Your unsent text',
    keep: 'Keep',
    discardTitle: 'Discard this without sending it?',
    states: {
      queued: 'Queued',
      sending: 'Sending',
      sent: 'Sent',
      failed: 'Failed',
      rejected: 'Refused',
    },
  },
  fr: {
    title: 'Boîte d’envoi',
    empty: 'Tout a été envoyé',
    emptyHelp: 'Ce que vous envoyez sans réseau attend ici, et part dès son retour.',
    show: 'Voir',
    attemptCount: (count) => `${count} ${count === 1 ? 'tentative' : 'tentatives'}`,
    reminder: 'Ouvrez l’application quand vous avez du réseau pour terminer l’envoi.',
    offline: 'Hors ligne',
    offlineSince: (time) => `Hors ligne, dernière synchronisation : ${time}`,
    unsentCount: (count) => `${count} ${count === 1 ? 'envoi' : 'envois'} en attente`,
    signOutWarning:
      'Les envois en attente restent sur cet appareil et ne partiront qu’à votre prochaine connexion ici.',
    orphanedDrafts: {
      reply: 'Vous avez une réponse non envoyée pour une demande qui a quitté votre liste.',
      message: 'Vous avez un message non envoyé dans une conversation qui a quitté votre liste.',
    },
    unsentText: 'Votre texte non envoyé',
    keep: 'Garder',
    discardTitle: 'Supprimer sans envoyer ?',
    states: {
      queued: 'En attente',
      sending: 'Envoi en cours',
      sent: 'Envoyé',
      failed: 'Échec',
      rejected: 'Refusé',
    },
  },
});
