import * as z from 'zod';
import { idSchema } from '../common';
import type { RecordType } from '../feed';

/** What a user can mute. */
export const notificationCategorySchema = z.enum([
  'urgentRequests',
  'requests',
  'replies',
  'messages',
  'calls',
]);
export type NotificationCategory = z.infer<typeof notificationCategorySchema>;

/** All that a push says about its subject: a kind and an id, never patient data. */
export const notificationPayloadSchema = z.object({
  kind: z.enum([
    'request',
    'urgentRequest',
    'urgentRepeat',
    'urgentReminder',
    'reply',
    'message',
    'call',
    'nobodyOnDuty',
    'test',
  ]),
  /** The id of the request, the conversation, the call, or else the recipient. */
  subjectId: idSchema,
});
export type NotificationPayload = z.infer<typeof notificationPayloadSchema>;
export type NotificationKind = NotificationPayload['kind'];

export const pushTokenSchema = z.object({
  service: z.enum(['apns', 'fcm']),
  // An APNs token becomes part of a URL path.
  token: z.string().regex(/^[\w:-]{1,1024}$/, 'invalidToken'),
});
export type PushToken = z.infer<typeof pushTokenSchema>;

const notificationSettingsSchema = z.object({
  /** The user's id. */
  id: idSchema,
  mutedCategories: z.array(notificationCategorySchema),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const notificationSettingsRecordType: RecordType<NotificationSettings> = {
  name: 'notificationSettings',
  schema: notificationSettingsSchema,
};
