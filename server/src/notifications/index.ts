import { notificationRoutes, notificationSettingsRecordType } from '@tele/contract/notifications';
import type { ServerFeature } from '../platform/feature';
import { handleUserAction } from '../platform/http/user-transaction';
import { handleJob } from '../platform/jobs/job';
import { deletePushTokens, registerPushToken } from './push-tokens';
import { routinePushJob, urgentPushJob } from './queue';
import { sendPushes } from './send-pushes';
import { loadOwnSettings, setCategoryMuted } from './settings';

export const notificationsFeature: ServerFeature = {
  routes: [
    handleUserAction(notificationRoutes.registerPushToken, (work, input) =>
      registerPushToken(work, { ...input, userId: work.user.id, sessionId: work.user.sessionId }),
    ),
    handleUserAction(notificationRoutes.unregisterPushToken, ({ db, user }) =>
      deletePushTokens(db, { sessionId: user.sessionId }),
    ),
    handleUserAction(notificationRoutes.setNotificationMuted, (work, input) =>
      setCategoryMuted(work, work.user.id, input),
    ),
  ],
  recordSources: [
    {
      type: notificationSettingsRecordType,
      loadRecords: loadOwnSettings,
      loadSnapshot: loadOwnSettings,
    },
  ],
  jobs: [urgentPushJob, routinePushJob].map((type) =>
    handleJob(type, { concurrency: 8 }, async ({ context }, delivery) => {
      await sendPushes(context, delivery);
    }),
  ),
  eventHandlers: {
    async userErased({ db }, { userId }) {
      await deletePushTokens(db, { userId });
      await db.deleteFrom('mutedNotificationCategories').where('userId', '=', userId).execute();
    },
  },
};
