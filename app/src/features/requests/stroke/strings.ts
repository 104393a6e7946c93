import { vocabulary } from '@tele/contract/vocabulary';
import { defineStrings } from '../../../i18n/strings';

export const strokeStrings = defineStrings({
  en: {
    title: 'Stroke',
    estimatedAge: 'Identity unknown? Tap the estimated age',
    provisionalLastName: 'Unknown',
    changeIdentity: 'Change the identity',
    onsetQuestions: {
      witnessed: 'Witnessed onset, how long ago?',
      lastKnownWell: 'Or last known well, how long ago?',
    },
    onsetRequired: 'Choose one of the two times.',
    otherTime: 'Time…',
    onsetDate: 'Date',
    onsetTime: 'Time',
    wasYesterday: 'It was yesterday',
    ...vocabulary.en.stroke,
    lateOnsetWarning: 'Onset was more than 24 hours ago. Check the date. You can still send.',
    lastDoseHint: 'When, and how much',
    optionalTitle: 'If you have them (optional)',
    bloodPressureHint: 'Such as 150/90',
    glucoseUnit: 'Glucose unit',
    callbackPhone: 'Callback number',
  },
  fr: {
    title: 'AVC',
    estimatedAge: 'Identité inconnue ? Touchez l’âge estimé',
    provisionalLastName: 'Inconnu',
    changeIdentity: 'Modifier l’identité',
    onsetQuestions: {
      witnessed: 'Début constaté il y a',
      lastKnownWell: 'Ou vu sans déficit il y a',
    },
    onsetRequired: 'Indiquez l’un des deux horaires.',
    otherTime: 'Heure…',
    onsetDate: 'Date',
    onsetTime: 'Heure',
    wasYesterday: 'C’était hier',
    ...vocabulary.fr.stroke,
    lateOnsetWarning:
      'Le début remonte à plus de 24 heures. Vérifiez la date. L’envoi reste possible.',
    lastDoseHint: 'Quand, et quelle dose',
    optionalTitle: 'Si vous en disposez (facultatif)',
    bloodPressureHint: 'Par exemple 150/90',
    glucoseUnit: 'Unité de la glycémie',
    callbackPhone: 'Numéro de rappel',
  },
});
