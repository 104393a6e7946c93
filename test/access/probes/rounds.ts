import { roundRoutes } from '@tele/contract/rounds';
import { buildRoundItem } from '../../support/rounds';
import type { UserClient } from '../../support/user-client';
import { CANARY, type AccessProbe } from '../scenario';

async function saveItem(author: UserClient) {
  const item = { ...buildRoundItem(), note: CANARY };
  await author.sendCommand(roundRoutes.saveRoundItem, { item });
  return item;
}

export const probes: AccessProbe[] = [
  {
    route: roundRoutes.saveRoundItem,
    expected: 404,
    callAsOutsider: async ({ requester, outsider }) =>
      outsider.sendCommand(roundRoutes.saveRoundItem, { item: await saveItem(requester) }),
  },
  {
    route: roundRoutes.discardRoundItem,
    expected: 'ownDataOnly',
    async callAsOutsider({ region, requester, outsider }) {
      const { id } = await saveItem(requester);
      const result = await outsider.sendCommand(roundRoutes.discardRoundItem, {
        itemId: id,
        attachmentIds: [],
      });
      expect(await region.db.selectFrom('roundItems').select('id').execute()).toContainEqual({
        id,
      });
      return result;
    },
  },
];
