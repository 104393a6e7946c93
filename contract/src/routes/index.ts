import type { Route } from '../api';
import { authRoutes } from '../auth';
import { feedRoutes } from '../feed';
import { patientRoutes } from '../patients';
import { requestRoutes } from '../requests';
import { systemRoutes } from '../system';

const routeGroups: Record<string, Route>[] = [
  systemRoutes,
  authRoutes,
  feedRoutes,
  patientRoutes,
  requestRoutes,
];

/** Every route of the API. */
export const routeTable: Route[] = routeGroups.flatMap((group) => Object.values(group));
