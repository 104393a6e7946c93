import { defineStrings } from '../../../i18n/strings';

export const undeliveredStrings = defineStrings({
  en: {
    title: 'NOT DELIVERED',
    callNow: 'Do not wait for this alert. Telephone the group now.',
    stillRetrying: 'The app keeps trying while it is open, and sends the alert as soon as it can.',
    noPhoneNumber: 'This group has no phone number on record. Use your emergency procedure.',
    keepTrying: 'Keep trying and go back',
    correct: 'Correct the alert',
    handledByPhone: 'Handled by phone',
    withdrawTitle: 'Withdraw this alert?',
    withdrawHelp: 'The app stops sending it, and keeps it as a draft.',
    withdraw: 'Withdraw',
    reminderTitle: 'Stroke alert NOT CONFIRMED',
    reminderBody: 'Open the app now, or telephone the group.',
    listNotice: (initials: string) => `Stroke alert NOT DELIVERED: ${initials}`,
  },
  fr: {
    title: 'NON TRANSMISE',
    callNow: 'Ne comptez pas sur cette alerte. Téléphonez à l’équipe maintenant.',
    stillRetrying:
      'Tant qu’elle est ouverte, l’application réessaie et enverra l’alerte dès que possible.',
    noPhoneNumber:
      'Aucun numéro n’est enregistré pour cette équipe. Suivez votre procédure d’urgence.',
    keepTrying: 'Continuer d’essayer et revenir',
    correct: 'Corriger l’alerte',
    handledByPhone: 'Réglé par téléphone',
    withdrawTitle: 'Retirer cette alerte ?',
    withdrawHelp: 'L’application cesse de l’envoyer et la garde en brouillon.',
    withdraw: 'Retirer',
    reminderTitle: 'Alerte AVC NON CONFIRMÉE',
    reminderBody: 'Ouvrez l’application maintenant, ou téléphonez à l’équipe.',
    listNotice: (initials) => `Alerte AVC NON TRANSMISE : ${initials}`,
  },
});
