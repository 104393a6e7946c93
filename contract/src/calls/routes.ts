export const callRoutes = {};
