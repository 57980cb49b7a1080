export const programTermsRoutes = [];
