import * as z from 'zod';
import { nameSchema } from '../admin/fields';
import { defineRoute } from '../api';
import { idSchema, instantSchema } from '../common';

export const MAX_PORTAL_COUNT = 50;
/** The second key lets a portal change keys without an interruption. */
export const MAX_KEYS_PER_PORTAL = 2;

export const portalFieldsSchema = z.object({ name: nameSchema });

const portalKeySchema = z.object({
  id: idSchema,
  /** The last characters of the key, by which an administrator recognises it. */
  suffix: z.string(),
  createdAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
});
export type PortalKey = z.infer<typeof portalKeySchema>;

const managedPortalSchema = z.object({
  id: idSchema,
  name: z.string(),
  keys: z.array(portalKeySchema),
});
export type ManagedPortal = z.infer<typeof managedPortalSchema>;

export const portalAdminRoutes = {
  listPortals: defineRoute({
    name: 'listPortals',
    summary: 'List every portal with its valid keys',
    method: 'GET',
    path: '/api/admin/portals',
    access: 'admin',
    input: {},
    output: z.object({ portals: z.array(managedPortalSchema) }),
  }),
  savePortal: defineRoute({
    name: 'savePortal',
    summary: 'Create or rename a portal',
    method: 'PUT',
    path: '/api/admin/portals/:portalId',
    access: 'admin',
    input: { portalId: idSchema, ...portalFieldsSchema.shape },
    output: z.object({}),
  }),
  createPortalKey: defineRoute({
    name: 'createPortalKey',
    summary: 'Create a key for a portal; only this response holds it',
    method: 'POST',
    path: '/api/admin/portals/:portalId/keys',
    access: 'admin',
    input: { portalId: idSchema },
    output: z.object({ keyId: idSchema, key: z.string() }),
  }),
  revokePortalKey: defineRoute({
    name: 'revokePortalKey',
    summary: 'Revoke a key at once; the portal keeps its requests',
    method: 'DELETE',
    path: '/api/admin/portal-keys/:keyId',
    access: 'admin',
    input: { keyId: idSchema },
    output: z.object({}),
  }),
};
