export const autopayRoutes = [];
