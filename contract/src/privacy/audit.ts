import * as z from 'zod';
import { defineRoute } from '../api';
import { createTextSchema, idSchema, instantSchema } from '../common';
import { professionalSchema } from '../directory';
import { MAX_IDENTITY_FIELD_LENGTH, patientIdentitySchema, patientSchema } from '../patients';

export const patientQuerySchema = patientIdentitySchema
  .pick({ lastName: true, birthDate: true })
  .extend({ firstName: createTextSchema(MAX_IDENTITY_FIELD_LENGTH).default('') });
export type PatientQuery = z.infer<typeof patientQuerySchema>;

/** The details that an auditor sees. Others, such as the reason for a redirect, can be clinical. */
export const AUDIT_DETAIL_NAMES = [
  'groupName',
  'expertName',
  'establishmentName',
  'archiveUrl',
  'role',
  'changedFields',
  'deviceName',
  'cause',
  'route',
  'previousName',
  'previousBirthDate',
  'searchedIdentity',
  'ticketNumber',
  'portalName',
] as const;

const auditEventIdSchema = z.string().regex(/^\d{1,15}$/, 'required');

const auditEventSchema = z.object({
  id: auditEventIdSchema,
  action: z.string(),
  at: instantSchema,
  deviceAt: instantSchema.nullable(),
  /** Null when the server acted, or an unknown caller. */
  user: professionalSchema.nullable(),
  patient: patientSchema.nullable(),
  requestId: idSchema.nullable(),
  /** The name of the account that was acted on. */
  targetUserName: z.string().nullable(),
  details: z.partialRecord(z.enum(AUDIT_DETAIL_NAMES), z.string()),
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

const auditPagingSchema = z.object({
  /** Starts the list at this instant rather than at the present. */
  until: instantSchema.optional(),
  afterId: auditEventIdSchema.optional(),
});
export type AuditPaging = z.infer<typeof auditPagingSchema>;

const auditPageSchema = z.object({ items: z.array(auditEventSchema), hasMore: z.boolean() });

// Each is a POST, which keeps the searched names out of URLs and proxy logs.
export const auditRoutes = {
  listPatientAuditEvents: defineRoute({
    name: 'listPatientAuditEvents',
    summary: 'Page through the events of every patient record with an identity, newest first',
    method: 'POST',
    path: '/api/audit/patient-events',
    access: 'auditor',
    input: { ...patientQuerySchema.shape, ...auditPagingSchema.shape },
    output: auditPageSchema,
  }),
  listUserAuditEvents: defineRoute({
    name: 'listUserAuditEvents',
    summary: 'Page through the actions of a user, newest first',
    method: 'POST',
    path: '/api/audit/user-events',
    access: 'auditor',
    input: { userId: idSchema, ...auditPagingSchema.shape },
    output: auditPageSchema,
  }),
  searchAuditedUsers: defineRoute({
    name: 'searchAuditedUsers',
    summary: 'Find accounts by name, disabled and erased ones included',
    method: 'POST',
    path: '/api/audit/users/search',
    access: 'auditor',
    input: { search: createTextSchema(200).default(''), afterId: idSchema.optional() },
    output: z.object({ items: z.array(professionalSchema), hasMore: z.boolean() }),
  }),
};
