import { parseTypedDate, parseTypedTime } from '@tele/contract/common';
import { isFutureOnset, strokeDetailsSchema, type StrokeDetails } from '@tele/contract/requests';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { buildParsedForm, parseTypedNumber, type ParsedForm } from '../../../runtime/parsed-form';

export interface StrokeFormValues {
  onsetDate: string;
  onsetTime: string;
  onsetKind: StrokeDetails['onsetKind'] | null;
  nihss: string;
  anticoagulant: StrokeDetails['anticoagulant'] | null;
}

export function createEmptyStrokeForm(now: Date): StrokeFormValues {
  return {
    ...formatOnsetFields(now),
    onsetTime: '',
    onsetKind: null,
    nihss: '',
    anticoagulant: null,
  };
}

export function formatOnsetFields(onset: Date): Pick<StrokeFormValues, 'onsetDate' | 'onsetTime'> {
  return { onsetDate: format(onset, 'dd/MM/yyyy'), onsetTime: format(onset, 'HH:mm') };
}

export function convertStrokeToForm({
  onsetAt,
  nihss,
  ...details
}: StrokeDetails): StrokeFormValues {
  return { ...details, ...formatOnsetFields(new Date(onsetAt)), nihss: String(nihss) };
}

export function parseOnset(form: StrokeFormValues, now: Date): string | undefined {
  const { date } = parseTypedDate(form.onsetDate, now);
  const time = parseTypedTime(form.onsetTime);
  return date && time ? set(parseISO(date), time).toISOString() : undefined;
}

export function parseStrokeForm(form: StrokeFormValues, now: Date): ParsedForm<StrokeDetails> {
  const onsetAt = parseOnset(form, now);
  const result = strokeDetailsSchema.safeParse({
    ...form,
    onsetAt,
    nihss: parseTypedNumber(form.nihss),
  });
  const timeFormatError = parseTypedTime(form.onsetTime) ? undefined : 'invalidTime';
  return buildParsedForm('stroke', result, {
    onsetDate: parseTypedDate(form.onsetDate, now).error,
    onsetTime: onsetAt && isFutureOnset(onsetAt, now) ? 'futureDate' : timeFormatError,
  });
}
