export const vehiclesRoutes = [];
