import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../../http/schemas.js';
import { DEEP_LINKS } from './deepLinks.js';

const AMOUNT_PATTERN = /\p{Sc}\s?\d|\d\s?\p{Sc}/u;
const UNLOCK_CODE_PATTERN = /\d{4} ?\d{4}/;
const COURT_PATTERN = /\bcourts?\b/i;

function isDiscreet(text) {
  return ![AMOUNT_PATTERN, UNLOCK_CODE_PATTERN, COURT_PATTERN].some((pattern) =>
    pattern.test(text),
  );
}

/** A notice or news item that staff write. */
export const messageInputSchema = z.object({
  title: createTextSchema(100)
    .refine((title) => !/[\r\n]/.test(title), 'must be one line')
    .refine(isDiscreet, 'must not contain an amount, an unlock code or a mention of a court')
    .meta({
      description: 'Also the push text and the email subject: no amount, unlock code or "court".',
    }),
  body: createTextSchema(5000).meta({ description: 'Plain text.' }),
});

export const notificationSchema = z
  .object({
    id: idSchema,
    clientId: idSchema,
    kind: z.enum(['account', 'payment', 'appointment', 'document', 'news']),
    title: z.string(),
    body: z.string(),
    deepLink: z.string().meta({
      description: 'The screen to open. The examples are every template; `:id` is a record id.',
      examples: Object.values(DEEP_LINKS),
    }),
    readAt: instantSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Notification' });
