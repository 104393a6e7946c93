export const archiveRoutes = {};
