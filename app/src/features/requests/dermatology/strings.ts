import { defineStrings } from '../../../i18n/strings';

export const dermStrings = defineStrings({
  en: {
    title: 'Lesion',
    site: 'Lesion site',
    duration: 'Present for',
    unit: 'Unit',
    singularUnits: { days: 'day', weeks: 'week', months: 'month', years: 'year' },
    pluralUnits: { days: 'days', weeks: 'weeks', months: 'months', years: 'years' },
    evolving: 'Changing or spreading',
  },
  fr: {
    title: 'Lésion',
    site: 'Siège de la lésion',
    duration: 'Présente depuis',
    unit: 'Unité',
    singularUnits: { days: 'jour', weeks: 'semaine', months: 'mois', years: 'an' },
    pluralUnits: { days: 'jours', weeks: 'semaines', months: 'mois', years: 'ans' },
    evolving: 'Lésion évolutive',
  },
});
