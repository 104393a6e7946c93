import { dermDetailsSchema, type DermDetails } from '@tele/contract/requests';
import { buildParsedForm, parseTypedNumber, type ParsedForm } from '../../../runtime/parsed-form';

const DAYS_PER_UNIT = { years: 365, months: 30, weeks: 7, days: 1 };
type DurationUnit = keyof typeof DAYS_PER_UNIT;

export interface DermFormValues {
  site: string;
  duration: string;
  durationUnit: DurationUnit;
  evolving: boolean | null;
}

export const EMPTY_DERM_FORM: DermFormValues = {
  site: '',
  duration: '',
  durationUnit: 'days',
  evolving: null,
};

/** Expresses `days` in the largest unit that divides it. */
export function splitDuration(days: number): { count: number; unit: DurationUnit } {
  const units = Object.keys(DAYS_PER_UNIT) as DurationUnit[];
  const unit =
    units.find((candidate) => days > 0 && days % DAYS_PER_UNIT[candidate] === 0) ?? 'days';
  return { count: days / DAYS_PER_UNIT[unit], unit };
}

export function convertDermToForm({ durationDays, ...details }: DermDetails): DermFormValues {
  const { count, unit } = splitDuration(durationDays);
  return { ...details, duration: String(count), durationUnit: unit };
}

export function parseDermForm(form: DermFormValues): ParsedForm<DermDetails> {
  const durationDays = Math.round(
    parseTypedNumber(form.duration) * DAYS_PER_UNIT[form.durationUnit],
  );
  const isDurationValid = dermDetailsSchema.shape.durationDays.safeParse(durationDays).success;
  return buildParsedForm('derm', dermDetailsSchema.safeParse({ ...form, durationDays }), {
    duration: isDurationValid ? undefined : 'invalidDuration',
  });
}
