import type { Language } from '@tele/contract/common';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';
import { useLanguage } from './language';

/** Each function takes an ISO instant or calendar date. Months are named, so no date is ambiguous. */
interface DateFormats {
  formatDate: (iso: string) => string;
  formatMonth: (iso: string) => string;
  formatTime: (iso: string) => string;
  formatDateTime: (iso: string) => string;
  /** As short as possible while still clear at `now`. */
  formatRecentTime: (iso: string, now: Date) => string;
}

function createDateFormats(locale: typeof enGB): DateFormats {
  // parseISO reads a calendar date as local midnight, so the time zone cannot shift its day.
  const formatIso = (iso: string, pattern: string): string =>
    format(parseISO(iso), pattern, { locale });
  return {
    formatDate: (iso) => formatIso(iso, 'd MMM yyyy'),
    formatMonth: (iso) => formatIso(iso, 'MMM yyyy'),
    formatTime: (iso) => formatIso(iso, 'HH:mm'),
    formatDateTime: (iso) => formatIso(iso, 'd MMM yyyy, HH:mm'),
    formatRecentTime(iso, now) {
      if (isSameDay(parseISO(iso), now)) return formatIso(iso, 'HH:mm');
      return formatIso(iso, isSameYear(parseISO(iso), now) ? 'd MMM, HH:mm' : 'd MMM yyyy');
    },
  };
}

export const DATE_FORMATS: Record<Language, DateFormats> = {
  en: createDateFormats(enGB),
  fr: createDateFormats(fr),
};

export function useDateFormats(): DateFormats {
  return DATE_FORMATS[useLanguage()];
}
