import { defineStrings } from '../../../i18n/strings';

export const deletionStrings = defineStrings({
  en: {
    title: 'Your data',
    request: 'Request data deletion',
    send: 'Send request',
    deleted:
      'Support will close your account and delete your contact details, credentials and settings. Work that you have not sent by then is lost.',
    kept: 'Medical records are kept, as the law requires. They keep your name, as do your exchanges with colleagues and the access log.',
    pending: (ticketNumber: number, date: string) =>
      `Your deletion request of ${date} is with support, as ticket ${ticketNumber}.`,
  },
  fr: {
    title: 'Vos données',
    request: 'Demander la suppression de mes données',
    send: 'Envoyer la demande',
    deleted:
      'Le support fermera votre compte et supprimera vos coordonnées, identifiants et réglages. Le travail non envoyé d’ici là sera perdu.',
    kept: 'Les dossiers médicaux sont conservés, comme la loi l’exige. Ils gardent votre nom, de même que vos échanges avec vos confrères et le journal des accès.',
    pending: (ticketNumber, date) =>
      `Votre demande de suppression du ${date} est transmise au support (ticket ${ticketNumber}).`,
  },
});

export const ticketStrings = defineStrings({
  en: {
    title: 'Tickets',
    summary: 'Requests for data deletion',
    statuses: { open: 'Open', resolved: 'Resolved' },
    empty: { open: 'No open tickets', resolved: 'No resolved tickets' },
    emptyHelp: 'A ticket appears here when a user asks for their data to be deleted.',
    ticket: (ticketNumber: number) => `Ticket ${ticketNumber}`,
    openRequests: (count: number) => `Requests sent by this person that are still open: ${count}`,
    outcomes: { erased: 'Erased', dismissed: 'Dismissed' },
    erasure: {
      label: 'Erase data',
      help: 'The account is closed for good, and its contact details, credentials, settings and unsent work are erased. Medical records, messages and the audit log are kept. This cannot be undone.',
    },
    dismissal: {
      label: 'Dismiss',
      help: 'Nothing is erased, and the person is told by e-mail. Use this for a request that was withdrawn or made by mistake.',
    },
  },
  fr: {
    title: 'Tickets',
    summary: 'Demandes de suppression de données',
    statuses: { open: 'À traiter', resolved: 'Traités' },
    empty: { open: 'Aucun ticket à traiter', resolved: 'Aucun ticket traité' },
    emptyHelp: 'Un ticket apparaît ici quand un utilisateur demande la suppression de ses données.',
    ticket: (ticketNumber) => `Ticket ${ticketNumber}`,
    openRequests: (count) => `Demandes de cette personne encore en cours : ${count}`,
    outcomes: { erased: 'Données effacées', dismissed: 'Sans suite' },
    erasure: {
      label: 'Effacer les données',
      help: 'Le compte est fermé définitivement, et ses coordonnées, identifiants, réglages et travaux non envoyés sont effacés. Les dossiers médicaux, les messages et le journal d’audit sont conservés. C’est irréversible.',
    },
    dismissal: {
      label: 'Classer',
      help: 'Rien n’est effacé, et la personne en est informée par e-mail. À utiliser pour une demande retirée ou faite par erreur.',
    },
  },
});

export const ticketErrorLabels = defineStrings({
  en: { ticketResolved: 'Another administrator has already resolved this ticket.' },
  fr: { ticketResolved: 'Un autre administrateur a déjà traité ce ticket.' },
});
