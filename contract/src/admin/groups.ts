import * as z from 'zod';
import { defineRoute } from '../api';
import { idSchema } from '../common';
import { specialtySchema } from '../directory';
import { nameSchema, typedPhoneSchema } from './fields';

/** Every device holds the whole list of groups. */
export const MAX_GROUP_COUNT = 500;

export const groupFieldsSchema = z
  .object({
    name: nameSchema,
    specialty: z.enum(specialtySchema.options, 'required'),
    phone: typedPhoneSchema,
    backupGroupId: idSchema.nullable().default(null),
  })
  // The sender of a stroke alert that is not delivered is offered the group's phone.
  .refine(({ specialty, phone }) => specialty !== 'stroke' || phone !== null, {
    path: ['phone'],
    error: 'strokePhoneRequired',
  });
export type GroupFields = z.infer<typeof groupFieldsSchema>;

export const groupRoutes = {
  saveGroup: defineRoute({
    name: 'saveGroup',
    summary: 'Create or update an expert group',
    method: 'PUT',
    path: '/api/admin/groups/:groupId',
    access: 'admin',
    input: { groupId: idSchema, ...groupFieldsSchema.shape },
    output: z.object({}),
  }),
  deleteGroup: defineRoute({
    name: 'deleteGroup',
    summary: 'Delete a group that has no members or requests and is no backup',
    method: 'DELETE',
    path: '/api/admin/groups/:groupId',
    access: 'admin',
    input: { groupId: idSchema },
    output: z.object({}),
  }),
  addGroupMember: defineRoute({
    name: 'addGroupMember',
    summary: 'Add a clinician to a group',
    method: 'PUT',
    path: '/api/admin/groups/:groupId/members/:userId',
    access: 'admin',
    input: { groupId: idSchema, userId: idSchema },
    output: z.object({}),
  }),
  removeGroupMember: defineRoute({
    name: 'removeGroupMember',
    summary: 'Remove a member from a group',
    method: 'DELETE',
    path: '/api/admin/groups/:groupId/members/:userId',
    access: 'admin',
    input: { groupId: idSchema, userId: idSchema },
    output: z.object({}),
  }),
};
