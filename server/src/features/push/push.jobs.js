export const pushJobs = [];
