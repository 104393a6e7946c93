import { notificationRoutes, notificationSettingsRecordType } from '@tele/contract/notifications';
import type { ServerFeature } from '../platform/feature';
import { handleUserRoute } from '../platform/http/handlers';
import { handleJob } from '../platform/jobs/job';
import { runTransaction } from '../platform/transaction';
import { deletePushTokens, registerPushToken } from './push-tokens';
import { routinePushJob, urgentPushJob } from './queue';
import { sendPushes } from './send-pushes';
import { loadOwnSettings, setCategoryMuted } from './settings';

export const notificationsFeature: ServerFeature = {
  routes: [
    handleUserRoute(notificationRoutes.registerPushToken, async ({ context, user, input }) => {
      const row = { ...input, userId: user.id, sessionId: user.sessionId };
      await runTransaction(context, (work) => registerPushToken(work, row));
      return {};
    }),
    handleUserRoute(notificationRoutes.unregisterPushToken, async ({ context, user }) => {
      await deletePushTokens(context.db, { sessionId: user.sessionId });
      return {};
    }),
    handleUserRoute(notificationRoutes.setNotificationMuted, async ({ context, user, input }) => {
      await runTransaction(context, (work) => setCategoryMuted(work, user.id, input));
      return {};
    }),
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
