export const accountRecordsRoutes = [];
