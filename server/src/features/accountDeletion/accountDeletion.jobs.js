export const accountDeletionJobs = [];
