export const receiptsJobs = [];
