import { defineStrings } from '../../../i18n/strings';

const LIMB_SCORES = {
  en: [
    'No drift',
    'Drift',
    'Some effort against gravity',
    'No effort against gravity',
    'No movement',
  ],
  fr: [
    'Pas de chute',
    'Chute partielle',
    'Effort contre la pesanteur',
    'Pas d’effort contre la pesanteur',
    'Aucun mouvement',
  ],
};

/** Each item's `scores` are indexed by score. */
export const nihssStrings = defineStrings({
  en: {
    addUpItems: 'Add up the 15 items',
    typeTotal: 'Type the NIHSS total instead',
    untestable: 'Untestable',
    total: (total: number) => `NIHSS total: ${total}`,
    missingItems: (count: number) => `NIHSS: ${count} of 15 items still to score`,
    abnormalItems: 'Abnormal or untestable NIHSS items',
    items: {
      consciousness: {
        name: 'Consciousness',
        scores: ['Alert', 'Drowsy', 'Stuporous', 'Unresponsive'],
      },
      questions: { name: 'Questions (month, age)', scores: ['Both right', 'One right', 'Neither'] },
      commands: { name: 'Commands (eyes, grip)', scores: ['Both done', 'One done', 'Neither'] },
      gaze: { name: 'Gaze', scores: ['Normal', 'Partial palsy', 'Forced deviation'] },
      visualFields: {
        name: 'Visual fields',
        scores: ['Normal', 'Partial hemianopia', 'Complete hemianopia', 'Bilateral'],
      },
      face: { name: 'Facial palsy', scores: ['None', 'Minor', 'Partial', 'Complete'] },
      leftArm: { name: 'Left arm', scores: LIMB_SCORES.en },
      rightArm: { name: 'Right arm', scores: LIMB_SCORES.en },
      leftLeg: { name: 'Left leg', scores: LIMB_SCORES.en },
      rightLeg: { name: 'Right leg', scores: LIMB_SCORES.en },
      ataxia: { name: 'Limb ataxia', scores: ['Absent', 'One limb', 'Two limbs'] },
      sensation: {
        name: 'Sensation',
        scores: ['Normal', 'Mild to moderate loss', 'Severe or total loss'],
      },
      language: {
        name: 'Language',
        scores: ['Normal', 'Mild to moderate aphasia', 'Severe aphasia', 'Mute or global'],
      },
      dysarthria: { name: 'Dysarthria', scores: ['None', 'Mild to moderate', 'Severe'] },
      extinction: {
        name: 'Extinction and inattention',
        scores: ['None', 'One modality', 'Profound, or several'],
      },
    },
  },
  fr: {
    addUpItems: 'Calculer avec les 15 items',
    typeTotal: 'Saisir plutôt le total NIHSS',
    untestable: 'Non évaluable',
    total: (total) => `Total NIHSS : ${total}`,
    missingItems: (count) => `NIHSS : encore ${count} sur 15 items à coter`,
    abnormalItems: 'Items NIHSS anormaux ou non évaluables',
    items: {
      consciousness: { name: 'Vigilance', scores: ['Normale', 'Somnolence', 'Stupeur', 'Coma'] },
      questions: {
        name: 'Questions (mois, âge)',
        scores: ['Deux exactes', 'Une exacte', 'Aucune'],
      },
      commands: { name: 'Ordres (yeux, poing)', scores: ['Deux exécutés', 'Un exécuté', 'Aucun'] },
      gaze: {
        name: 'Oculomotricité',
        scores: ['Normale', 'Paralysie partielle', 'Déviation forcée'],
      },
      visualFields: {
        name: 'Champ visuel',
        scores: ['Normal', 'Hémianopsie partielle', 'Hémianopsie complète', 'Bilatérale'],
      },
      face: { name: 'Paralysie faciale', scores: ['Absente', 'Mineure', 'Partielle', 'Complète'] },
      leftArm: { name: 'Membre supérieur gauche', scores: LIMB_SCORES.fr },
      rightArm: { name: 'Membre supérieur droit', scores: LIMB_SCORES.fr },
      leftLeg: { name: 'Membre inférieur gauche', scores: LIMB_SCORES.fr },
      rightLeg: { name: 'Membre inférieur droit', scores: LIMB_SCORES.fr },
      ataxia: { name: 'Ataxie', scores: ['Absente', 'Un membre', 'Deux membres'] },
      sensation: {
        name: 'Sensibilité',
        scores: ['Normale', 'Déficit léger à modéré', 'Déficit sévère ou total'],
      },
      language: {
        name: 'Langage',
        scores: [
          'Normal',
          'Aphasie légère à modérée',
          'Aphasie sévère',
          'Mutisme, aphasie globale',
        ],
      },
      dysarthria: { name: 'Dysarthrie', scores: ['Absente', 'Légère à modérée', 'Sévère'] },
      extinction: {
        name: 'Extinction, négligence',
        scores: ['Absente', 'Une modalité', 'Sévère, ou plusieurs'],
      },
    },
  },
});
