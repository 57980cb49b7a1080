export const devicesRoutes = [];
