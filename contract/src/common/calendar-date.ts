import { HOUR_MS } from './duration';
import { calendarDateSchema } from './schemas';
import { foldText } from './text';

export type ParsedDate =
  | { date: string; error?: undefined }
  | { date?: undefined; error: 'required' | 'invalidDate' | 'ambiguousYear' };

type DateParts = Partial<Record<'day' | 'month' | 'year', string>>;

const MONTH_NAMES = [
  ['january', 'janvier'],
  ['february', 'fevrier'],
  ['march', 'mars'],
  ['april', 'avril'],
  ['may', 'mai'],
  ['june', 'juin'],
  ['july', 'juillet'],
  ['august', 'aout'],
  ['september', 'septembre'],
  ['october', 'octobre'],
  ['november', 'novembre'],
  ['december', 'decembre'],
];

/** Matched against folded text, in which every separator is a space. */
const DATE_PATTERNS = [
  /^(?<day>\d{1,2}) (?<month>\d{1,2}) (?<year>\d{2}|\d{4})$/,
  /^(?<year>\d{4}) (?<month>\d{1,2}) (?<day>\d{1,2})$/,
  /^(?<day>\d{2})(?<month>\d{2})(?<year>(?:19|20)?\d{2})$/,
  /^(?<year>\d{4})(?<month>\d{2})(?<day>\d{2})$/,
  /^(?<day>\d{1,2})(?:er|st|nd|rd|th)? ?(?<month>[a-z]{3,}) ?(?<year>\d{2}|\d{4})$/,
  /^(?<month>[a-z]{3,}) (?<day>\d{1,2})(?:st|nd|rd|th)? (?<year>\d{4})$/,
];

const MAX_AGE_YEARS = 120;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

/** The date in the time zone that is furthest ahead, so that "today" is valid in every zone. */
export function getLatestCalendarDate(now: Date): string {
  return new Date(now.getTime() + MAX_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

/** Parses a past date in English or French into YYYY-MM-DD. Numeric dates are day-first or ISO. */
export function parseTypedDate(text: string, now: Date): ParsedDate {
  if (text.trim() === '') return { error: 'required' };
  const { day, month, year } = matchDateParts(foldText(text));
  if (!day || !month || !year) return { error: 'invalidDate' };

  const fullYear = year.length === 2 ? expandTwoDigitYear(Number(year), now) : Number(year);
  if (fullYear === undefined) return { error: 'ambiguousYear' };

  const date = [fullYear, parseMonth(month), day]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  return calendarDateSchema.safeParse(date).success ? { date } : { error: 'invalidDate' };
}

function matchDateParts(foldedText: string): DateParts {
  return DATE_PATTERNS.map((pattern) => pattern.exec(foldedText)?.groups).find(Boolean) ?? {};
}

/** Returns 0 for an unknown name and for a prefix of two months, such as "jui". */
function parseMonth(month: string): number {
  if (/^\d+$/.test(month)) return Number(month);
  const [monthNumber = 0, ...otherMatches] = MONTH_NAMES.flatMap((names, index) =>
    names.some((name) => name.startsWith(month)) ? [index + 1] : [],
  );
  return otherMatches.length === 0 ? monthNumber : 0;
}

/** Returns undefined when a living patient could have been born in either century. */
function expandTwoDigitYear(twoDigitYear: number, now: Date): number | undefined {
  const currentYear = now.getUTCFullYear();
  const candidates = [1900 + twoDigitYear, 2000 + twoDigitYear].filter(
    (year) => year <= currentYear && currentYear - year <= MAX_AGE_YEARS,
  );
  return candidates.length === 1 ? candidates[0] : undefined;
}

/** Parses a time of day such as "14:05", "14h05", "1405", "14h" or "2:05 pm". */
export function parseTypedTime(text: string): { hours: number; minutes: number } | undefined {
  const match = /^(\d{1,2}) ?h? ?(\d{2})? ?(am|pm)?$/.exec(foldText(text));
  if (!match) return undefined;
  const [, hourText, minuteText = '0', meridiem] = match;
  const hours = Number(hourText);
  const minutes = Number(minuteText);
  if (minutes > 59 || hours > (meridiem ? 12 : 23)) return undefined;
  if (!meridiem) return { hours, minutes };
  return { hours: (hours % 12) + (meridiem === 'pm' ? 12 : 0), minutes };
}
