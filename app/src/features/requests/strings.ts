import { vocabulary } from '@tele/contract/vocabulary';
import { defineStrings } from '../../i18n/strings';

/** The vocabulary that the list, the form and the case share. */
export const requestStrings = defineStrings({
  en: {
    newRequest: 'New request',
    ...vocabulary.en.request,
    statuses: {
      draft: 'Draft',
      queued: 'Queued',
      sent: 'Sent',
      received: 'Received',
      inProgress: 'In progress',
      answered: 'Answered',
      closed: 'Closed',
      cancelled: 'Cancelled',
    },
    /** Replaces Sent for the expert. */
    newStatus: 'New',
    urgency: 'Urgency',
    send: 'Send',
  },
  fr: {
    newRequest: 'Nouvelle demande',
    ...vocabulary.fr.request,
    statuses: {
      draft: 'Brouillon',
      queued: 'En attente d’envoi',
      sent: 'Envoyée',
      received: 'Reçue',
      inProgress: 'En cours',
      answered: 'Avis rendu',
      closed: 'Clôturée',
      cancelled: 'Annulée',
    },
    newStatus: 'Nouvelle',
    urgency: 'Urgence',
    send: 'Envoyer',
  },
});
