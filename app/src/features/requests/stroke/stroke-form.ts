import {
  computeNihssTotal,
  strokeDetailsSchema,
  type GlucoseUnit,
  type NihssScores,
  type StrokeDetails,
} from '@tele/contract/requests';
import { buildParsedForm, parseTypedNumber, type ParsedForm } from '../../../runtime/parsed-form';
import {
  buildPickedOnset,
  findOnsetErrors,
  formatOnsetDate,
  parseOnset,
  type OnsetFormValues,
} from './onset-form';

export interface StrokeFormValues extends OnsetFormValues {
  nihssMethod: 'total' | 'items';
  nihss: string;
  nihssScores: Partial<NihssScores>;
  anticoagulant: StrokeDetails['anticoagulant'] | null;
  anticoagulantDrug: string;
  lastDose: string;
  deficitSide: NonNullable<StrokeDetails['deficitSide']> | 'unspecified';
  bloodPressure: string;
  glucose: { value: string; unit: GlucoseUnit | null };
  weightKg: string;
  callbackPhone: string;
  /** Set when the form was restored from an alert that did not go. */
  previousSentAt?: string;
}

export function createEmptyStrokeForm(now: Date): StrokeFormValues {
  return {
    onsetKind: null,
    onsetDate: formatOnsetDate(now),
    onsetTime: '',
    nihssMethod: 'total',
    nihss: '',
    nihssScores: {},
    anticoagulant: null,
    anticoagulantDrug: '',
    lastDose: '',
    deficitSide: 'unspecified',
    bloodPressure: '',
    glucose: { value: '', unit: null },
    weightKg: '',
    callbackPhone: '',
  };
}

export function convertStrokeToForm(stroke: StrokeDetails): StrokeFormValues {
  const { nihssScores, bloodPressure, glucose } = stroke;
  return {
    ...buildPickedOnset(new Date(stroke.onsetAt)),
    onsetKind: stroke.onsetKind,
    wasClockChanged: stroke.wasClockChanged,
    nihssMethod: nihssScores ? 'items' : 'total',
    nihss: String(stroke.nihss),
    nihssScores: nihssScores ?? {},
    anticoagulant: stroke.anticoagulant,
    anticoagulantDrug: stroke.anticoagulantDrug ?? '',
    lastDose: stroke.lastDose ?? '',
    deficitSide: stroke.deficitSide ?? 'unspecified',
    bloodPressure: bloodPressure ? `${bloodPressure.systolic}/${bloodPressure.diastolic}` : '',
    glucose: { value: String(glucose?.value ?? ''), unit: glucose?.unit ?? null },
    weightKg: String(stroke.weightKg ?? ''),
    callbackPhone: stroke.callbackPhone ?? '',
    previousSentAt: stroke.sentAt,
  };
}

/** `now` is the estimated server time. */
export function parseStrokeForm(form: StrokeFormValues, now: Date): ParsedForm<StrokeDetails> {
  const { nihssMethod, nihssScores } = form;
  const result = strokeDetailsSchema.safeParse({
    onsetAt: parseOnset(form, now),
    onsetKind: form.onsetKind,
    wasClockChanged: form.wasClockChanged,
    ...(nihssMethod === 'items'
      ? { nihss: computeNihssTotal(nihssScores), nihssScores }
      : { nihss: parseTypedNumber(form.nihss) }),
    anticoagulant: form.anticoagulant,
    ...readOptionalFields(form),
    sentAt: now.toISOString(),
  });
  return buildParsedForm('stroke', result, findOnsetErrors(form, now));
}

function readOptionalFields(form: StrokeFormValues): Record<string, unknown> {
  const { glucose, deficitSide } = form;
  return {
    ...(form.anticoagulant === 'yes' && {
      anticoagulantDrug: trimToUndefined(form.anticoagulantDrug),
      lastDose: trimToUndefined(form.lastDose),
    }),
    deficitSide: deficitSide === 'unspecified' ? undefined : deficitSide,
    bloodPressure: trimToUndefined(form.bloodPressure) && parseBloodPressure(form.bloodPressure),
    glucose: trimToUndefined(glucose.value) && {
      ...glucose,
      value: parseTypedNumber(glucose.value),
    },
    weightKg: trimToUndefined(form.weightKg) && parseTypedNumber(form.weightKg),
    callbackPhone: trimToUndefined(form.callbackPhone),
  };
}

function trimToUndefined(text: string): string | undefined {
  return text.trim() || undefined;
}

/** Returns null, which the schema refuses, unless `text` is two numbers such as "185/110". */
function parseBloodPressure(text: string): StrokeDetails['bloodPressure'] | null {
  const match = /^\s*(\d{1,3})[\s/.,-]+(\d{1,3})\s*$/.exec(text);
  return match && { systolic: Number(match[1]), diastolic: Number(match[2]) };
}
