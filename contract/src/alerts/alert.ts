import * as z from 'zod';
import { idSchema, instantSchema, MINUTE_MS, SECOND_MS } from '../common';
import type { RecordType } from '../feed';

export const ALERT_REPEAT_INTERVAL_MS = 2 * MINUTE_MS;
export const ALERT_BACKUP_DELAY_MS = 5 * MINUTE_MS;
export const ALERT_REMINDER_INTERVAL_MS = 10 * MINUTE_MS;
/** Leaves the user time to lock the phone. */
export const TEST_ALERT_DELAY_MS = 5 * SECOND_MS;

const alertRecipientSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  /** The service that last accepted the alert. With `none`, only an open app shows it. */
  channel: z.enum(['pending', 'push', 'sms', 'none']),
});
export type AlertRecipient = z.infer<typeof alertRecipientSchema>;

const alertSchema = z.object({
  /** The request's id. */
  id: idSchema,
  startedAt: instantSchema,
  /** No member of the target group was on duty at `startedAt`. */
  wasNobodyOnDuty: z.boolean(),
  /** Set once the backup group has joined. */
  backupGroupId: idSchema.nullable(),
  /** When the alert last called for the reading user. Null when it does not call for them. */
  ringingSince: instantSchema.nullable(),
  /** Empty for everyone but the requester. */
  recipients: z.array(alertRecipientSchema),
});
/** Exists from the sending of an urgent request until an expert replies or the request ends. */
export type Alert = z.infer<typeof alertSchema>;

export const alertRecordType: RecordType<Alert> = { name: 'alert', schema: alertSchema };

export const alertStatusSchema = z.object({
  isOnDuty: z.boolean(),
  /** The latest `ringingSince` of the user's alerts. */
  ringingSince: instantSchema.nullable(),
});
/** No more than a lock screen shows. */
export type AlertStatus = z.infer<typeof alertStatusSchema>;
