import { ENROLLED_STATES } from '../clients/clientStates.js';
import { autopayInputSchema, autopaySchema } from './autopay.schemas.js';
import { getAutopay, saveAutopay } from './autopay.service.js';

export const autopayRoutes = [
  {
    method: 'get',
    path: '/autopay',
    operationId: 'getAutopay',
    summary: 'Read the autopay settings and the next scheduled charge',
    access: 'client',
    response: autopaySchema,
    handler: ({ client }, { database }) => getAutopay(database, client.id),
  },
  {
    method: 'put',
    path: '/autopay',
    operationId: 'saveAutopay',
    summary: 'Turn autopay on or off, or change its card or charge day',
    access: 'client',
    allowedStates: ENROLLED_STATES,
    body: autopayInputSchema,
    response: autopaySchema,
    errors: { 422: ['CARD_EXPIRED'] },
    handler: ({ client, body }, { database }) => saveAutopay(database, client.id, body),
  },
];
