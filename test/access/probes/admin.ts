import { adminRoutes } from '@tele/contract/admin';
import type { AccessProbe } from '../scenario';

export const probes: AccessProbe[] = Object.values(adminRoutes).map((route) => ({
  route,
  expected: 403,
  callAsOutsider: ({ region, outsider }) =>
    outsider.callRoute(route, {
      userId: outsider.userId,
      groupId: region.groupIds.generic,
      establishmentId: region.establishmentIds.localHospital,
    }),
}));
