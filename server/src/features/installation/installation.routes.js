export const installationRoutes = [];
