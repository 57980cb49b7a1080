export const appointmentsRoutes = [];
