import * as z from 'zod';
import { defineRoute } from '../api';
import { identifierSchema, oneTimeCodeSchema, opaqueTokenSchema, passwordSchema } from '../auth';
import { idSchema } from '../common';
import {
  authenticatorEnrolmentSchema,
  newPasswordSchema,
  passwordLinkPurposeSchema,
  signedInDeviceSchema,
} from './schemas';

export const accountRoutes = {
  requestPasswordReset: defineRoute({
    name: 'requestPasswordReset',
    summary: 'Mail a reset link; the response is the same for an unknown identifier',
    method: 'POST',
    path: '/api/account/password-resets',
    access: 'public',
    input: { identifier: identifierSchema },
    output: z.object({}),
  }),
  checkPasswordLink: defineRoute({
    name: 'checkPasswordLink',
    summary: 'Check the token of an invitation or a reset link without consuming it',
    method: 'POST',
    path: '/api/account/password-link/check',
    access: 'public',
    input: { token: opaqueTokenSchema },
    output: z.object({ identifier: z.string(), purpose: passwordLinkPurposeSchema }),
  }),
  setPassword: defineRoute({
    name: 'setPassword',
    summary: 'Set a password with the token of a link, and end all sessions',
    method: 'POST',
    path: '/api/account/password-link/consume',
    access: 'public',
    input: { token: opaqueTokenSchema, newPassword: newPasswordSchema },
    output: z.object({}),
  }),
  changePassword: defineRoute({
    name: 'changePassword',
    summary: 'Change the password, and end the other sessions',
    method: 'PUT',
    path: '/api/account/password',
    access: 'user',
    input: {
      password: passwordSchema,
      newPassword: newPasswordSchema,
      keepPhoneSessions: z.boolean().default(false),
    },
    output: z.object({}),
  }),
  startAuthenticatorEnrolment: defineRoute({
    name: 'startAuthenticatorEnrolment',
    summary: 'Create a TOTP secret, which takes effect once a code confirms it',
    method: 'POST',
    path: '/api/account/authenticator/start',
    access: 'user',
    input: { password: passwordSchema },
    output: authenticatorEnrolmentSchema,
  }),
  confirmAuthenticatorEnrolment: defineRoute({
    name: 'confirmAuthenticatorEnrolment',
    summary: 'Make the authenticator the second factor',
    method: 'POST',
    path: '/api/account/authenticator/confirm',
    access: 'user',
    input: { code: oneTimeCodeSchema },
    output: z.object({}),
  }),
  removeAuthenticator: defineRoute({
    name: 'removeAuthenticator',
    summary: 'Return to delivered codes',
    method: 'POST',
    path: '/api/account/authenticator/remove',
    access: 'user',
    input: { password: passwordSchema, code: oneTimeCodeSchema },
    output: z.object({}),
  }),
  listSignedInDevices: defineRoute({
    name: 'listSignedInDevices',
    summary: 'List the active sessions of the caller, most recently active first',
    method: 'GET',
    path: '/api/account/sessions',
    access: 'user',
    input: {},
    output: z.object({ devices: z.array(signedInDeviceSchema) }),
  }),
  revokeDeviceSession: defineRoute({
    name: 'revokeDeviceSession',
    summary: 'End a session of the caller; its device erases its cache at the next contact',
    method: 'DELETE',
    path: '/api/account/sessions/:sessionId',
    access: 'user',
    input: { sessionId: idSchema },
    output: z.object({}),
  }),
};
