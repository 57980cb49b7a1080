export const profileRoutes = [];
