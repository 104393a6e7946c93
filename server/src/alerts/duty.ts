import { dutyRecordType, type Duty } from '@tele/contract/alerts';
import { ApiError } from '@tele/contract/api';
import { DAY_MS, HOUR_MS, idSchema } from '@tele/contract/common';
import { sql } from 'kysely';
import * as z from 'zod';
import { queueNotification } from '../notifications/queue';
import { recordAuditEvent } from '../platform/audit';
import type { UnitOfWork } from '../platform/context';
import { createValidationError } from '../platform/errors';
import type { Reader } from '../platform/feed/sources';
import type { CommandWork } from '../platform/http/handlers';
import { scheduleJob, type JobType } from '../platform/jobs/job';

/** A browser session lasts only a day, so one this recent is as long as a new sign-in would give. */
const FRESH_SESSION_AGE_MS = HOUR_MS;

export const dutyExpiryJob: JobType<{ userId: string }> = {
  name: 'alerts.checkExpiredDuty',
  payloadSchema: z.object({ userId: idSchema }),
};

export async function loadOwnDuty({ db, userId }: Omit<Reader, 'now'>): Promise<[Duty]> {
  const { onDutyUntil } = await db
    .selectFrom('users')
    .select('onDutyUntil')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return [{ id: userId, until: onDutyUntil?.toISOString() ?? null }];
}

export async function startDuty(work: CommandWork, until: Date): Promise<void> {
  const { user } = work;
  if (until <= work.now) throw createValidationError({ until: 'pastDate' });
  await assertSessionOutlastsDay(work, user.sessionId);
  await setDutyEnd(work, user.id, until);
  await recordAuditEvent(work, { action: 'duty.started', details: { until: until.toISOString() } });
  await scheduleJob(work, dutyExpiryJob, { userId: user.id }, { key: user.id, runAt: until });
}

export async function endDuty(work: CommandWork, isConfirmed: boolean): Promise<void> {
  const { user } = work;
  // Otherwise the last two members could leave at once, each counting on the other.
  await sql`select pg_advisory_xact_lock(hashtext('duty'))`.execute(work.db);
  const groupNames = isConfirmed ? '' : (await listUncoveredGroupNames(work, user.id)).join('; ');
  if (groupNames) {
    const message = 'No other member is on duty; repeat with isConfirmed to leave anyway';
    throw new ApiError(409, 'lastOnDuty', message, { groupNames });
  }
  await setDutyEnd(work, user.id, null);
  await recordAuditEvent(work, { action: 'duty.ended' });
}

/** Warns a user whose duty has reached its set end and left a group with nobody on duty. */
export async function warnIfLastOnDuty(work: UnitOfWork, userId: string): Promise<void> {
  const [{ until }] = await loadOwnDuty({ db: work.db, userId });
  const hasExpired = until !== null && new Date(until) <= work.now;
  if (hasExpired && (await listUncoveredGroupNames(work, userId)).length > 0) {
    await queueNotification(work, { kind: 'nobodyOnDuty', subjectId: userId, userIds: [userId] });
  }
}

async function setDutyEnd(
  work: UnitOfWork,
  userId: string,
  onDutyUntil: Date | null,
): Promise<void> {
  await work.db.updateTable('users').set({ onDutyUntil }).where('id', '=', userId).execute();
  work.feed.publishRecord(dutyRecordType, userId, [userId]);
  work.feed.publishDocuments();
}

async function assertSessionOutlastsDay({ db, now }: UnitOfWork, sessionId: string): Promise<void> {
  const { createdAt, expiresAt } = await db
    .selectFrom('sessions')
    .select(['createdAt', 'expiresAt'])
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow();
  const isFresh = now.getTime() - createdAt.getTime() < FRESH_SESSION_AGE_MS;
  if (!isFresh && expiresAt.getTime() - now.getTime() < DAY_MS) {
    const message = `The session expires at ${expiresAt.toISOString()}; sign in again to go on duty`;
    throw new ApiError(409, 'sessionEndsSoon', message);
  }
}

/** The user's groups in which no other member is on duty. */
async function listUncoveredGroupNames({ db, now }: UnitOfWork, userId: string): Promise<string[]> {
  const groups = await db
    .selectFrom('groupMembers')
    .innerJoin('expertGroups', 'expertGroups.id', 'groupMembers.groupId')
    .select('name')
    .where('userId', '=', userId)
    .where(
      sql<boolean>`not exists (
        select from group_members as colleague join users on users.id = colleague.user_id
        where colleague.group_id = expert_groups.id and users.id <> ${userId}
          and users.on_duty_until > ${now} and users.disabled_at is null
      )`,
    )
    .orderBy('name')
    .execute();
  return groups.map((group) => group.name);
}
