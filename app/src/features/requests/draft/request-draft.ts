import type { ErrorBody } from '@tele/contract/api';
import { collectFieldErrors } from '@tele/contract/common';
import type { ExpertGroup } from '@tele/contract/directory';
import {
  isDermatologyType,
  isQuestionMissing,
  requestContentSchema,
  type RequestContent,
  type RequestType,
} from '@tele/contract/requests';
import type { ParsedForm } from '../../../runtime/parsed-form';
import {
  convertPatientToForm,
  createEmptyPatientForm,
  parsePatientForm,
  type PatientFormValues,
} from '../../patients/patient-form';
import {
  convertDermToForm,
  EMPTY_DERM_FORM,
  parseDermForm,
  type DermFormValues,
} from '../dermatology/derm-form';
import {
  convertStrokeToForm,
  createEmptyStrokeForm,
  parseStrokeForm,
  type StrokeFormValues,
} from '../stroke/stroke-form';

/** The New request form as typed. It keeps each type's fields, so changing the type loses nothing. */
export interface RequestDraft extends Omit<
  RequestContent,
  'consent' | 'patient' | 'stroke' | 'derm'
> {
  consent: RequestContent['consent'] | null;
  patient: PatientFormValues;
  stroke: StrokeFormValues;
  derm: DermFormValues;
  updatedAt: string;
  /** Why the server refused the request that this draft was restored from. */
  rejection?: ErrorBody;
}

const commonFieldsSchema = requestContentSchema.omit({ patient: true, stroke: true, derm: true });
const ABSENT_DETAILS: ParsedForm<null> = { value: null, errors: {} };

export function createEmptyDraft(
  id: string,
  type: RequestType,
  groups: ExpertGroup[],
  now: Date,
): RequestDraft {
  return {
    id,
    type,
    targetGroupId: findDefaultGroupId(groups, type),
    urgency: 'routine',
    consent: null,
    patient: createEmptyPatientForm(),
    question: '',
    history: '',
    diagnosis: null,
    stroke: createEmptyStrokeForm(now),
    derm: EMPTY_DERM_FORM,
    updatedAt: now.toISOString(),
  };
}

/** The only group of the specialty, or the only one on duty. Otherwise '': the user chooses. */
export function findDefaultGroupId(groups: ExpertGroup[], type: RequestType): string {
  const specialists = groups.filter((group) => group.specialty === type);
  const candidates =
    specialists.length > 1 ? specialists.filter((group) => group.onDuty) : specialists;
  return candidates.length === 1 ? (candidates[0]?.id ?? '') : '';
}

export function convertRequestToDraft(request: RequestContent, now: Date): RequestDraft {
  return {
    ...request,
    patient: convertPatientToForm(request.patient),
    stroke: request.stroke ? convertStrokeToForm(request.stroke) : createEmptyStrokeForm(now),
    derm: request.derm ? convertDermToForm(request.derm) : EMPTY_DERM_FORM,
    updatedAt: now.toISOString(),
  };
}

export function parseDraft(draft: RequestDraft, now: Date): ParsedForm<RequestContent> {
  const isStroke = draft.type === 'stroke';
  const commonFields = { ...draft, urgency: isStroke ? 'urgent' : draft.urgency };
  const common = commonFieldsSchema.safeParse(commonFields);
  const patient = parsePatientForm(draft.patient, now);
  const stroke = isStroke ? parseStrokeForm(draft.stroke, now) : ABSENT_DETAILS;
  const derm = isDermatologyType(draft.type) ? parseDermForm(draft.derm) : ABSENT_DETAILS;

  const errors = {
    ...collectFieldErrors(common.error),
    ...(isQuestionMissing(draft) && { question: 'required' }),
    ...patient.errors,
    ...stroke.errors,
    ...derm.errors,
  };
  if (Object.keys(errors).length > 0) return { errors };
  const request = {
    ...commonFields,
    patient: patient.value,
    stroke: stroke.value,
    derm: derm.value,
  };
  return { errors, value: requestContentSchema.parse(request) };
}
