export const ledgerRoutes = [];
