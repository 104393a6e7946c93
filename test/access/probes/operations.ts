import { operationRoutes } from '@tele/contract/operations';
import type { AccessProbe } from '../scenario';

export const publicRouteNames = ['getReadiness', 'getBrowserSettings'];

export const probes: AccessProbe[] = [
  {
    route: operationRoutes.getMetrics,
    expected: 401,
    callAsOutsider: ({ outsider }) => outsider.callRoute(operationRoutes.getMetrics, {}),
  },
];
