import { alertRecordType, OPEN_ENDED_DUTY_UNTIL, type Alert } from '@tele/contract/alerts';
import { feedRoutes } from '@tele/contract/feed';
import { notificationRoutes, type PushToken } from '@tele/contract/notifications';
import type { AccountName } from '../../dev/sample/directory';
import type { TestRegion } from './region';
import { signIn, type UserClient } from './user-client';

/** Signs in on a phone whose push token is the account's identifier. */
export async function signInWithPush(
  region: Pick<TestRegion, 'url' | 'inbox'>,
  identifier: string,
  service: PushToken['service'] = 'fcm',
) {
  const user = await signIn(region, identifier);
  await user.callRoute(notificationRoutes.registerPushToken, {
    service,
    token: identifier,
    language: 'en',
  });
  return user;
}

/**
 * Advances the clock, runs the due jobs and empties the inbox. Returns the pushes and SMS that it
 * held, sorted, such as `['neurologist: sms', 'neurologist: urgentRepeat']`.
 */
export async function collectDeliveries(region: TestRegion, advanceMs = 0) {
  region.clock.advanceBy(advanceMs);
  await region.server.jobs.runDueJobs();
  const users = await region.db.selectFrom('users').select(['identifier', 'phone']).execute();
  return region.inbox.messages
    .splice(0)
    .filter(({ channel }) => channel !== 'mail')
    .map(({ channel, to, subject }) =>
      channel === 'push'
        ? `${to}: ${subject}`
        : `${users.find(({ phone }) => phone === to)?.identifier}: sms`,
    )
    .sort();
}

export async function readAlert(user: UserClient, requestId: string) {
  const { page } = await user.callRoute(feedRoutes.readFeed, {});
  const change = page.changes.find(
    ({ type, id }) => type === alertRecordType.name && id === requestId,
  );
  return change?.record as Alert | undefined;
}

/** Lets tests share a region: ends every alert, mute and fault, and puts `accountsOnDuty` on duty. */
export async function resetAlerts(region: TestRegion, accountsOnDuty: AccountName[]) {
  const { db, standIns } = region;
  await region.server.jobs.runDueJobs();
  for (const table of [
    'jobs',
    'alertRecipients',
    'alerts',
    'testAlerts',
    'mutedNotificationCategories',
  ] as const) {
    await db.deleteFrom(table).execute();
  }
  await db.updateTable('users').set({ onDutyUntil: null }).execute();
  for (const identifier of accountsOnDuty) {
    await db
      .updateTable('users')
      .set({ onDutyUntil: new Date(OPEN_ENDED_DUTY_UNTIL) })
      .where('identifier', '=', identifier)
      .execute();
  }
  standIns.push.faultsByToken.clear();
  standIns.sms.faults.isDown = false;
  region.inbox.messages.length = 0;
}
