import { MIN_PASSWORD_LENGTH } from '@tele/contract/accounts';
import { defineStrings } from '../../../i18n/strings';

export const passwordStrings = defineStrings({
  en: {
    change: 'Change password',
    changed: 'Your password has been changed',
    currentPassword: 'Current password',
    newPassword: 'New password',
    newPasswordHint: `At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`,
    keepPhones: 'Stay signed in on my phones',
    keepPhonesHint:
      'Otherwise all your other devices are signed out, and receive no alerts until you sign in on them again. Leave this off if someone may know your password.',
    forgot: 'Forgot your password?',
    forgotHelp: 'We will e-mail you a link to choose a new one.',
    sendLink: 'Send link',
    linkSent:
      'If this account exists, a link is on its way to its e-mail address. It is valid for one hour.',
    linkTitles: { invitation: 'Choose your password', reset: 'Choose a new password' },
    linkHelp: {
      invitation: 'You will sign in with this identifier, your password and a one-time code.',
      reset: 'All your devices will be signed out. Their drafts and unsent work are kept.',
    },
    savePassword: 'Save password',
    saved: 'Password saved',
    savedHelp: (identifier: string) =>
      `You can now sign in as ${identifier}, here or on your phone.`,
    linkExpired: 'This link no longer works',
    linkExpiredHelp:
      'It has expired or has already been used. To get a new one, choose “Forgot your password?” on the sign-in screen.',
    linkUnchecked: 'Cannot open this link',
    goToSignIn: 'Go to sign-in',
  },
  fr: {
    change: 'Changer de mot de passe',
    changed: 'Votre mot de passe a été changé',
    currentPassword: 'Mot de passe actuel',
    newPassword: 'Nouveau mot de passe',
    newPasswordHint: `Au moins ${MIN_PASSWORD_LENGTH} caractères. Quelques mots sans rapport conviennent bien.`,
    keepPhones: 'Garder mes téléphones connectés',
    keepPhonesHint:
      'Sinon, tous vos autres appareils sont déconnectés et ne reçoivent plus d’alerte jusqu’à votre reconnexion. N’activez pas cette option si quelqu’un a pu connaître votre mot de passe.',
    forgot: 'Mot de passe oublié ?',
    forgotHelp: 'Nous vous enverrons par e-mail un lien pour en choisir un nouveau.',
    sendLink: 'Envoyer le lien',
    linkSent:
      'Si ce compte existe, un lien est envoyé à son adresse e-mail. Il est valable une heure.',
    linkTitles: {
      invitation: 'Choisissez votre mot de passe',
      reset: 'Choisissez un nouveau mot de passe',
    },
    linkHelp: {
      invitation:
        'Vous vous connecterez avec cet identifiant, votre mot de passe et un code à usage unique.',
      reset:
        'Tous vos appareils seront déconnectés. Leurs brouillons et envois en attente sont conservés.',
    },
    savePassword: 'Enregistrer le mot de passe',
    saved: 'Mot de passe enregistré',
    savedHelp: (identifier) =>
      `Vous pouvez vous connecter avec l’identifiant ${identifier}, ici ou sur votre téléphone.`,
    linkExpired: 'Ce lien n’est plus valable',
    linkExpiredHelp:
      'Il a expiré ou a déjà servi. Pour en recevoir un autre, choisissez « Mot de passe oublié ? » sur l’écran de connexion.',
    linkUnchecked: 'Impossible d’ouvrir ce lien',
    goToSignIn: 'Aller à la connexion',
  },
});
