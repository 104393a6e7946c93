import { MAX_STAFF_FILE_BYTES, MAX_STAFF_ROW_COUNT, type StaffColumn } from '@tele/contract/admin';
import type { Language } from '@tele/contract/common';
import { defineStrings } from '../../../i18n/strings';

type Details = Record<string, string>;

export const staffImportStrings = defineStrings({
  en: {
    title: 'Staff import',
    summary: 'Create accounts from a CSV file',
    intro:
      'Save the staff list from your spreadsheet as CSV, with one person on each row. You see a preview before anything changes.',
    requiredColumns: 'Required columns',
    requiredColumnsHelp: 'Name (or First name and Last name), Email, Profession, Establishment',
    optionalColumns: 'Optional columns',
    optionalColumnsHelp:
      'Identifier, Phone, Language, Groups (separated by |), and Establishment type to create missing establishments',
    existingAccounts: 'Existing accounts',
    existingAccountsHelp: 'They are updated. Nobody is disabled or removed from a group.',
    chooseFile: 'Choose a CSV file',
    chooseAnotherFile: 'Choose another file',
    confirm: 'Import and send invitations',
    statuses: {
      invalid:
        'Nothing can be imported until these rows are corrected. Edit the file, then choose it again.',
      ready: 'This is a preview. Nothing has changed yet.',
      unchanged: 'This file holds nothing new.',
      imported: 'The list is imported. New users are being invited by e-mail.',
    },
    counts: { invalid: 'To correct', created: 'New', updated: 'Updated', unchanged: 'Unchanged' },
    outcomes: { invalid: 'To correct', created: 'New', updated: 'Updated' },
    newEstablishments: 'New establishments',
    ignoredColumns: 'Ignored columns',
    row: (rowNumber: number) => `Row ${rowNumber}`,
    cell: (column: string, value: string) => (value ? `${column} “${value}”:` : `${column}:`),
    columns: {
      identifier: 'Identifier',
      name: 'Name',
      firstName: 'First name',
      lastName: 'Last name',
      email: 'Email',
      phone: 'Phone',
      profession: 'Profession',
      establishment: 'Establishment',
      establishmentKind: 'Establishment type',
      groups: 'Groups',
      language: 'Language',
    },
  },
  fr: {
    title: 'Import du personnel',
    summary: 'Créer des comptes depuis un fichier CSV',
    intro:
      'Enregistrez la liste du personnel au format CSV depuis votre tableur, une personne par ligne. Un aperçu s’affiche avant toute modification.',
    requiredColumns: 'Colonnes obligatoires',
    requiredColumnsHelp: 'Nom et Prénom (ou Nom complet), E-mail, Profession, Établissement',
    optionalColumns: 'Colonnes facultatives',
    optionalColumnsHelp:
      'Identifiant, Téléphone, Langue, Équipes (séparées par |), et Type d’établissement pour créer les établissements manquants',
    existingAccounts: 'Comptes existants',
    existingAccountsHelp: 'Ils sont mis à jour. Personne n’est désactivé ni retiré d’une équipe.',
    chooseFile: 'Choisir un fichier CSV',
    chooseAnotherFile: 'Choisir un autre fichier',
    confirm: 'Importer et inviter',
    statuses: {
      invalid:
        'Rien ne peut être importé tant que ces lignes ne sont pas corrigées. Modifiez le fichier, puis choisissez-le à nouveau.',
      ready: 'Ceci est un aperçu. Rien n’est encore modifié.',
      unchanged: 'Ce fichier ne contient rien de nouveau.',
      imported: 'La liste est importée. Les invitations sont en cours d’envoi.',
    },
    counts: {
      invalid: 'À corriger',
      created: 'Nouveaux',
      updated: 'Modifiés',
      unchanged: 'Inchangés',
    },
    outcomes: { invalid: 'À corriger', created: 'Nouveau', updated: 'Modifié' },
    newEstablishments: 'Nouveaux établissements',
    ignoredColumns: 'Colonnes ignorées',
    row: (rowNumber) => `Ligne ${rowNumber}`,
    cell: (column, value) => (value ? `${column} « ${value} » :` : `${column} :`),
    columns: {
      identifier: 'Identifiant',
      name: 'Nom',
      firstName: 'Prénom',
      lastName: 'Nom',
      email: 'E-mail',
      phone: 'Téléphone',
      profession: 'Profession',
      establishment: 'Établissement',
      establishmentKind: 'Type d’établissement',
      groups: 'Équipes',
      language: 'Langue',
    },
  },
});

function translateColumns(language: Language, columns = ''): string {
  const names = staffImportStrings[language].columns;
  return columns.replace(/\w+/g, (column) => names[column as StaffColumn]);
}

const MAX_FILE_MEGABYTES = MAX_STAFF_FILE_BYTES / 1024 / 1024;

export const staffImportErrorLabels = defineStrings({
  en: {
    staffFileTooLarge: `The file is larger than ${MAX_FILE_MEGABYTES} MB. Split it, or remove unused columns.`,
    staffListEmpty: 'The file has a header row and nobody under it.',
    staffListTooLong: `The file has more than ${MAX_STAFF_ROW_COUNT} rows. Split it.`,
    staffHeaderMissing:
      'No header row was found. Save the list as CSV, with a row that names the columns.',
    staffColumnMissing: ({ columns }: Details) =>
      `These columns are missing: ${translateColumns('en', columns)}.`,
    staffColumnRepeated: ({ headers }: Details) =>
      `These columns mean the same thing: ${headers}. Keep one.`,
    staffQuoteUnbalanced: ({ rowNumber }: Details) =>
      `Row ${rowNumber} has a quotation mark that is misplaced or not closed.`,
    staffCellTooLong: ({ rowNumber }: Details) => `Row ${rowNumber} has a cell that is too long.`,
    staffRowInvalid: ({ rowNumber }: Details) =>
      `Row ${rowNumber} is no longer valid, so nothing was imported. Choose the file again.`,
    extraCells:
      'This row has more cells than the header. Put quotes around any value that holds the separator.',
    repeatedRow: 'An earlier row describes the same account.',
    sharedEmail: 'Several accounts have this address. Give this row an identifier.',
    notClinician:
      'This is the account of an administrator or an auditor. Give the clinician another identifier.',
    unknownProfession:
      'Use Doctor, Nurse, Midwife, Pharmacist, Physiotherapist, Radiographer or Other.',
    unknownEstablishment:
      'No such establishment. Correct the name, or give an Establishment type: Hospital, Medico-social or Independent.',
    unknownGroup: 'No such expert group.',
    unknownLanguage: 'Use English or French.',
  },
  fr: {
    staffFileTooLarge: `Le fichier dépasse ${MAX_FILE_MEGABYTES} Mo. Scindez-le, ou retirez les colonnes inutiles.`,
    staffListEmpty: 'Le fichier ne contient personne sous sa ligne d’en-tête.',
    staffListTooLong: `Le fichier dépasse ${MAX_STAFF_ROW_COUNT} lignes. Scindez-le.`,
    staffHeaderMissing:
      'Aucune ligne d’en-tête trouvée. Enregistrez la liste en CSV, avec une ligne qui nomme les colonnes.',
    staffColumnMissing: ({ columns }) =>
      `Il manque ces colonnes : ${translateColumns('fr', columns)}.`,
    staffColumnRepeated: ({ headers }) =>
      `Ces colonnes font double emploi : ${headers}. Gardez-en une.`,
    staffQuoteUnbalanced: ({ rowNumber }) =>
      `La ligne ${rowNumber} contient un guillemet mal placé ou non fermé.`,
    staffCellTooLong: ({ rowNumber }) => `La ligne ${rowNumber} contient une cellule trop longue.`,
    staffRowInvalid: ({ rowNumber }) =>
      `La ligne ${rowNumber} n’est plus valide : rien n’a été importé. Choisissez à nouveau le fichier.`,
    extraCells:
      'Cette ligne a plus de cellules que l’en-tête. Mettez entre guillemets toute valeur qui contient le séparateur.',
    repeatedRow: 'Une ligne précédente décrit le même compte.',
    sharedEmail: 'Plusieurs comptes ont cette adresse. Indiquez un identifiant sur cette ligne.',
    notClinician:
      'C’est le compte d’un administrateur ou d’un auditeur. Donnez un autre identifiant au soignant.',
    unknownProfession:
      'Indiquez Médecin, Infirmier, Sage-femme, Pharmacien, Kinésithérapeute, Manipulateur radio ou Autre.',
    unknownEstablishment:
      'Établissement inconnu. Corrigez le nom, ou indiquez un Type d’établissement : Hôpital, Médico-social ou Libéral.',
    unknownGroup: 'Équipe d’experts inconnue.',
    unknownLanguage: 'Indiquez Français ou Anglais.',
  },
});
