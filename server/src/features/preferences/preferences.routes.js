export const preferencesRoutes = [];
