import { randomUUID } from 'node:crypto';
import { privacyRoutes } from '@tele/contract/privacy';
import type { AccessProbe } from '../scenario';

const { requestDataDeletion, ...roleRoutes } = privacyRoutes;

export const probes: AccessProbe[] = [
  {
    route: requestDataDeletion,
    expected: 'ownDataOnly',
    callAsOutsider: ({ outsider }) => outsider.callRoute(requestDataDeletion, {}),
  },
  ...Object.values(roleRoutes).map((route) => ({
    route,
    expected: 403,
    callAsOutsider: ({ outsider, requester }) =>
      outsider.callRoute(route, { userId: requester.userId, ticketId: randomUUID() }),
  })),
];
