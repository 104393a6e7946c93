import { ApiError } from '@tele/contract/api';
import {
  notificationSettingsRecordType,
  type NotificationCategory,
  type NotificationSettings,
} from '@tele/contract/notifications';
import { sql, type RawBuilder } from 'kysely';
import type { UnitOfWork } from '../platform/context';
import type { Reader } from '../platform/feed/sources';

/** A predicate on `users`. Duty overrides a mute of urgent requests that was set while off duty. */
export function acceptsCategory(
  category: NotificationCategory | undefined,
  now: Date,
): RawBuilder<boolean> {
  return sql`not exists (
    select from muted_notification_categories as muted
    where muted.user_id = users.id and muted.category = ${category}
      and (muted.category = 'urgentRequests' and users.on_duty_until > ${now}) is not true
  )`;
}

export async function loadOwnSettings({ db, userId }: Reader): Promise<NotificationSettings[]> {
  const rows = await db
    .selectFrom('mutedNotificationCategories')
    .select('category')
    .where('userId', '=', userId)
    .orderBy('category')
    .execute();
  return [{ id: userId, mutedCategories: rows.map((row) => row.category) }];
}

export async function setCategoryMuted(
  work: UnitOfWork,
  userId: string,
  { category, isMuted }: { category: NotificationCategory; isMuted: boolean },
): Promise<void> {
  if (isMuted) {
    if (category === 'urgentRequests') await assertOffDuty(work, userId);
    await work.db
      .insertInto('mutedNotificationCategories')
      .values({ userId, category })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  } else {
    await work.db
      .deleteFrom('mutedNotificationCategories')
      .where((eb) => eb.and({ userId, category }))
      .execute();
  }
  work.feed.publishRecord(notificationSettingsRecordType, userId, [userId]);
}

async function assertOffDuty({ db, now }: UnitOfWork, userId: string): Promise<void> {
  const userOnDuty = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('onDutyUntil', '>', now)
    .executeTakeFirst();
  if (userOnDuty) {
    throw new ApiError(
      409,
      'cannotMuteOnDuty',
      'Category "urgentRequests" cannot be muted on duty',
    );
  }
}
