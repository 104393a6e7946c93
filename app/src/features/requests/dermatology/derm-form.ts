import {
  DAYS_PER_UNIT,
  dermDetailsSchema,
  splitDuration,
  type DermDetails,
  type DurationUnit,
} from '@tele/contract/requests';
import { buildParsedForm, parseTypedNumber, type ParsedForm } from '../../../runtime/parsed-form';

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
