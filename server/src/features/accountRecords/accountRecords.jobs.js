import { deleteExpiredRecords } from './accountRecords.service.js';

export const accountRecordsJobs = [
  {
    name: 'delete_expired_account_records',
    schedule: '25 7 * * *',
    handler: (payload, dependencies) => deleteExpiredRecords(dependencies),
  },
];
