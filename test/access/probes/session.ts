import { feedRoutes } from '@tele/contract/feed';
import { openFeedSocket } from '../../support/feed-socket';
import { waitUntil } from '../../support/wait-until';
import type { AccessProbe } from '../scenario';

export const publicRouteNames = [
  'getHealth',
  'getOpenApiDocument',
  'startSignIn',
  'verifyCode',
  'refreshTokens',
  'signOut',
];

export const probes: AccessProbe[] = [
  {
    route: feedRoutes.readFeed,
    expected: 'ownDataOnly',
    async callAsOutsider({ requester, outsider }) {
      const { page } = await requester.callRoute(feedRoutes.readFeed, {});
      return outsider.callRoute(feedRoutes.readFeed, { epoch: page.cursor.epoch, sequence: 0 });
    },
  },
  {
    route: feedRoutes.openFeedSocket,
    expected: 'ownDataOnly',
    async callAsOutsider({ region, outsider }) {
      const socket = await openFeedSocket(region, outsider.getAccessToken());
      const snapshot = await waitUntil(() => socket.updates.find((update) => update.page));
      await socket.stop();
      return snapshot;
    },
  },
];
