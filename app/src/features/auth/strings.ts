import { defineStrings } from '../../i18n/strings';

export const authStrings = defineStrings({
  en: {
    signIn: 'Sign in',
    audience: 'For health professionals with an account on the regional platform.',
    identifier: 'Identifier',
    password: 'Password',
    showCharacters: 'Show characters',
    hideCharacters: 'Hide characters',
    continue: 'Continue',
    codeTitle: 'Enter your code',
    code: 'Six-digit code',
    codeSources: {
      mail: 'We have sent a code to your e-mail address.',
      sms: 'We have sent a code to your phone by SMS.',
      totp: 'Open your authenticator app to get the code.',
    },
    resendCode: 'Send a new code',
    codeResent: 'A new code is on its way. The previous one no longer works.',
    unreachable: 'Cannot reach sign-in, try again',
    sessionExpired: 'Your session has ended. Sign in again: your drafts and unsent work are kept.',
    locked: 'Locked',
    lockedHelp: 'Enter your password to continue, even offline.',
    endSessionTitle: 'End this session?',
    endSession: 'End session',
    endSessionHelp:
      'Alerts stop on this device, and signing in again needs a connection. Drafts and unsent work wait here for their author.',
    unlock: 'Unlock',
    wrongPassword: 'Wrong password. Try again.',
    useOtherAccount: 'Sign in again, or as someone else',
    storageError: 'Your saved work could not be opened',
    storageErrorHelp: 'Nothing has been changed or deleted. Try again.',
  },
  fr: {
    signIn: 'Se connecter',
    audience: 'Pour les professionnels de santé ayant un compte sur la plateforme régionale.',
    identifier: 'Identifiant',
    password: 'Mot de passe',
    showCharacters: 'Afficher les caractères',
    hideCharacters: 'Masquer les caractères',
    continue: 'Continuer',
    codeTitle: 'Saisissez votre code',
    code: 'Code à six chiffres',
    codeSources: {
      mail: 'Nous avons envoyé un code à votre adresse e-mail.',
      sms: 'Nous vous avons envoyé un code par SMS.',
      totp: 'Ouvrez votre application d’authentification pour obtenir le code.',
    },
    resendCode: 'Envoyer un nouveau code',
    codeResent: 'Un nouveau code a été envoyé. Le précédent n’est plus valable.',
    unreachable: 'Service de connexion injoignable, réessayez',
    sessionExpired:
      'Votre session a pris fin. Reconnectez-vous : vos brouillons et envois en attente sont conservés.',
    locked: 'Verrouillé',
    lockedHelp: 'Saisissez votre mot de passe pour continuer, même hors ligne.',
    endSessionTitle: 'Fermer cette session ?',
    endSession: 'Fermer la session',
    endSessionHelp:
      'Les alertes cessent sur cet appareil, et il faudra du réseau pour se reconnecter. Les brouillons et envois en attente restent ici pour leur auteur.',
    unlock: 'Déverrouiller',
    wrongPassword: 'Mot de passe incorrect. Réessayez.',
    useOtherAccount: 'Se reconnecter ou changer de compte',
    storageError: 'Impossible d’ouvrir votre travail enregistré',
    storageErrorHelp: 'Rien n’a été modifié ni supprimé. Réessayez.',
  },
});

export const authErrorLabels = defineStrings({
  en: {
    invalidCredentials: 'Wrong identifier or password.',
    invalidCode: 'Wrong code. Check it and try again.',
    sixDigits: 'Enter the six digits of the code.',
    challengeExpired: 'This code has expired. Go back and sign in again.',
    signInLocked: 'Too many failed attempts. Sign-in is locked for 15 minutes.',
    tooManyCodes: 'Too many codes have been sent. Use the last one, or try again in 10 minutes.',
    codeNotDelivered: 'The code could not be sent. Try again.',
  },
  fr: {
    invalidCredentials: 'Identifiant ou mot de passe incorrect.',
    invalidCode: 'Code incorrect. Vérifiez-le, puis réessayez.',
    sixDigits: 'Saisissez les six chiffres du code.',
    challengeExpired: 'Ce code a expiré. Revenez en arrière pour vous reconnecter.',
    signInLocked: 'Trop d’échecs. La connexion est bloquée pendant 15 minutes.',
    tooManyCodes:
      'Trop de codes ont été envoyés. Utilisez le dernier ou réessayez dans 10 minutes.',
    codeNotDelivered: 'Le code n’a pas pu être envoyé. Réessayez.',
  },
});
