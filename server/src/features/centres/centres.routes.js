export const centresRoutes = [];
