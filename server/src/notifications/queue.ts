import { idSchema, instantSchema } from '@tele/contract/common';
import {
  notificationPayloadSchema,
  type NotificationKind,
  type NotificationPayload,
} from '@tele/contract/notifications';
import { sql } from 'kysely';
import * as z from 'zod';
import type { UnitOfWork } from '../platform/context';
import { matchAnyId } from '../platform/database/expressions';
import { prepareQuery } from '../platform/database/prepared-query';
import type { JobType } from '../platform/jobs/job';
import { KIND_POLICIES } from './kinds';

export interface Notification extends NotificationPayload {
  userIds: string[];
}

export const deliverySchema = notificationPayloadSchema.extend({
  userIds: z.array(idSchema),
  expiresAt: instantSchema,
  /** Set on the retry of one phone's push. */
  retry: z.object({ sessionId: idSchema, attemptCount: z.int() }).optional(),
});
export type Delivery = z.infer<typeof deliverySchema>;

// Each job type has its own workers, so a burst of messages cannot delay an urgent push.
export const urgentPushJob: JobType<Delivery> = {
  name: 'notifications.pushUrgent',
  payloadSchema: deliverySchema,
};
export const routinePushJob: JobType<Delivery> = {
  name: 'notifications.pushRoutine',
  payloadSchema: deliverySchema,
};

export function getPushJobType(kind: NotificationKind): JobType<Delivery> {
  return KIND_POLICIES[kind].channel === 'routine' ? routinePushJob : urgentPushJob;
}

export function buildDelivery({ kind, subjectId, userIds }: Notification, now: Date): Delivery {
  const expiresAt = new Date(now.getTime() + KIND_POLICIES[kind].lifetimeMs).toISOString();
  return { kind, subjectId, userIds, expiresAt };
}

const insertPushJob = prepareQuery(
  (_db, job: { name: string; delivery: Delivery; userIds: string[]; now: Date }) => sql`
    insert into jobs (type, payload, run_at)
    select ${job.name}, ${job.delivery}, ${job.now}
    where exists (select from push_tokens where user_id = ${matchAnyId(job.userIds)})
    returning id`,
);

/** Adds a push to every phone of `userIds` to the transaction, in one statement. */
export async function queueNotification(
  work: UnitOfWork,
  notification: Notification,
): Promise<void> {
  const { name } = getPushJobType(notification.kind);
  const { db, now } = work;
  const delivery = buildDelivery(notification, now);
  const [job] = await insertPushJob(db, { name, delivery, userIds: delivery.userIds, now });
  if (job) work.dueJobTypes.add(name);
}

/** Drops the urgent pushes about `subjectId` that are not yet sent, and its jobs of `otherTypes`. */
export async function cancelUrgentNotifications(
  work: UnitOfWork,
  subjectId: string,
  otherTypes: { name: string }[] = [],
): Promise<void> {
  const typeNames = [urgentPushJob, ...otherTypes].map((type) => type.name);
  await work.db
    .deleteFrom('jobs')
    .where('type', 'in', typeNames)
    .where(sql`payload ->> 'subjectId'`, '=', subjectId)
    .execute();
}
