import * as z from 'zod';
import { defineRoute, type Route } from '../api';
import { identifierSchema } from '../auth';
import { createRequiredTextSchema, createTextSchema, idSchema, languageSchema } from '../common';
import { professionalSchema, professionSchema, roleSchema } from '../directory';
import { nameSchema, typedPhoneSchema } from './fields';

export const userFieldsSchema = z.object({
  displayName: nameSchema,
  email: createRequiredTextSchema(254).toLowerCase().regex(z.regexes.email, 'invalidEmail'),
  identifier: identifierSchema,
  phone: typedPhoneSchema,
  /** One role for each account, so that an administrator's account holds no clinical content. */
  role: roleSchema,
  profession: z.enum(professionSchema.options, 'required'),
  establishmentId: idSchema,
  /** The language of the mails that the user receives. */
  language: languageSchema,
});
export type UserFields = z.infer<typeof userFieldsSchema>;

/** As an administrator enters them: the identifier defaults to the e-mail address. */
export const typedUserFieldsSchema = userFieldsSchema.partial({ identifier: true });
export type TypedUserFields = z.infer<typeof typedUserFieldsSchema>;

const userStatusSchema = z.enum(['active', 'invited', 'disabled']);
export type UserStatus = z.infer<typeof userStatusSchema>;

const managedUserSchema = professionalSchema.extend({
  identifier: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  role: roleSchema,
  establishmentId: idSchema,
  language: languageSchema,
  groupIds: z.array(idSchema),
  status: userStatusSchema,
  hasPassword: z.boolean(),
  hasAuthenticator: z.boolean(),
  isLocked: z.boolean(),
});
export type ManagedUser = z.infer<typeof managedUserSchema>;

const emptyOutput = z.object({});
export type UserActionRoute = Route<{ userId: typeof idSchema }, typeof emptyOutput, 'admin'>;

function defineUserAction(name: string, pathSegment: string, summary: string): UserActionRoute {
  return defineRoute({
    name,
    summary,
    method: 'POST',
    path: `/api/admin/users/:userId/${pathSegment}`,
    access: 'admin',
    input: { userId: idSchema },
    output: emptyOutput,
  });
}

export const userRoutes = {
  searchUsers: defineRoute({
    name: 'searchUsers',
    summary: 'Page through the accounts that match a filter, by name',
    // POST keeps the searched name out of URLs and proxy logs.
    method: 'POST',
    path: '/api/admin/users/search',
    access: 'admin',
    input: {
      search: createTextSchema(200).default(''),
      status: userStatusSchema.optional(),
      role: roleSchema.optional(),
      groupId: idSchema.optional(),
      afterId: idSchema.optional(),
    },
    output: z.object({ items: z.array(managedUserSchema), hasMore: z.boolean() }),
  }),
  getUser: defineRoute({
    name: 'getUser',
    summary: 'Read one account',
    method: 'GET',
    path: '/api/admin/users/:userId',
    access: 'admin',
    input: { userId: idSchema },
    output: managedUserSchema,
  }),
  saveUser: defineRoute({
    name: 'saveUser',
    summary: 'Create an account and mail its invitation, or update an account',
    method: 'PUT',
    path: '/api/admin/users/:userId',
    access: 'admin',
    input: { userId: idSchema, ...typedUserFieldsSchema.shape },
    output: emptyOutput,
  }),
  resendInvitation: defineUserAction('resendInvitation', 'invite', 'Mail a new invitation'),
  unlockUser: defineUserAction('unlockUser', 'unlock', 'End the lock after failed sign-ins'),
  disableUser: defineUserAction('disableUser', 'disable', 'End every session and refuse new ones'),
  enableUser: defineUserAction('enableUser', 'enable', 'Allow a disabled account to sign in'),
  resetAuthenticator: defineUserAction(
    'resetAuthenticator',
    'reset-authenticator',
    'Remove the authenticator, so that sign-in codes are delivered again',
  ),
};
