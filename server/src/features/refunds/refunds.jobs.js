export const refundsJobs = [];
