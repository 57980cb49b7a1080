import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';
import {
  amountCentsSchema,
  createTextSchema,
  emailSchema,
  httpsUrlSchema,
  phoneSchema,
  removeDuplicates,
  timeZoneSchema,
} from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';
import { REQUIRABLE_DOCUMENT_TYPES } from '../documents/documentTypes.js';
import { REMINDER_CHANNELS } from '../reminders/reminders.schemas.js';

function hasTwoDecimalDigits(currency) {
  if (!Intl.supportedValuesOf('currency').includes(currency)) return false;
  const format = new Intl.NumberFormat('en-US', { style: 'currency', currency });
  return format.resolvedOptions().maximumFractionDigits === 2;
}

export const programSettingsInputSchema = z.object({
  name: createTextSchema(60),
  supportPhone: phoneSchema,
  supportEmail: emailSchema,
  postalAddress: createTextSchema(200),
  privacyUrl: httpsUrlSchema,
  termsUrl: httpsUrlSchema,
  currency: z.string().refine(hasTwoDecimalDigits, 'must be an ISO 4217 code with 2 decimals'),
  country: z.string().refine((code) => isSupportedCountry(code), 'must be an ISO 3166-1 code'),
  timeZone: timeZoneSchema,
  enrolmentFeeCents: amountCentsSchema,
  monthlyFeeCents: amountCentsSchema,
  unlockFeeCents: amountCentsSchema
    .min(1)
    .nullable()
    .meta({ description: 'Null where the program does not sell unlock codes.' }),
  requiredDocumentTypes: z
    .array(z.enum(REQUIRABLE_DOCUMENT_TYPES))
    .overwrite(removeDuplicates)
    .default(REQUIRABLE_DOCUMENT_TYPES)
    .meta({ description: 'Required in addition to both sides of the ID.' }),
});

export const programSettingsSchema = programSettingsInputSchema
  .extend({
    reminderChannels: z.array(z.enum(REMINDER_CHANNELS)),
    limits: z.object(Object.fromEntries(Object.keys(LIMITS).map((name) => [name, z.int()]))),
  })
  .meta({ id: 'ProgramSettings' });
