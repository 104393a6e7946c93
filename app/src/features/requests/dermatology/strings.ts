import { vocabulary } from '@tele/contract/vocabulary';
import { defineStrings } from '../../../i18n/strings';

export const dermStrings = defineStrings({
  en: {
    title: 'Lesion',
    ...vocabulary.en.lesion,
    unit: 'Unit',
  },
  fr: {
    title: 'Lésion',
    ...vocabulary.fr.lesion,
    unit: 'Unité',
  },
});
