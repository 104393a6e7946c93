import { alertRecordType, type AlertRecipient } from '@tele/contract/alerts';
import { idSchema, type Language } from '@tele/contract/common';
import { difference } from 'es-toolkit/array';
import * as z from 'zod';
import { KIND_TEXTS } from '../notifications/kinds';
import { cancelUrgentNotifications, deliverySchema, type Delivery } from '../notifications/queue';
import { sendPushes } from '../notifications/send-pushes';
import type { UnitOfWork } from '../platform/context';
import { matchAnyId } from '../platform/database/expressions';
import { scheduleJob, type JobRun, type JobType } from '../platform/jobs/job';
import { runTransaction } from '../platform/transaction';
import { lockAlertedRequest } from './lock-alerted-request';

const alertDeliverySchema = deliverySchema.extend({
  /** `fallback` sends an SMS only to the recipients for whom no push was accepted. */
  smsPolicy: z.enum(['always', 'fallback', 'never']),
});
export type AlertDelivery = z.infer<typeof alertDeliverySchema>;

const smsDeliverySchema = deliverySchema
  .pick({ kind: true, subjectId: true, expiresAt: true })
  .extend({ userId: idSchema });
type SmsDelivery = z.infer<typeof smsDeliverySchema>;

export const deliverAlertJob: JobType<AlertDelivery> = {
  name: 'alerts.deliver',
  payloadSchema: alertDeliverySchema,
};
export const sendSmsJob: JobType<SmsDelivery> = {
  name: 'alerts.sendSms',
  payloadSchema: smsDeliverySchema,
};

const SMS_PREFIXES: Record<Language, string> = { en: 'Tele-expertise:', fr: 'Télé-expertise :' };

export async function deliverAlert(
  { context }: JobRun,
  { smsPolicy, ...delivery }: AlertDelivery,
): Promise<void> {
  const { kind, subjectId, expiresAt, userIds } = delivery;
  const reachedIds = await sendPushes(context, delivery);
  const unreachedIds = difference(userIds, reachedIds);
  const smsUserIds = { always: userIds, fallback: unreachedIds, never: [] }[smsPolicy];

  await runTransaction(context, async (work) => {
    if (!(await isStillNeeded(work, delivery))) return cancelDeliveries(work, subjectId);
    await recordChannel(work, subjectId, reachedIds, 'push');
    await recordChannel(work, subjectId, unreachedIds, 'none');
    for (const userId of smsUserIds) {
      await scheduleJob(work, sendSmsJob, { kind, subjectId, expiresAt, userId });
    }
  });
}

/** A failure throws, so that the job is retried until `expiresAt`. */
export async function sendAlertSms({ context }: JobRun, delivery: SmsDelivery): Promise<void> {
  const { db, clock, smsSender } = context;
  const { phone, language } = await db
    .selectFrom('users')
    .select(['phone', 'language'])
    .where('id', '=', delivery.userId)
    .executeTakeFirstOrThrow();
  if (!smsSender || !phone || clock.now() >= new Date(delivery.expiresAt)) return;

  const { title, body } = KIND_TEXTS[language][delivery.kind];
  await smsSender.sendSms({ to: phone, text: `${SMS_PREFIXES[language]} ${title}. ${body}` });
  await runTransaction(context, (work) =>
    recordChannel(work, delivery.subjectId, [delivery.userId], 'sms'),
  );
}

/** Drops every push and SMS about the request that is not yet sent, retries included. */
export function cancelDeliveries(work: UnitOfWork, requestId: string): Promise<void> {
  return cancelUrgentNotifications(work, requestId, [deliverAlertJob, sendSmsJob]);
}

/** An expert can take or answer the case while a slow push service is still being awaited. */
async function isStillNeeded(work: UnitOfWork, { kind, subjectId }: Delivery): Promise<boolean> {
  if (kind === 'test') return true;
  const request = await lockAlertedRequest(work, subjectId);
  return request !== undefined && (kind === 'urgentReminder' || request.assignedExpertId === null);
}

/** Shows the requester how each of `userIds` was reached. */
async function recordChannel(
  work: UnitOfWork,
  requestId: string,
  userIds: string[],
  channel: AlertRecipient['channel'],
): Promise<void> {
  const request = userIds.length > 0 && (await lockAlertedRequest(work, requestId));
  if (!request) return;
  await work.db
    .updateTable('alertRecipients')
    .set({ channel })
    .where('requestId', '=', requestId)
    .where('userId', '=', matchAnyId(userIds))
    .execute();
  work.feed.publishRecord(alertRecordType, requestId, [request.requesterId]);
}
