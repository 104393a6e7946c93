import { defineStrings } from '../../../i18n/strings';

export const establishmentStrings = defineStrings({
  en: {
    title: 'Establishments',
    summary: 'Sites and their image archives',
    create: 'New establishment',
    edit: 'Edit establishment',
    name: 'Name',
    kind: 'Type',
    kinds: {
      hospital: 'Hospital',
      medicoSocial: 'Medico-social',
      independent: 'Independent practice',
    },
    deletion: {
      label: 'Delete establishment',
      help: 'Only an establishment without accounts or patients can be deleted.',
    },
  },
  fr: {
    title: 'Établissements',
    summary: 'Sites et archives d’imagerie',
    create: 'Nouvel établissement',
    edit: 'Modifier l’établissement',
    name: 'Nom',
    kind: 'Type',
    kinds: { hospital: 'Hôpital', medicoSocial: 'Médico-social', independent: 'Cabinet libéral' },
    deletion: {
      label: 'Supprimer l’établissement',
      help: 'Seul un établissement sans comptes ni patients peut être supprimé.',
    },
  },
});

export const archiveLinkStrings = defineStrings({
  en: {
    title: 'Image archive',
    linked: 'Archive linked',
    notLinked: 'No archive is linked, so staff cannot import CT or MRI series.',
    link: 'Link an archive',
    change: 'Change link',
    url: 'DICOMweb address',
    urlHint: 'Such as https://pacs.hospital.example/dicom-web',
    scheme: 'Authentication',
    schemes: { none: 'None', basic: 'Password', bearer: 'Token' },
    username: 'User name',
    password: 'Password',
    token: 'Token',
    secretHint: 'Stored encrypted, and never shown again.',
    test: 'Test connection',
    results: {
      ok: 'The archive answers.',
      archiveUnreachable:
        'The server cannot reach the archive. Check the address, its certificate and the firewall.',
      archiveTimeout: 'The archive did not answer in time.',
      archiveUnauthorized: 'The archive refused the credentials.',
      archiveInvalidResponse:
        'Something answers at this address, but not as a DICOMweb service. Check the path.',
    },
    removal: {
      label: 'Remove link',
      help: 'Staff can no longer import from this archive. Series already attached to requests are kept.',
    },
  },
  fr: {
    title: 'Archive d’imagerie',
    linked: 'Archive reliée',
    notLinked:
      'Aucune archive n’est reliée : le personnel ne peut pas importer de scanner ni d’IRM.',
    link: 'Relier une archive',
    change: 'Modifier la liaison',
    url: 'Adresse DICOMweb',
    urlHint: 'Par exemple https://pacs.hopital.example/dicom-web',
    scheme: 'Authentification',
    schemes: { none: 'Aucune', basic: 'Mot de passe', bearer: 'Jeton' },
    username: 'Nom d’utilisateur',
    password: 'Mot de passe',
    token: 'Jeton',
    secretHint: 'Enregistré chiffré, et jamais réaffiché.',
    test: 'Tester la connexion',
    results: {
      ok: 'L’archive répond.',
      archiveUnreachable:
        'Le serveur ne joint pas l’archive. Vérifiez l’adresse, son certificat et le pare-feu.',
      archiveTimeout: 'L’archive n’a pas répondu à temps.',
      archiveUnauthorized: 'L’archive a refusé les identifiants.',
      archiveInvalidResponse:
        'Cette adresse répond, mais pas comme un service DICOMweb. Vérifiez le chemin.',
    },
    removal: {
      label: 'Retirer la liaison',
      help: 'Le personnel ne pourra plus importer depuis cette archive. Les séries déjà jointes aux demandes sont conservées.',
    },
  },
});
