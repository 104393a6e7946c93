export const viewerRoutes = {};
