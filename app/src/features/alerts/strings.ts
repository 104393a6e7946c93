import { defineStrings } from '../../i18n/strings';

type Details = Record<string, string>;

export const phoneStrings = defineStrings({
  en: {
    call: (name: string) => `Call ${name}`,
    cannotDial: 'This device cannot make the call. Dial the number on a telephone.',
  },
  fr: {
    call: (name) => `Appeler ${name}`,
    cannotDial: 'Cet appareil ne peut pas appeler. Composez le numéro sur un téléphone.',
  },
});

export const settingsStrings = defineStrings({
  en: {
    title: 'Notifications',
    sendTestAlert: 'Send me a test alert',
    testAlertSent:
      'That is the sound in the open app. Lock your phone: a push follows in 5 seconds, or an SMS if no push can reach you.',
  },
  fr: {
    title: 'Notifications',
    sendTestAlert: 'M’envoyer une alerte de test',
    testAlertSent:
      'Voici le son dans l’application ouverte. Verrouillez votre téléphone : une notification suit dans 5 secondes, ou à défaut un SMS.',
  },
});

export const alertErrorLabels = defineStrings({
  en: {
    lastOnDuty: ({ groupNames }: Details) => `You are the last one on duty in: ${groupNames}.`,
    sessionEndsSoon:
      'Your session ends within a day, and alerts on this device would stop with it. Sign in again, then go on duty.',
    invalidPressure: 'Enter both values in mmHg, such as 150/90.',
    invalidGlucose: 'Check the value and its unit.',
    invalidWeight: 'Enter a weight from 1 to 400 kg.',
    invalidCallbackPhone: 'Enter a phone number, such as 06 39 98 12 34.',
  },
  fr: {
    lastOnDuty: ({ groupNames }) => `Personne d’autre n’est de garde dans : ${groupNames}.`,
    sessionEndsSoon:
      'Votre session expire dans moins d’un jour, et les alertes cesseraient sur cet appareil. Reconnectez-vous, puis prenez la garde.',
    invalidPressure: 'Saisissez les deux valeurs en mmHg, par exemple 150/90.',
    invalidGlucose: 'Vérifiez la valeur et son unité.',
    invalidWeight: 'Saisissez un poids de 1 à 400 kg.',
    invalidCallbackPhone: 'Saisissez un numéro, par exemple 06 39 98 12 34.',
  },
});

export const alertTimelineLabels = defineStrings({
  en: { 'alert.escalated': ({ groupName }: Details) => `Backup group alerted: ${groupName}` },
  fr: { 'alert.escalated': ({ groupName }) => `Équipe de recours alertée : ${groupName}` },
});
