import * as z from 'zod';
import { calendarDateSchema, createRequiredTextSchema, idSchema } from '../common';

/** The length of a DICOM LO value and of a PN component group. */
export const MAX_IDENTITY_FIELD_LENGTH = 64;

const identityFieldSchema = createRequiredTextSchema(MAX_IDENTITY_FIELD_LENGTH);

export const sexSchema = z.enum(['F', 'M', 'U'], 'required');
export type Sex = z.infer<typeof sexSchema>;

export const patientIdentitySchema = z.object({
  lastName: identityFieldSchema,
  firstName: identityFieldSchema,
  birthDate: calendarDateSchema,
  sex: sexSchema,
  localId: identityFieldSchema.nullable().default(null),
});
export type PatientIdentity = z.infer<typeof patientIdentitySchema>;

export const patientSchema = patientIdentitySchema.extend({
  /** Generated on the device, so that a patient can be entered offline. */
  id: idSchema,
  isProvisional: z.boolean().default(false),
});
export type Patient = z.infer<typeof patientSchema>;
