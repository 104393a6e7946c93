import * as z from 'zod';
import { defineRoute } from '../api';
import { languageSchema } from '../common';
import { notificationCategorySchema, pushTokenSchema } from './schemas';

export const notificationRoutes = {
  registerPushToken: defineRoute({
    name: 'registerPushToken',
    summary: 'Bind the push token of a phone to the calling session, and to no other',
    method: 'PUT',
    path: '/api/notifications/token',
    access: 'user',
    input: { ...pushTokenSchema.shape, language: languageSchema },
    output: z.object({}),
  }),
  unregisterPushToken: defineRoute({
    name: 'unregisterPushToken',
    summary: 'Unbind the token of a phone that cannot show pushes, so that its alerts go by SMS',
    method: 'DELETE',
    path: '/api/notifications/token',
    access: 'user',
    input: {},
    output: z.object({}),
  }),
  setNotificationMuted: defineRoute({
    name: 'setNotificationMuted',
    summary: 'Mute or unmute a category; urgent requests cannot be muted while on duty',
    method: 'PUT',
    path: '/api/notifications/categories/:category',
    access: 'clinician',
    input: { category: notificationCategorySchema, isMuted: z.boolean() },
    output: z.object({}),
  }),
};
