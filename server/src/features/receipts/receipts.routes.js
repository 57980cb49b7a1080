export const receiptsRoutes = [];
