import { authRoutes } from '@tele/contract/auth';
import { feedRoutes } from '@tele/contract/feed';
import { openFeedSocket } from '../../support/feed-socket';
import { signIn } from '../../support/user-client';
import { waitUntil } from '../../support/wait-until';
import type { AccessProbe } from '../scenario';

export const publicRouteNames = [
  'getHealth',
  'getOpenApiDocument',
  'startSignIn',
  'verifyCode',
  'refreshTokens',
];

export const probes: AccessProbe[] = [
  {
    route: authRoutes.signOut,
    expected: 'ownDataOnly',
    callAsOutsider: async ({ region }) =>
      (await signIn(region, 'newcomer')).callRoute(authRoutes.signOut, {}),
  },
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
