import { defineStrings } from '../../i18n/strings';

export const notificationStrings = defineStrings({
  en: {
    categories: {
      urgentRequests: 'Urgent requests',
      requests: 'Other requests',
      replies: 'Replies',
      messages: 'Messages',
      calls: 'Calls',
    },
    alwaysOnDuringDuty: 'Always on while you are on duty',
    turnedOff: 'Notifications are off on this device.',
    silenced: 'Urgent alerts have no sound on this device.',
    blockedInBrowser: 'Notifications are off. Allow them in this browser’s site settings.',
    turnOn: 'Turn on',
  },
  fr: {
    categories: {
      urgentRequests: 'Demandes urgentes',
      requests: 'Autres demandes',
      replies: 'Réponses',
      messages: 'Messages',
      calls: 'Appels',
    },
    alwaysOnDuringDuty: 'Toujours activées pendant votre garde',
    turnedOff: 'Les notifications sont désactivées sur cet appareil.',
    silenced: 'Les alertes urgentes sont muettes sur cet appareil.',
    blockedInBrowser:
      'Les notifications sont désactivées. Autorisez-les pour ce site dans le navigateur.',
    turnOn: 'Activer',
  },
});

export const notificationErrorLabels = defineStrings({
  en: { cannotMuteOnDuty: 'Urgent requests cannot be muted while you are on duty.' },
  fr: { cannotMuteOnDuty: 'Les demandes urgentes restent activées pendant votre garde.' },
});
