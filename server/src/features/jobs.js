import { accountDeletionJobs } from './accountDeletion/accountDeletion.jobs.js';
import { accountRecordsJobs } from './accountRecords/accountRecords.jobs.js';
import { authJobs } from './auth/auth.jobs.js';
import { billingJobs } from './billing/billing.jobs.js';
import { documentsJobs } from './documents/documents.jobs.js';
import { newsJobs } from './news/news.jobs.js';
import { notificationsJobs } from './notifications/notifications.jobs.js';
import { paymentMethodsJobs } from './paymentMethods/paymentMethods.jobs.js';
import { paymentsJobs } from './payments/payments.jobs.js';
import { profileJobs } from './profile/profile.jobs.js';
import { pushJobs } from './push/push.jobs.js';
import { receiptsJobs } from './receipts/receipts.jobs.js';
import { refundsJobs } from './refunds/refunds.jobs.js';
import { remindersJobs } from './reminders/reminders.jobs.js';

/** @type {import('../jobs/jobRunner.js').Job[]} */
export const jobs = [
  ...authJobs,
  ...notificationsJobs,
  ...pushJobs,
  ...newsJobs,
  ...paymentsJobs,
  ...receiptsJobs,
  ...refundsJobs,
  ...paymentMethodsJobs,
  ...billingJobs,
  ...documentsJobs,
  ...remindersJobs,
  ...profileJobs,
  ...accountDeletionJobs,
  ...accountRecordsJobs,
];
