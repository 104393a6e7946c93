import { parseTypedDate, parseTypedTime, type FieldErrors } from '@tele/contract/common';
import { isFutureOnset, type StrokeDetails } from '@tele/contract/requests';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import type { Timestamp } from '../../../sync/server-clock';

export type OnsetKind = StrokeDetails['onsetKind'];

export interface OnsetFormValues {
  onsetKind: OnsetKind | null;
  onsetDate: string;
  onsetTime: string;
  /** The instant that the two texts were filled from. It applies until either one is edited. */
  pickedOnset?: { onsetAt: string; onsetDate: string; onsetTime: string };
  /** When the onset was chosen, to tell at Send whether the clock was wrong then. */
  onsetTimestamp?: Timestamp;
  /** Restored from a flagged alert. It applies until the onset is chosen again. */
  wasClockChanged?: boolean;
}

export function formatOnsetDate(date: Date): string {
  return format(date, 'dd/MM/yyyy');
}

/** The instant is kept, because local time is ambiguous on the night that clocks go back. */
export function buildPickedOnset(onset: Date): Omit<OnsetFormValues, 'onsetKind'> {
  const texts = { onsetDate: formatOnsetDate(onset), onsetTime: format(onset, 'HH:mm') };
  return { ...texts, pickedOnset: { ...texts, onsetAt: onset.toISOString() } };
}

export function parseOnset(
  { onsetDate, onsetTime, pickedOnset }: OnsetFormValues,
  now: Date,
): string | undefined {
  if (pickedOnset?.onsetDate === onsetDate && pickedOnset.onsetTime === onsetTime) {
    return pickedOnset.onsetAt;
  }
  const { date } = parseTypedDate(onsetDate, now);
  const time = parseTypedTime(onsetTime);
  return date && time ? set(parseISO(date), time).toISOString() : undefined;
}

export function findOnsetErrors(form: OnsetFormValues, now: Date): Partial<FieldErrors> {
  const onsetAt = parseOnset(form, now);
  const timeFormatError = parseTypedTime(form.onsetTime) ? undefined : 'invalidTime';
  return {
    onsetDate: parseTypedDate(form.onsetDate, now).error,
    onsetTime: onsetAt && isFutureOnset(onsetAt, now) ? 'futureDate' : timeFormatError,
  };
}
