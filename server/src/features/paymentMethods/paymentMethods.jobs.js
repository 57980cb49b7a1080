export const paymentMethodsJobs = [];
