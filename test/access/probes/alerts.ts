import { alertRoutes, OPEN_ENDED_DUTY_UNTIL } from '@tele/contract/alerts';
import type { AccessProbe } from '../scenario';

export const publicRouteNames = ['getAlertStatus'];

export const probes: AccessProbe[] = [
  {
    route: alertRoutes.startDuty,
    expected: 'ownDataOnly',
    callAsOutsider: ({ outsider }) =>
      outsider.callRoute(alertRoutes.startDuty, { until: OPEN_ENDED_DUTY_UNTIL }),
  },
  {
    route: alertRoutes.endDuty,
    expected: 'ownDataOnly',
    callAsOutsider: ({ outsider }) =>
      outsider.callRoute(alertRoutes.endDuty, { isConfirmed: true }),
  },
  {
    route: alertRoutes.sendTestAlert,
    expected: 'ownDataOnly',
    callAsOutsider: ({ outsider }) => outsider.callRoute(alertRoutes.sendTestAlert, {}),
  },
];
