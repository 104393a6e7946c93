import { defineStrings } from '../../../i18n/strings';

export const authenticatorStrings = defineStrings({
  en: {
    title: 'Authenticator app',
    enabled: 'On: your sign-in codes come from the app',
    disabled: 'Off: your sign-in codes come by e-mail or SMS',
    introduction:
      'An authenticator app gives you sign-in codes with no wait, and protects your account even if someone can read your e-mail. Enter your password to set one up.',
    scanTitle: '1. Add your account to the authenticator',
    qrCode: 'QR code to scan with the authenticator app',
    setupKey: 'Scan the QR code, or type this key',
    openApp: 'Open the authenticator on this phone',
    noApp: 'No authenticator app is installed on this phone.',
    confirmTitle: '2. Enter the code that it shows',
    turnOn: 'Turn on',
    removalHelp:
      'To go back to codes by e-mail or SMS, or to move to another authenticator, enter your password and a current code. If you have lost the authenticator, ask your administrator to reset it.',
    turnOff: 'Turn off',
  },
  fr: {
    title: 'Application d’authentification',
    enabled: 'Activée : vos codes de connexion viennent de l’application',
    disabled: 'Désactivée : vos codes arrivent par e-mail ou SMS',
    introduction:
      'Une application d’authentification fournit vos codes de connexion sans attente, et protège votre compte même si quelqu’un lit vos e-mails. Saisissez votre mot de passe pour la configurer.',
    scanTitle: '1. Ajoutez votre compte à l’application',
    qrCode: 'Code QR à scanner avec l’application d’authentification',
    setupKey: 'Scannez le code QR ou saisissez cette clé',
    openApp: 'Ouvrir l’application sur ce téléphone',
    noApp: 'Aucune application d’authentification n’est installée sur ce téléphone.',
    confirmTitle: '2. Saisissez le code affiché',
    turnOn: 'Activer',
    removalHelp:
      'Pour revenir aux codes par e-mail ou SMS, ou changer d’application, saisissez votre mot de passe et un code actuel. En cas de perte, demandez à votre administrateur de la réinitialiser.',
    turnOff: 'Désactiver',
  },
});
