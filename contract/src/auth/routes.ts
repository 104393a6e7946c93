import * as z from 'zod';
import { defineRoute } from '../api';
import { idSchema, languageSchema } from '../common';
import {
  challengeSchema,
  deviceDescriptionSchema,
  identifierSchema,
  oneTimeCodeSchema,
  opaqueTokenSchema,
  passwordSchema,
  sessionGrantSchema,
  tokenPairSchema,
} from './schemas';

export const authRoutes = {
  startSignIn: defineRoute({
    name: 'startSignIn',
    summary: 'Check the password and start the second factor',
    method: 'POST',
    path: '/api/auth/sign-in',
    access: 'public',
    input: {
      identifier: identifierSchema,
      password: passwordSchema,
      language: languageSchema.default('en'),
    },
    output: challengeSchema,
  }),
  verifyCode: defineRoute({
    name: 'verifyCode',
    summary: 'Check the one-time code and create a session',
    method: 'POST',
    path: '/api/auth/verify-code',
    access: 'public',
    input: { challengeId: idSchema, code: oneTimeCodeSchema, device: deviceDescriptionSchema },
    output: sessionGrantSchema,
  }),
  refreshTokens: defineRoute({
    name: 'refreshTokens',
    summary: 'Rotate the refresh token; a retry must repeat the same random rotationId',
    method: 'POST',
    path: '/api/auth/refresh',
    access: 'public',
    input: { refreshToken: opaqueTokenSchema, rotationId: idSchema },
    output: tokenPairSchema,
  }),
  checkSession: defineRoute({
    name: 'checkSession',
    summary: 'Tell a device whose credentials are locked whether its session is still active',
    method: 'POST',
    path: '/api/auth/check-session',
    access: 'public',
    input: { revocationToken: opaqueTokenSchema },
    output: z.object({ isActive: z.boolean() }),
  }),
  signOut: defineRoute({
    name: 'signOut',
    summary: 'Revoke the session of revocationToken; an unknown or used token is ignored',
    method: 'POST',
    path: '/api/auth/sign-out',
    access: 'public',
    input: { revocationToken: opaqueTokenSchema },
    output: z.object({}),
  }),
};
