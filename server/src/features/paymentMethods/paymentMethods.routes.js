export const paymentMethodsRoutes = [];
