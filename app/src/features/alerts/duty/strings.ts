import { defineStrings } from '../../../i18n/strings';

export const dutyStrings = defineStrings({
  en: {
    title: 'Duty',
    offDuty: 'You are off duty',
    onDuty: 'On duty until you end it',
    until: (time: string) => `On duty until ${time}`,
    goOnDuty: 'Go on duty',
    goOffDuty: 'Go off duty',
    goOffDutyAnyway: 'Go off duty anyway',
    change: 'Change',
    confirm: 'Confirm',
    ending: 'For how long?',
    endings: { open: 'Until I end it', timed: 'Until a set time' },
    endTime: 'End time',
    signInAgain: 'Sign in again',
    signOutWarning:
      'You are on duty. Signing out does not end it, and this device will stop alerting you.',
  },
  fr: {
    title: 'Garde',
    offDuty: 'Vous n’êtes pas de garde',
    onDuty: 'De garde jusqu’à nouvel ordre',
    until: (time) => `De garde jusqu’au ${time}`,
    goOnDuty: 'Prendre la garde',
    goOffDuty: 'Quitter la garde',
    goOffDutyAnyway: 'Quitter la garde quand même',
    change: 'Modifier',
    confirm: 'Confirmer',
    ending: 'Pour combien de temps ?',
    endings: { open: 'Jusqu’à nouvel ordre', timed: 'Jusqu’à une heure précise' },
    endTime: 'Heure de fin',
    signInAgain: 'Se reconnecter',
    signOutWarning:
      'Vous êtes de garde. La déconnexion n’y met pas fin, et cet appareil ne vous alertera plus.',
  },
});
