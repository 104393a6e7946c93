import type { Language } from '../common';
import { splitDuration } from '../requests/dermatology';
import { englishVocabulary, type Vocabulary } from './english';
import { frenchVocabulary } from './french';

export const WHO_CITATION =
  'International Classification of Diseases, Eleventh Revision (ICD-11), World Health Organization (WHO) 2019, https://icd.who.int/browse11, CC BY-ND 3.0 IGO.';

/** The clinical terms that the screens and the report must word alike. */
export const vocabulary: Record<Language, Vocabulary> = {
  en: englishVocabulary,
  fr: frenchVocabulary,
};
export type { Vocabulary };

export function formatLesionDuration(days: number, language: Language): string {
  const { singularUnits, pluralUnits } = vocabulary[language].lesion;
  const { count, unit } = splitDuration(days);
  return `${count} ${(count === 1 ? singularUnits : pluralUnits)[unit]}`;
}
