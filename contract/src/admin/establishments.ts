import * as z from 'zod';
import { defineRoute } from '../api';
import { archiveFaultSchema, archiveLinkSchema } from '../archive';
import { idSchema } from '../common';
import { establishmentSchema } from '../directory';
import { nameSchema } from './fields';

export const MAX_ESTABLISHMENT_COUNT = 10_000;

export const establishmentFieldsSchema = z.object({
  name: nameSchema,
  kind: z.enum(establishmentSchema.shape.kind.options, 'required'),
});
export type EstablishmentFields = z.infer<typeof establishmentFieldsSchema>;

const managedEstablishmentSchema = establishmentSchema
  .omit({ archiveLinked: true })
  .extend({ archiveUrl: z.string().nullable() });
export type ManagedEstablishment = z.infer<typeof managedEstablishmentSchema>;

export const establishmentRoutes = {
  listEstablishments: defineRoute({
    name: 'listEstablishments',
    summary: 'List every establishment by name',
    method: 'GET',
    path: '/api/admin/establishments',
    access: 'admin',
    input: {},
    output: z.object({ establishments: z.array(managedEstablishmentSchema) }),
  }),
  saveEstablishment: defineRoute({
    name: 'saveEstablishment',
    summary: 'Create or update an establishment',
    method: 'PUT',
    path: '/api/admin/establishments/:establishmentId',
    access: 'admin',
    input: { establishmentId: idSchema, ...establishmentFieldsSchema.shape },
    output: z.object({}),
  }),
  deleteEstablishment: defineRoute({
    name: 'deleteEstablishment',
    summary: 'Delete an establishment that no account or record refers to',
    method: 'DELETE',
    path: '/api/admin/establishments/:establishmentId',
    access: 'admin',
    input: { establishmentId: idSchema },
    output: z.object({}),
  }),
  linkArchive: defineRoute({
    name: 'linkArchive',
    summary: 'Set the DICOMweb archive of an establishment',
    method: 'PUT',
    path: '/api/admin/establishments/:establishmentId/archive',
    access: 'admin',
    input: { establishmentId: idSchema, ...archiveLinkSchema.shape },
    output: z.object({}),
  }),
  unlinkArchive: defineRoute({
    name: 'unlinkArchive',
    summary: 'Remove the archive link of an establishment',
    method: 'DELETE',
    path: '/api/admin/establishments/:establishmentId/archive',
    access: 'admin',
    input: { establishmentId: idSchema },
    output: z.object({}),
  }),
  testArchiveLink: defineRoute({
    name: 'testArchiveLink',
    summary: 'Check that the linked archive answers a search',
    method: 'POST',
    path: '/api/admin/establishments/:establishmentId/archive/test',
    access: 'admin',
    input: { establishmentId: idSchema },
    output: z.object({ result: z.enum(['ok', ...archiveFaultSchema.options]) }),
  }),
};
