import { runDailyBilling } from './dailyBilling.service.js';

export const billingJobs = [
  {
    name: 'run_daily_billing',
    // Cron is UTC only. The first hourly run after the program's midnight does the day's work, and
    // later runs take the accounts that failed or were waiting for a pending payment.
    schedule: '0 * * * *',
    handler: (payload, dependencies) => runDailyBilling(dependencies),
  },
];
