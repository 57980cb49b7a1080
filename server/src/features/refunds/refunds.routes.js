export const refundsRoutes = [];
