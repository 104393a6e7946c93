import type { Vocabulary } from './english';

export const frenchVocabulary: Vocabulary = {
  request: {
    type: 'Type',
    types: {
      generic: 'Avis général',
      stroke: 'Alerte AVC',
      derm: 'Dermatologie',
      oncoderm: 'Oncodermatologie',
    },
    expertGroup: 'Équipe d’experts',
    urgencies: { routine: 'Non urgent', urgent: 'Urgent' },
    consent: 'Consentement',
    consents: {
      patient: 'Le patient a donné son accord',
      representative: 'Un représentant a donné son accord',
      emergency: 'L’urgence a empêché de le recueillir',
    },
    question: 'Question clinique',
    history: 'Antécédents',
    diagnosis: 'Diagnostic (CIM-11)',
    conclusion: 'Conclusion',
    conclusions: {
      advice: 'Conseil',
      transfer: 'Transfert',
      followUp: 'Suivi',
      none: 'Sans suite',
    },
  },
  patient: {
    sexes: { F: 'Femme', M: 'Homme', U: 'Inconnu' },
    localId: 'Identifiant local du patient',
    provisional: 'Identité provisoire',
  },
  lesion: {
    site: 'Siège de la lésion',
    duration: 'Présente depuis',
    singularUnits: { days: 'jour', weeks: 'semaine', months: 'mois', years: 'an' },
    pluralUnits: { days: 'jours', weeks: 'semaines', months: 'mois', years: 'ans' },
    evolving: 'Lésion évolutive',
  },
  stroke: {
    onsetKinds: { witnessed: 'Début constaté', lastKnownWell: 'Dernière fois vu sans déficit' },
    clockChanged:
      'Confirmez l’heure de début : l’horloge de l’expéditeur était peut-être déréglée.',
    nihss: 'NIHSS (0–42)',
    anticoagulant: 'Sous anticoagulant',
    anticoagulantStatuses: { yes: 'Oui', no: 'Non', unknown: 'Inconnu' },
    drug: 'Médicament',
    lastDose: 'Dernière prise',
    deficitSide: 'Côté du déficit',
    deficitSides: { left: 'Gauche', right: 'Droit', both: 'Bilatéral', unspecified: 'Non précisé' },
    bloodPressure: 'Pression artérielle (mmHg)',
    glucose: 'Glycémie',
    weight: 'Poids (kg)',
  },
  professions: {
    doctor: 'Médecin',
    nurse: 'Infirmier ou infirmière',
    midwife: 'Sage-femme',
    pharmacist: 'Pharmacien ou pharmacienne',
    physiotherapist: 'Kinésithérapeute',
    radiographer: 'Manipulateur ou manipulatrice radio',
    other: 'Autre profession',
  },
  photoViews: { overview: 'Vue large', midRange: 'Mi-distance', closeUp: 'Gros plan' },
};
