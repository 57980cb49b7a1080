import { sendReminder } from './reminders.service.js';

export const remindersJobs = [
  {
    name: 'send_reminder',
    handler: (reminder, dependencies) => sendReminder(dependencies, reminder),
  },
];
