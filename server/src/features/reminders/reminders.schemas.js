import { z } from 'zod';
import { removeDuplicates } from '../../http/schemas.js';

export const REMINDER_CHANNELS = ['email', 'sms', 'voice'];
export const REMINDER_LEAD_MINUTES = [1440, 120];
export const DEFAULT_REMINDER_SETTINGS = { reminderChannels: ['email'], reminderLeads: [1440] };

export const reminderSettingsSchema = z
  .object({
    reminderChannels: z
      .array(z.enum(REMINDER_CHANNELS))
      .max(REMINDER_CHANNELS.length)
      .overwrite(removeDuplicates),
    reminderLeads: z
      .array(z.union(REMINDER_LEAD_MINUTES.map((leadMinutes) => z.literal(leadMinutes))))
      .max(REMINDER_LEAD_MINUTES.length)
      .overwrite(removeDuplicates)
      .meta({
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
