import { defineStrings } from '../../i18n/strings';

type Details = Record<string, string>;

export const adminStrings = defineStrings({
  en: {
    title: 'Admin',
    heading: 'Administration',
    noMatch: 'Nothing matches',
    noMatchHelp: 'Check the spelling, or search for fewer words.',
    discardTitle: 'Discard your changes?',
    search: 'Search by name',
    moreChoices: (count: number) => `${count} more: search to find them.`,
  },
  fr: {
    title: 'Admin',
    heading: 'Administration',
    noMatch: 'Aucun résultat',
    noMatchHelp: 'Vérifiez l’orthographe, ou cherchez avec moins de mots.',
    discardTitle: 'Supprimer vos modifications ?',
    search: 'Rechercher par nom',
    moreChoices: (count) => `${count} de plus : utilisez la recherche.`,
  },
});

export const adminErrorLabels = defineStrings({
  en: {
    invalidEmail: 'Enter an address such as name@hospital.fr.',
    invalidPhone: 'Enter one full number, such as +33 1 99 00 10 01.',
    nameTaken: 'This name is already in use.',
    identifierTaken: 'Another account has this identifier.',
    strokePhoneRequired: 'A stroke team needs a number, for alerts that cannot be delivered.',
    invitationAccepted: 'This person has already accepted the invitation.',
    isGroupMember: 'Remove this person from their expert groups first.',
    invalidUrl: 'Enter an address that starts with https://, without credentials or parameters.',
    userDisabled: 'This account is disabled.',
    lastAdministrator:
      'This is the last active administrator. Invite another, and wait until they have set their password.',
    recordInUse: 'It cannot be deleted while accounts, requests or other groups refer to it.',
    directoryFull: ({ maxCount }: Details) => `The limit of ${maxCount} is reached.`,
  },
  fr: {
    invalidEmail: 'Saisissez une adresse comme nom@hopital.fr.',
    invalidPhone: 'Saisissez un seul numéro complet, comme +33 1 99 00 10 01.',
    nameTaken: 'Ce nom est déjà utilisé.',
    identifierTaken: 'Un autre compte a cet identifiant.',
    strokePhoneRequired: 'Une équipe AVC doit avoir un numéro, pour les alertes non transmises.',
    invitationAccepted: 'Cette personne a déjà accepté l’invitation.',
    isGroupMember: 'Retirez d’abord cette personne de ses équipes d’experts.',
    invalidUrl: 'Saisissez une adresse commençant par https://, sans identifiants ni paramètres.',
    userDisabled: 'Ce compte est désactivé.',
    lastAdministrator:
      'C’est le dernier administrateur actif. Invitez-en un autre, et attendez qu’il ait choisi son mot de passe.',
    recordInUse:
      'Suppression impossible tant que des comptes, des demandes ou d’autres équipes y font référence.',
    directoryFull: ({ maxCount }) => `La limite de ${maxCount} est atteinte.`,
  },
});
