import { defineStrings } from '../../i18n/strings';

export const directoryStrings = defineStrings({
  en: {
    onDuty: 'On duty',
    nobodyOnDuty: 'Nobody on duty',
    professions: {
      doctor: 'Doctor',
      nurse: 'Nurse',
      midwife: 'Midwife',
      pharmacist: 'Pharmacist',
      physiotherapist: 'Physiotherapist',
      radiographer: 'Radiographer',
      other: 'Other profession',
    },
  },
  fr: {
    onDuty: 'De garde',
    nobodyOnDuty: 'Personne de garde',
    professions: {
      doctor: 'Médecin',
      nurse: 'Infirmier ou infirmière',
      midwife: 'Sage-femme',
      pharmacist: 'Pharmacien ou pharmacienne',
      physiotherapist: 'Kinésithérapeute',
      radiographer: 'Manipulateur ou manipulatrice radio',
      other: 'Autre profession',
    },
  },
});
