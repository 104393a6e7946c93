import { defineStrings } from '../../i18n/strings';

export const lockStrings = defineStrings({
  en: {
    title: 'Auto-lock',
    lockNow: 'Lock now',
    delayLabels: { phone: 'After this time in the background', browser: 'After this time idle' },
    delayHint: 'Alerts still sound while the app is locked.',
    signedInAs: (name: string) => `Signed in as ${name}`,
    choosePin: 'Choose a PIN',
    choosePinHelp: 'It unlocks the app on this phone, even offline, until you sign out.',
    pin: 'Six-digit PIN',
    repeatPin: 'Repeat the PIN',
    pinErrors: {
      pinLength: 'Enter six digits.',
      commonPin: 'Too easy to guess. Avoid sequences and repeated digits.',
    },
    pinMismatch: 'The two PINs differ.',
    wrongPin: (count: number) =>
      `Wrong PIN. ${count} ${count === 1 ? 'attempt' : 'attempts'} left before you must sign in again.`,
    noPin: 'No PIN was chosen on this phone. Sign in again to continue.',
    useBiometrics: 'Unlock with fingerprint or face',
    biometricsHint: 'Not on a shared phone: anyone enrolled on it could unlock your account.',
    biometricPrompt: 'Unlock Tele-expertise',
    biometricsFailed: 'This could not be turned on. Check the phone’s settings and try again.',
    biometricsChanged:
      'The fingerprints or faces on this phone have changed. Use your PIN, then turn this on again in Profile.',
  },
  fr: {
    title: 'Verrouillage',
    lockNow: 'Verrouiller',
    delayLabels: {
      phone: 'Après ce délai en arrière-plan',
      browser: 'Après ce délai d’inactivité',
    },
    delayHint: 'Les alertes sonnent même quand l’application est verrouillée.',
    signedInAs: (name) => `Session ouverte : ${name}`,
    choosePin: 'Choisissez un code PIN',
    choosePinHelp:
      'Il déverrouille l’application sur ce téléphone, même hors ligne, jusqu’à votre déconnexion.',
    pin: 'Code PIN à six chiffres',
    repeatPin: 'Confirmez le code PIN',
    pinErrors: {
      pinLength: 'Saisissez six chiffres.',
      commonPin: 'Trop facile à deviner. Évitez les suites et les répétitions.',
    },
    pinMismatch: 'Les deux codes sont différents.',
    wrongPin: (count) =>
      `Code PIN incorrect. Encore ${count} ${count === 1 ? 'essai' : 'essais'} avant de devoir vous reconnecter.`,
    noPin: 'Aucun code PIN n’a été choisi sur ce téléphone. Reconnectez-vous pour continuer.',
    useBiometrics: 'Déverrouiller par empreinte ou visage',
    biometricsHint:
      'À éviter sur un téléphone partagé : toute personne qui y est enregistrée pourrait ouvrir votre compte.',
    biometricPrompt: 'Déverrouiller Télé-expertise',
    biometricsFailed: 'Activation impossible. Vérifiez les réglages du téléphone, puis réessayez.',
    biometricsChanged:
      'Les empreintes ou visages de ce téléphone ont changé. Utilisez votre code PIN, puis réactivez l’option dans Profil.',
  },
});
