export const enrolmentRoutes = [];
