import type { Language } from '@tele/contract/common';
import type { ReportOptions } from '@tele/contract/reports';
import { vocabulary, type Vocabulary } from '@tele/contract/vocabulary';
import { REPORT_TEXTS, type ReportTexts } from './texts';

const LOCALE_TAGS: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR' };
/** The month is named, so that no date is ambiguous. */
const DATE_FIELDS = { day: 'numeric', month: 'short', year: 'numeric' } as const;

export interface ReportLocale extends Pick<ReportOptions, 'language' | 'timeZone'> {
  terms: Vocabulary;
  texts: ReportTexts;
  formatDate: (calendarDate: string) => string;
  /** Includes the UTC offset, which can change between two events of one case. */
  formatInstant: (instant: string) => string;
}

export function createReportLocale({ language, timeZone }: ReportOptions): ReportLocale {
  const tag = LOCALE_TAGS[language];
  const dateFormat = new Intl.DateTimeFormat(tag, { ...DATE_FIELDS, timeZone: 'UTC' });
  const instantFormat = new Intl.DateTimeFormat(tag, {
    ...DATE_FIELDS,
    hour: '2-digit',
    minute: '2-digit',
    timeZone,
    timeZoneName: 'shortOffset',
  });
  return {
    language,
    timeZone,
    terms: vocabulary[language],
    texts: REPORT_TEXTS[language],
    formatDate: (calendarDate) => dateFormat.format(new Date(calendarDate)),
    formatInstant: (instant) => instantFormat.format(new Date(instant)),
  };
}

/** Joins the parts that are present into one line. */
export function joinParts(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
