import {
  NIHSS_ITEMS,
  NIHSS_SCALE,
  type DermDetails,
  type NihssScores,
  type StrokeDetails,
} from '@tele/contract/requests';
import { formatLesionDuration, WHO_CITATION } from '@tele/contract/vocabulary';
import type { CaseReport } from './case-report';
import type { OptionalField } from './fields';
import { joinParts, type ReportLocale } from './locale';

/** What the requester entered. Nothing is derived from it. */
export function listClinicalFields({ request, locale }: CaseReport): OptionalField[] {
  const { question, history, diagnosis, stroke, derm } = request;
  const labels = locale.terms.request;
  return [
    { label: labels.question, value: question },
    ...(stroke ? listStrokeFields(stroke, locale) : []),
    ...(derm ? listLesionFields(derm, locale) : []),
    { label: labels.history, value: history },
    {
      label: labels.diagnosis,
      value: diagnosis && `${diagnosis.code} ${diagnosis.title}`,
      note: diagnosis ? `${diagnosis.uri}\n${WHO_CITATION}` : undefined,
    },
  ];
}

function listStrokeFields(stroke: StrokeDetails, locale: ReportLocale): OptionalField[] {
  const { language, texts } = locale;
  const labels = locale.terms.stroke;
  const { nihssScores, deficitSide, bloodPressure, glucose } = stroke;
  return [
    {
      label: labels.onsetKinds[stroke.onsetKind],
      value: locale.formatInstant(stroke.onsetAt),
      note: stroke.wasClockChanged ? labels.clockChanged : undefined,
    },
    { label: labels.nihss, value: String(stroke.nihss) },
    { label: texts.nihssItems, value: nihssScores && formatNihssScores(nihssScores, locale) },
    { label: labels.deficitSide, value: deficitSide && labels.deficitSides[deficitSide] },
    { label: labels.anticoagulant, value: labels.anticoagulantStatuses[stroke.anticoagulant] },
    { label: labels.drug, value: stroke.anticoagulantDrug },
    { label: labels.lastDose, value: stroke.lastDose },
    {
      label: labels.bloodPressure,
      value: bloodPressure && `${bloodPressure.systolic}/${bloodPressure.diastolic}`,
    },
    {
      label: labels.glucose,
      value: glucose && `${glucose.value.toLocaleString(language)} ${glucose.unit}`,
    },
    { label: labels.weight, value: stroke.weightKg?.toLocaleString(language) },
  ];
}

function formatNihssScores(scores: NihssScores, { texts }: ReportLocale): string {
  return joinParts(
    NIHSS_ITEMS.map((item) => {
      const score = scores[item] === 'untestable' ? texts.untestable : scores[item];
      return `${NIHSS_SCALE[item].code}\u00a0=\u00a0${score}`;
    }),
  );
}

function listLesionFields(
  derm: DermDetails,
  { terms, texts, language }: ReportLocale,
): OptionalField[] {
  return [
    { label: terms.lesion.site, value: derm.site },
    { label: terms.lesion.duration, value: formatLesionDuration(derm.durationDays, language) },
    { label: terms.lesion.evolving, value: derm.evolving ? texts.yes : texts.no },
  ];
}
