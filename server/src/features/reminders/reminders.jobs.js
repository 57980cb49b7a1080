export const remindersJobs = [];
