export const paymentsJobs = [];
