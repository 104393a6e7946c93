import { auditRoutes } from './audit';
import { ticketRoutes } from './tickets';

export const privacyRoutes = { ...ticketRoutes, ...auditRoutes };
