export const clientsRoutes = [];
