import type { CodeableConcept, Observation, Quantity } from '@medplum/fhirtypes';
import type { DermDetails, StrokeDetails } from '@tele/contract/requests';
import type { Vocabulary } from '@tele/contract/vocabulary';
import { compact } from 'es-toolkit/array';
import { joinParts } from '../locale';
import { HL7_CODE_SYSTEMS, LOINC, type EntryReference } from './entries';
import type { BundleScope } from './participants';

type Finding = Omit<Observation, 'resourceType' | 'status'>;

const LOINC_CODES = {
  nihssTotal: '72089-6',
  bloodPressure: '85354-9',
  systolic: '8480-6',
  diastolic: '8462-4',
  weight: '29463-7',
};
const VITAL_SIGNS = [
  { coding: [{ system: `${HL7_CODE_SYSTEMS}/observation-category`, code: 'vital-signs' }] },
];

export function addObservations({
  bundle,
  subject,
  request,
  locale,
}: BundleScope): EntryReference[] {
  const { stroke, derm, createdAt } = request;
  const findings = [
    ...(stroke ? listStrokeFindings(stroke, locale.terms.stroke) : []),
    ...(derm ? listLesionFindings(derm, locale.terms.lesion) : []),
  ];
  return findings.map((finding) =>
    bundle.addResource({
      resourceType: 'Observation',
      status: 'final',
      subject,
      // The form does not ask when a value was observed.
      effectivePeriod: { end: createdAt },
      ...finding,
    }),
  );
}

function listStrokeFindings(stroke: StrokeDetails, labels: Vocabulary['stroke']): Finding[] {
  const { deficitSide, bloodPressure, glucose, weightKg, lastDose } = stroke;
  return compact([
    {
      code: { text: labels.onsetKinds[stroke.onsetKind] },
      valueDateTime: stroke.onsetAt,
      ...(stroke.wasClockChanged && { note: [{ text: labels.clockChanged }] }),
    },
    { code: buildLoincConcept('nihssTotal', labels.nihss), valueInteger: stroke.nihss },
    {
      code: { text: labels.anticoagulant },
      valueString: joinParts([
        labels.anticoagulantStatuses[stroke.anticoagulant],
        stroke.anticoagulantDrug,
      ]),
    },
    lastDose && { code: { text: labels.lastDose }, valueString: lastDose },
    deficitSide && {
      code: { text: labels.deficitSide },
      valueString: labels.deficitSides[deficitSide],
    },
    bloodPressure && {
      code: buildLoincConcept('bloodPressure', labels.bloodPressure),
      category: VITAL_SIGNS,
      component: (['systolic', 'diastolic'] as const).map((name) => ({
        code: buildLoincConcept(name),
        valueQuantity: buildQuantity(bloodPressure[name], 'mm[Hg]'),
      })),
    },
    glucose && {
      code: { text: labels.glucose },
      valueQuantity: buildQuantity(glucose.value, glucose.unit),
    },
    weightKg && {
      code: buildLoincConcept('weight', labels.weight),
      category: VITAL_SIGNS,
      valueQuantity: buildQuantity(weightKg, 'kg'),
    },
  ]);
}

function listLesionFindings(derm: DermDetails, labels: Vocabulary['lesion']): Finding[] {
  return [
    { code: { text: labels.site }, valueString: derm.site },
    { code: { text: labels.duration }, valueQuantity: buildQuantity(derm.durationDays, 'd') },
    { code: { text: labels.evolving }, valueBoolean: derm.evolving },
  ];
}

function buildLoincConcept(name: keyof typeof LOINC_CODES, text?: string): CodeableConcept {
  return { coding: [{ system: LOINC, code: LOINC_CODES[name] }], text };
}

function buildQuantity(value: number, ucumCode: string): Quantity {
  return { value, unit: ucumCode, system: 'http://unitsofmeasure.org', code: ucumCode };
}
