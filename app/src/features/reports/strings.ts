import { defineStrings } from '../../i18n/strings';

export const reportStrings = defineStrings({
  en: {
    report: 'Report',
    help: 'The file names the patient and leaves the app. Keep it only in the patient’s record. Each download is logged.',
    formats: {
      pdf: { title: 'PDF report', subtitle: 'To read, print or file' },
      fhir: { title: 'FHIR R4 bundle', subtitle: 'To import into a patient record system' },
    },
  },
  fr: {
    report: 'Compte rendu',
    help: 'Le fichier nomme le patient et sort de l’application. Ne le conservez que dans le dossier du patient. Chaque téléchargement est tracé.',
    formats: {
      pdf: { title: 'Compte rendu PDF', subtitle: 'À lire, imprimer ou classer' },
      fhir: { title: 'Bundle FHIR R4', subtitle: 'À importer dans un dossier patient informatisé' },
    },
  },
});
