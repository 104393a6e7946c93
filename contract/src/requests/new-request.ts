import * as z from 'zod';
import { createRequiredTextSchema, createTextSchema, idSchema, type FieldErrors } from '../common';
import { specialtySchema, type Specialty } from '../directory';
import { isFutureBirthDate, patientSchema } from '../patients';
import { dermDetailsSchema } from './dermatology';
import { isFutureOnset, strokeDetailsSchema } from './stroke';

export const MAX_CLINICAL_TEXT_LENGTH = 10_000;

export const requestTypeSchema = specialtySchema;
export type RequestType = z.infer<typeof requestTypeSchema>;

/** WHO's licence requires that code, title and URI stay together. */
const diagnosisSchema = z.object({
  code: createRequiredTextSchema(20),
  title: createRequiredTextSchema(500),
  uri: createRequiredTextSchema(200),
});
export type Diagnosis = z.infer<typeof diagnosisSchema>;

/** The fields that the requester writes, which the stored record repeats. */
export const requestContentSchema = z.object({
  id: idSchema,
  type: requestTypeSchema,
  targetGroupId: idSchema,
  urgency: z.enum(['routine', 'urgent']),
  consent: z.enum(['patient', 'representative', 'emergency'], 'required'),
  patient: patientSchema,
  question: createTextSchema(MAX_CLINICAL_TEXT_LENGTH),
  history: createTextSchema(MAX_CLINICAL_TEXT_LENGTH).default(''),
  diagnosis: diagnosisSchema.nullable().default(null),
  stroke: strokeDetailsSchema.nullable().default(null),
  derm: dermDetailsSchema.nullable().default(null),
});
export type RequestContent = z.infer<typeof requestContentSchema>;

export function isDermatologyType(type: RequestType): boolean {
  return type === 'derm' || type === 'oncoderm';
}

/** Any team can be asked a generic question. The other types need a team of that specialty. */
export function canGroupReceive(specialty: Specialty, type: RequestType): boolean {
  return type === 'generic' || specialty === type;
}

/** A stroke alert is its own question, and typing one would delay it. */
export function isQuestionMissing(request: Pick<RequestContent, 'type' | 'question'>): boolean {
  return request.type !== 'stroke' && request.question.trim() === '';
}

/** Checks the rules that involve several fields or the current time. */
export function findRequestRuleErrors(request: RequestContent, now: Date): FieldErrors {
  const { type, patient, stroke, derm } = request;
  const errors: FieldErrors = {};
  if (isFutureBirthDate(patient.birthDate, now)) {
    errors['patient.birthDate'] = 'futureDate';
  }
  if (stroke && isFutureOnset(stroke.onsetAt, now)) {
    errors['stroke.onsetAt'] = 'futureDate';
  }
  if (type === 'stroke' && request.urgency !== 'urgent') errors.urgency = 'strokeMustBeUrgent';
  if (isQuestionMissing(request)) errors.question = 'required';
  if (type === 'stroke' && !stroke) errors.stroke = 'required';
  if (type !== 'stroke' && stroke) errors.stroke = 'notAllowedForType';
  if (isDermatologyType(type) && !derm) errors.derm = 'required';
  if (!isDermatologyType(type) && derm) errors.derm = 'notAllowedForType';
  return errors;
}
