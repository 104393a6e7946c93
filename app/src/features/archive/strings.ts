import { MAX_SERIES_FRAME_COUNT } from '@tele/contract/archive';
import { defineStrings } from '../../i18n/strings';

type Details = Record<string, string>;

function formatImageCount(count: number): string {
  return `${count} ${count === 1 ? 'image' : 'images'}`;
}

export const archiveStrings = defineStrings({
  en: {
    archiveImport: 'Archive import',
    notLinked: 'Archive not linked for your establishment',
    notLinkedHelp: 'A platform administrator can link it. You can still attach photos and files.',
    searchFields: { PatientID: 'Patient ID', AccessionNumber: 'Accession number' },
    searchBy: 'Search by',
    search: 'Search',
    searchHelp: 'Enter the whole number. Each search is recorded.',
    noStudies: 'No study found',
    noStudiesHelp: 'Check the number. A new scan can take a few minutes to reach the archive.',
    noSeries: 'This study has no series yet.',
    series: 'Series',
    untitled: 'No description',
    imageCount: formatImageCount,
    notImages: 'Not images: cannot be shown',
    overLimit: `over the limit of ${MAX_SERIES_FRAME_COUNT}`,
    alreadyAttached: 'already attached',
    attach: (count: number) => (count === 0 ? 'Attach' : `Attach ${count} series`),
    otherIdentity: 'Identity differs',
    inArchive: 'In the archive',
    mismatchHelp:
      'These images cannot be attached. If the request is wrong, correct the patient. If the archive is wrong, ask the imaging department to correct it.',
    adoptHelp:
      'If this study is of the patient in front of you, the request can take its identity.',
    adoptIdentity: 'Use the archive’s identity',
    adoptTitle: (name: string) => `Is this patient ${name}?`,
    confirmAdoption: 'Yes, use this identity',
    waiting: 'Waiting for the archive',
    importing: (percent: number) => `Importing, ${percent}%`,
    importProgress: 'Import progress',
    notImported: 'Not imported.',
    withheld: 'Withheld: the archive’s identity no longer matches this patient.',
    incomplete: (count: number) => `Incomplete series: ${count} of its files cannot be shown.`,
    refusals: {
      notImage: 'Files that are not images',
      unsupported: 'Files in an unsupported format',
      damaged: 'Damaged files',
    },
  },
  fr: {
    archiveImport: 'Import d’archive',
    notLinked: 'Archive non reliée pour votre établissement',
    notLinkedHelp:
      'Un administrateur de la plateforme peut la relier. Vous pouvez toujours joindre des photos et des fichiers.',
    searchFields: { PatientID: 'Identifiant patient', AccessionNumber: 'Numéro d’examen' },
    searchBy: 'Rechercher par',
    search: 'Rechercher',
    searchHelp: 'Saisissez le numéro complet. Chaque recherche est tracée.',
    noStudies: 'Aucun examen trouvé',
    noStudiesHelp:
      'Vérifiez le numéro. Un nouvel examen peut mettre quelques minutes à arriver dans l’archive.',
    noSeries: 'Cet examen n’a pas encore de série.',
    series: 'Série',
    untitled: 'Sans description',
    imageCount: formatImageCount,
    notImages: 'Pas des images : affichage impossible',
    overLimit: `au-delà de la limite de ${MAX_SERIES_FRAME_COUNT}`,
    alreadyAttached: 'déjà jointe',
    attach: (count) => (count === 0 ? 'Joindre' : `Joindre ${count} série${count > 1 ? 's' : ''}`),
    otherIdentity: 'Identité différente',
    inArchive: 'Dans l’archive',
    mismatchHelp:
      'Ces images ne peuvent pas être jointes. Si la demande est erronée, corrigez le patient. Si c’est l’archive, demandez sa correction au service d’imagerie.',
    adoptHelp:
      'Si cet examen est bien celui du patient devant vous, la demande peut reprendre son identité.',
    adoptIdentity: 'Reprendre l’identité de l’archive',
    adoptTitle: (name) => `Ce patient est-il ${name} ?`,
    confirmAdoption: 'Oui, reprendre cette identité',
    waiting: 'En attente de l’archive',
    importing: (percent) => `Import en cours, ${percent} %`,
    importProgress: 'Progression de l’import',
    notImported: 'Série non importée.',
    withheld: 'Série bloquée : l’identité de l’archive ne correspond plus à ce patient.',
    incomplete: (count) => `Série incomplète : affichage impossible pour ${count} de ses fichiers.`,
    refusals: {
      notImage: 'Fichiers qui ne sont pas des images',
      unsupported: 'Fichiers dans un format non pris en charge',
      damaged: 'Fichiers endommagés',
    },
  },
});

export const archiveErrorLabels = defineStrings({
  en: {
    archiveNotLinked: archiveStrings.en.notLinked,
    archiveUnreachable: 'The archive cannot be reached. Try again in a moment.',
    archiveTimeout: 'The archive is not answering. Try again in a moment.',
    archiveUnauthorized: 'The archive refuses the platform’s credentials. Tell your administrator.',
    archiveInvalidResponse: 'The archive’s answer cannot be used. Tell your administrator.',
    searchWildcard: 'Enter one whole number, without * ? \\ or a comma.',
    seriesIncomplete: 'The archive does not have the whole series yet. Try again in a moment.',
    tooManyFrames: ({ frameCount }: Details) =>
      `The series has ${frameCount} images, and the limit is ${MAX_SERIES_FRAME_COUNT}.`,
    instanceMismatch:
      'An image of this series carries another identity. Tell the imaging department.',
    noImages: 'The series has no image that can be shown.',
    importFailed: 'The server could not store the series. Try again.',
  },
  fr: {
    archiveNotLinked: archiveStrings.fr.notLinked,
    archiveUnreachable: 'L’archive est injoignable. Réessayez dans un instant.',
    archiveTimeout: 'L’archive ne répond pas. Réessayez dans un instant.',
    archiveUnauthorized:
      'L’archive refuse les identifiants de la plateforme. Prévenez votre administrateur.',
    archiveInvalidResponse:
      'La réponse de l’archive est inutilisable. Prévenez votre administrateur.',
    searchWildcard: 'Saisissez un seul numéro complet, sans * ? \\ ni virgule.',
    seriesIncomplete: 'L’archive n’a pas encore toute la série. Réessayez dans un instant.',
    tooManyFrames: ({ frameCount }) =>
      `La série compte ${frameCount} images, et la limite est de ${MAX_SERIES_FRAME_COUNT}.`,
    instanceMismatch:
      'Une image de cette série porte une autre identité. Prévenez le service d’imagerie.',
    noImages: 'La série ne contient aucune image affichable.',
    importFailed: 'Le serveur n’a pas pu enregistrer la série. Réessayez.',
  },
});

export const archiveTimelineLabels = defineStrings({
  en: { 'series.imported': 'Series imported', 'series.importFailed': 'Series import failed' },
  fr: {
    'series.imported': 'Série importée',
    'series.importFailed': 'Échec de l’import d’une série',
  },
});

export const archiveCommandLabels = defineStrings({
  en: { importSeries: 'Archive import', retrySeriesImport: 'Archive import' },
  fr: { importSeries: 'Import d’archive', retrySeriesImport: 'Import d’archive' },
});
