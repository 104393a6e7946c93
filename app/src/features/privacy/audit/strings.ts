import { defineStrings } from '../../../i18n/strings';

export const auditStrings = defineStrings({
  en: {
    title: 'Audit',
    subjects: { patient: 'Patient', user: 'User' },
    patientHelp:
      'Lists who saw or changed this person’s files, in every establishment. Your searches are recorded too.',
    search: 'Search',
    searchUser: 'Name or identifier',
    noSubject: 'Search for a patient or a user',
    until: 'Go back to (DD/MM/YYYY)',
    empty: 'Nothing recorded',
    emptyHelp: 'Check the spelling and the dates.',
    noUser: 'No signed-in user',
    request: (shortId: string) => `request ${shortId}`,
    deviceTime: (time: string) => `${time} on the device`,
    previousValue: (value: string) => `previously ${value}`,
    searchedValue: (value: string) => `searched for “${value}”`,
    refusalCauses: {
      invalidCredentials: 'Wrong password',
      wrongPassword: 'Wrong password',
      invalidCode: 'Wrong code',
      signInLocked: 'Locked after too many attempts',
    },
  },
  fr: {
    title: 'Audit',
    subjects: { patient: 'Patient', user: 'Utilisateur' },
    patientHelp:
      'Indique qui a consulté ou modifié les dossiers de cette personne, dans tous les établissements. Vos recherches sont elles aussi tracées.',
    search: 'Rechercher',
    searchUser: 'Nom ou identifiant',
    noSubject: 'Recherchez un patient ou un utilisateur',
    until: 'Remonter au (JJ/MM/AAAA)',
    empty: 'Aucune trace',
    emptyHelp: 'Vérifiez l’orthographe et les dates.',
    noUser: 'Aucun utilisateur connecté',
    request: (shortId) => `demande ${shortId}`,
    deviceTime: (time) => `${time} sur l’appareil`,
    previousValue: (value) => `auparavant ${value}`,
    searchedValue: (value) => `recherche de « ${value} »`,
    refusalCauses: {
      invalidCredentials: 'Mot de passe incorrect',
      wrongPassword: 'Mot de passe incorrect',
      invalidCode: 'Code incorrect',
      signInLocked: 'Verrouillage après trop d’échecs',
    },
  },
});
