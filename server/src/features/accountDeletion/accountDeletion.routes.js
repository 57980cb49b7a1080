export const accountDeletionRoutes = [];
