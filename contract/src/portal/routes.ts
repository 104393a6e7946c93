export const portalRoutes = {};
