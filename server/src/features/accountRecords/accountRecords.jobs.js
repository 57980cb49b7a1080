export const accountRecordsJobs = [];
