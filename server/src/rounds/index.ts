import { roundItemRecordType, roundRoutes } from '@tele/contract/rounds';
import type { ServerFeature } from '../platform/feature';
import { handleCommand } from '../platform/http/handlers';
import { discardRoundItem, saveRoundItem } from './commands';
import { eraseExpiredItemsJob } from './expiry';
import { loadRoundItems } from './round-item-records';

export const roundsFeature: ServerFeature = {
  routes: [
    handleCommand(roundRoutes.saveRoundItem, saveRoundItem),
    handleCommand(roundRoutes.discardRoundItem, discardRoundItem),
  ],
  recordSources: [
    { type: roundItemRecordType, loadRecords: loadRoundItems, loadSnapshot: loadRoundItems },
  ],
  jobs: [eraseExpiredItemsJob],
  eventHandlers: {
    async userErased({ db }, { userId }) {
      await db.deleteFrom('roundItems').where('authorId', '=', userId).execute();
    },
  },
};
