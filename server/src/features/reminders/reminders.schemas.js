import { z } from 'zod';

export const REMINDER_CHANNELS = ['email', 'sms', 'voice'];
export const REMINDER_LEAD_MINUTES = [1440, 120];
export const DEFAULT_REMINDER_SETTINGS = { reminderChannels: ['email'], reminderLeads: [1440] };

function createSubsetSchema(values) {
  return z
    .array(z.literal(values))
    .max(values.length)
    .overwrite((items) => [...new Set(items)]);
}

export const reminderSettingsSchema = z
  .object({
    reminderChannels: createSubsetSchema(REMINDER_CHANNELS),
    reminderLeads: createSubsetSchema(REMINDER_LEAD_MINUTES).meta({
      description: 'Minutes before the start.',
    }),
  })
  .refine(
    ({ reminderChannels, reminderLeads }) =>
      reminderChannels.length === 0 || reminderLeads.length > 0,
    {
      path: ['reminderLeads'],
      error: 'must not be empty unless reminderChannels is empty',
    },
  );
