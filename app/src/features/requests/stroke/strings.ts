import { defineStrings } from '../../../i18n/strings';

export const strokeStrings = defineStrings({
  en: {
    title: 'Stroke',
    onsetDate: 'Onset date',
    onsetTime: 'Onset time',
    onsetKind: 'This time is',
    onsetKinds: { witnessed: 'Witnessed onset', lastKnownWell: 'Last known well' },
    lateOnsetWarning: 'Onset was more than 24 hours ago. Check the date. You can still send.',
    nihss: 'NIHSS (0–42)',
    anticoagulant: 'On anticoagulant',
    anticoagulantStatuses: { yes: 'Yes', no: 'No', unknown: 'Unknown' },
  },
  fr: {
    title: 'AVC',
    onsetDate: 'Date de début',
    onsetTime: 'Heure de début',
    onsetKind: 'Cette heure correspond à',
    onsetKinds: { witnessed: 'Début constaté', lastKnownWell: 'Dernière fois vu sans déficit' },
    lateOnsetWarning:
      'Le début remonte à plus de 24 heures. Vérifiez la date. L’envoi reste possible.',
    nihss: 'NIHSS (0–42)',
    anticoagulant: 'Sous anticoagulant',
    anticoagulantStatuses: { yes: 'Oui', no: 'Non', unknown: 'Inconnu' },
  },
});
