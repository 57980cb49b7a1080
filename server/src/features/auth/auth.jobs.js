import { deleteExpiredRateLimits } from '../../http/rateLimits.js';
import { deleteExpiredCodes } from './oneTimeCodes.repository.js';
import { deleteExpiredSessions } from './sessions.repository.js';

export const authJobs = [
  {
    name: 'delete_expired_credentials',
    schedule: '40 * * * *',
    async handler(payload, { database }) {
      await deleteExpiredCodes(database);
      await deleteExpiredSessions(database);
      await deleteExpiredRateLimits(database);
    },
  },
];
