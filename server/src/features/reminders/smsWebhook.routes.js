import { z } from 'zod';
import { UnauthorizedError } from '../../http/errors.js';
import { createTextSchema } from '../../http/schemas.js';
import { areSecretsEqual } from '../../utils/tokens.js';
import { handleSmsReply } from './smsOptOuts.service.js';

export const smsWebhookRoutes = [
  {
    method: 'get',
    path: '/webhooks/kannel',
    operationId: 'receiveSmsReply',
    summary: 'Receive a reply to a text, such as STOP or START',
    description: "The get-url of Kannel's default sms-service.",
    access: 'public',
    query: z.object({
      secret: createTextSchema(500).meta({ description: 'KANNEL_CALLBACK_SECRET' }),
      from: z
        .string()
        .trim()
        .regex(/^\+?\d{7,15}$/, 'must be an international number, with or without +'),
      text: createTextSchema(2000, { minLength: 0 }),
    }),
    // Kannel treats 204 as a failed request.
    status: 200,
    async handler({ query: { secret, from, text } }, { config, database }) {
      if (!config.kannel || !areSecretsEqual(secret, config.kannel.callbackSecret)) {
        throw new UnauthorizedError('secret does not match KANNEL_CALLBACK_SECRET');
      }
      await handleSmsReply(database, { phone: from.startsWith('+') ? from : `+${from}`, text });
    },
  },
];
