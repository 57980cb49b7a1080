export const newsJobs = [];
