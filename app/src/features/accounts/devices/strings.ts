import { defineStrings } from '../../../i18n/strings';

export const deviceStrings = defineStrings({
  en: {
    title: 'Signed-in devices',
    help: 'Cut off a device that you have lost. If you do not recognise one, change your password too.',
    currentDevice: 'This device',
    signedInAt: 'Signed in',
    lastActiveAt: 'Last active',
    revoke: 'Cut off',
    revokeTitle: (name: string) => `Cut off “${name}”?`,
    revokeHelp:
      'It loses access and alerts at once, and erases its cases as soon as it is online. Its unsent work can be recovered only by signing in on it again.',
  },
  fr: {
    title: 'Appareils connectés',
    help: 'Révoquez un appareil perdu. Si vous n’en reconnaissez pas un, changez aussi de mot de passe.',
    currentDevice: 'Cet appareil',
    signedInAt: 'Connexion',
    lastActiveAt: 'Dernière activité',
    revoke: 'Révoquer',
    revokeTitle: (name) => `Révoquer « ${name} » ?`,
    revokeHelp:
      'Il perd aussitôt l’accès et les alertes, et efface ses dossiers dès qu’il est en ligne. Ses envois en attente ne seront récupérables qu’en vous y reconnectant.',
  },
});
