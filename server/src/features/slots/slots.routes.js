export const slotsRoutes = [];
