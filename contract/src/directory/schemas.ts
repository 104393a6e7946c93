import * as z from 'zod';
import { idSchema } from '../common';
import type { SharedDocumentType } from '../feed';

export const professionSchema = z.enum([
  'doctor',
  'nurse',
  'midwife',
  'pharmacist',
  'physiotherapist',
  'radiographer',
  'other',
]);
export type Profession = z.infer<typeof professionSchema>;

export const roleSchema = z.enum(['clinician', 'admin', 'auditor']);
export type Role = z.infer<typeof roleSchema>;

export const specialtySchema = z.enum(['generic', 'stroke', 'derm', 'oncoderm']);
export type Specialty = z.infer<typeof specialtySchema>;

export const establishmentSchema = z.object({
  id: idSchema,
  name: z.string(),
  kind: z.enum(['hospital', 'medicoSocial', 'independent']),
  archiveLinked: z.boolean(),
});
export type Establishment = z.infer<typeof establishmentSchema>;

export const professionalSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  profession: professionSchema,
  establishmentName: z.string(),
});
export type Professional = z.infer<typeof professionalSchema>;

const expertGroupSchema = z.object({
  id: idSchema,
  name: z.string(),
  specialty: specialtySchema,
  phone: z.string().nullable(),
  backupGroupId: idSchema.nullable(),
  onDuty: z.boolean(),
});
export type ExpertGroup = z.infer<typeof expertGroupSchema>;

export const expertGroupsDocumentType: SharedDocumentType<ExpertGroup[]> = {
  name: 'expertGroups',
  schema: z.array(expertGroupSchema),
};
