import { PermanentDeliveryError } from '../../gateways/deliveryErrors.js';
import { sendReminder } from './reminders.service.js';

export const remindersJobs = [
  {
    name: 'send_reminder',
    async handler(reminder, dependencies) {
      try {
        await sendReminder(dependencies, reminder);
      } catch (error) {
        if (!(error instanceof PermanentDeliveryError)) throw error;
        dependencies.logger.error({ err: error, ...reminder }, 'reminder rejected by gateway');
      }
    },
  },
];
