import { defineStrings } from '../../../i18n/strings';

export const statusStrings = defineStrings({
  en: {
    since: { witnessed: 'Since onset', lastKnownWell: 'Since last known well' },
    arrivedLate: (delay: string, sentAt: string) =>
      `This alert arrived ${delay} late. Time of sending: ${sentAt}.`,
    waiting: 'Alert sent. Nobody has taken the case yet.',
    overdue: (duration: string) => `Still not taken after ${duration}. Telephone the group.`,
    hasCase: (name: string) => `${name} has the case.`,
    nobodyAlerted: 'No expert could be alerted. Telephone the group now.',
    nobodyOnDuty: 'Nobody was on duty in this group: telephone as well.',
    backupAlerted: (name: string) => `The backup group is alerted: ${name}.`,
    alertedExperts: 'Alerted experts',
    states: {
      taken: 'Took the case',
      opened: 'Opened it',
      push: 'Push sent',
      sms: 'SMS sent',
      pending: 'Alerting',
      none: 'In the app only',
    },
  },
  fr: {
    since: { witnessed: 'Depuis le début', lastKnownWell: 'Vu sans déficit il y a' },
    arrivedLate: (delay, sentAt) =>
      `Cette alerte est arrivée avec ${delay} de retard. Heure d’envoi : ${sentAt}.`,
    waiting: 'Alerte envoyée. Personne n’a encore pris le dossier.',
    overdue: (duration) =>
      `Toujours pas de prise en charge après ${duration}. Téléphonez à l’équipe.`,
    hasCase: (name) => `${name} a pris le dossier en charge.`,
    nobodyAlerted: 'Aucun expert n’a pu être alerté. Téléphonez à l’équipe maintenant.',
    nobodyOnDuty: 'Personne n’était de garde dans cette équipe : téléphonez aussi.',
    backupAlerted: (name) => `L’équipe de recours est alertée : ${name}.`,
    alertedExperts: 'Experts alertés',
    states: {
      taken: 'A pris le dossier',
      opened: 'A ouvert',
      push: 'Notification envoyée',
      sms: 'SMS envoyé',
      pending: 'Envoi en cours',
      none: 'Dans l’appli seulement',
    },
  },
});
