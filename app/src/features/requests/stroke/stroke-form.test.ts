import {
  NIHSS_ITEMS,
  NIHSS_SCALE,
  strokeDetailsSchema,
  type StrokeDetails,
} from '@tele/contract/requests';
import { mapValues } from 'es-toolkit/object';
import { buildPickedOnset } from './onset-form';
import {
  convertStrokeToForm,
  createEmptyStrokeForm,
  parseStrokeForm,
  type StrokeFormValues,
} from './stroke-form';

const NOW = new Date(2026, 2, 14, 15, 0);
const MAX_SCORES = mapValues(NIHSS_SCALE, ({ maxScore }) => maxScore);

function parseWith(overrides: Partial<StrokeFormValues>) {
  const required = {
    onsetKind: 'witnessed',
    onsetTime: '14h05',
    nihss: '12',
    anticoagulant: 'no',
  } as const;
  return parseStrokeForm({ ...createEmptyStrokeForm(NOW), ...required, ...overrides }, NOW);
}

test('onset, NIHSS and anticoagulant have no default', () => {
  expect(Object.keys(parseStrokeForm(createEmptyStrokeForm(NOW), NOW).errors)).toEqual(
    expect.arrayContaining(['stroke.onsetKind', 'stroke.nihss', 'stroke.anticoagulant']),
  );
});

test('a time typed after a quick choice replaces it', () => {
  const { value } = parseWith({ ...buildPickedOnset(NOW), onsetTime: '13:10' });
  expect(value?.onsetAt).toBe(new Date(2026, 2, 14, 13, 10).toISOString());
});

describe('NIHSS items', () => {
  test('are 15, and their maxima total 42', () => {
    expect(NIHSS_ITEMS).toHaveLength(15);
    expect(parseWith({ nihssMethod: 'items', nihssScores: MAX_SCORES }).value?.nihss).toBe(42);
  });

  test('add nothing when untestable', () => {
    const nihssScores = { ...MAX_SCORES, leftArm: 'untestable', dysarthria: 'untestable' } as const;
    expect(parseWith({ nihssMethod: 'items', nihssScores }).value?.nihss).toBe(36);
  });

  test('must all be scored', () => {
    const { errors } = parseWith({
      nihssMethod: 'items',
      nihssScores: { ...MAX_SCORES, gaze: undefined },
    });
    expect(errors['stroke.nihssScores.gaze']).toBe('required');
  });

  test.each([
    ['a score above its maximum', { gaze: 3, face: 2 }, 42],
    ['an untestable item that cannot be', { gaze: 'untestable' }, 40],
    ['a total that is not their sum', {}, 41],
  ])('are refused with %s', (_description, scores, nihss) => {
    const stroke = { ...parseWith({}).value, nihss, nihssScores: { ...MAX_SCORES, ...scores } };
    expect(strokeDetailsSchema.safeParse(stroke).success).toBe(false);
  });
});

test.each<[Partial<StrokeFormValues>, string, string]>([
  [{ onsetTime: '16:00' }, 'onsetTime', 'futureDate'],
  [{ nihss: '4.5' }, 'nihss', 'nihssOutOfRange'],
  [{ bloodPressure: '18/11' }, 'bloodPressure', 'invalidPressure'],
  [{ bloodPressure: '90/150' }, 'bloodPressure', 'invalidPressure'],
  [{ bloodPressure: '150' }, 'bloodPressure', 'invalidPressure'],
  [{ glucose: { value: '110', unit: 'g/L' } }, 'glucose.value', 'invalidGlucose'],
  [{ glucose: { value: '1,1', unit: null } }, 'glucose.unit', 'required'],
  [{ weightKg: '720' }, 'weightKg', 'invalidWeight'],
  [{ callbackPhone: '*21*0639981234#' }, 'callbackPhone', 'invalidCallbackPhone'],
])('%j is refused', (overrides, field, code) => {
  expect(parseWith(overrides).errors).toEqual({ [`stroke.${field}`]: code });
});

test('a drug typed before choosing "no anticoagulant" is not sent', () => {
  expect(parseWith({ anticoagulantDrug: 'Apixaban' }).value).not.toHaveProperty(
    'anticoagulantDrug',
  );
});

test('every optional value survives the return of an alert to a draft', () => {
  const stroke = parseWith({
    anticoagulant: 'yes',
    anticoagulantDrug: 'Apixaban',
    lastDose: '5 mg at 08:00',
    deficitSide: 'left',
    bloodPressure: '185 / 110',
    glucose: { value: '1,1', unit: 'g/L' },
    weightKg: '72,5',
    callbackPhone: '06 39 98 12 34',
  }).value as StrokeDetails;
  expect(stroke).toMatchObject({
    bloodPressure: { systolic: 185, diastolic: 110 },
    glucose: { value: 1.1 },
    weightKg: 72.5,
  });
  expect(parseStrokeForm(convertStrokeToForm(stroke), NOW).value).toEqual(stroke);
});

test('a form restored from a flagged alert keeps the flag', () => {
  const form = convertStrokeToForm({ ...parseWith({}).value, wasClockChanged: true });

  expect(parseStrokeForm(form, NOW).value.wasClockChanged).toBe(true);
});
