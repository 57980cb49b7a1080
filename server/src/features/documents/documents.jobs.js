export const documentsJobs = [];
