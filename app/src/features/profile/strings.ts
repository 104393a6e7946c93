import { defineStrings } from '../../i18n/strings';

export const profileStrings = defineStrings({
  en: {
    title: 'Profile',
    language: 'Language',
    deviceLanguage: 'Automatic',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutHelp:
      'Your cases are removed from this device until you sign in again. Drafts are kept.',
  },
  fr: {
    title: 'Profil',
    language: 'Langue',
    deviceLanguage: 'Automatique',
    signOut: 'Se déconnecter',
    signOutTitle: 'Se déconnecter ?',
    signOutHelp:
      'Vos dossiers sont retirés de cet appareil jusqu’à votre prochaine connexion. Les brouillons sont conservés.',
  },
});
