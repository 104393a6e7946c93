import { activityRoutes } from './activity';
import { establishmentRoutes } from './establishments';
import { groupRoutes } from './groups';
import { staffImportRoutes } from './staff-import';
import { userRoutes } from './users';

export const adminRoutes = {
  ...establishmentRoutes,
  ...groupRoutes,
  ...userRoutes,
  ...staffImportRoutes,
  ...activityRoutes,
};
