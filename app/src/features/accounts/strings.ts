import { MIN_PASSWORD_LENGTH } from '@tele/contract/accounts';
import { defineStrings } from '../../i18n/strings';

export const accountErrorLabels = defineStrings({
  en: {
    passwordTooShort: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    commonPassword: 'This password is too easy to guess. Try three or four unrelated words.',
    authenticatorEnrolled: 'An authenticator app is already set up.',
    enrolmentExpired: 'This QR code has expired. Go back and start again.',
  },
  fr: {
    passwordTooShort: `Utilisez au moins ${MIN_PASSWORD_LENGTH} caractères.`,
    commonPassword:
      'Ce mot de passe est trop facile à deviner. Essayez trois ou quatre mots sans rapport.',
    authenticatorEnrolled: 'Une application d’authentification est déjà configurée.',
    enrolmentExpired: 'Ce code QR a expiré. Revenez en arrière pour recommencer.',
  },
});
