import { createPageSchema, createSinglePage } from '../../db/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { PAYMENT_STATES } from '../clients/clientStates.js';
import { cardInputSchema, paymentMethodSchema } from './paymentMethods.schemas.js';
import { addCard, listSavedCards, removeCard, setDefaultCard } from './paymentMethods.service.js';

export const paymentMethodsRoutes = [
  {
    method: 'get',
    path: '/payment-methods',
    operationId: 'listPaymentMethods',
    summary: 'List saved cards, the default first',
    access: 'client',
    response: createPageSchema(paymentMethodSchema),
    handler: async ({ client }, { database }) =>
      createSinglePage(await listSavedCards(database, client.id)),
  },
  {
    method: 'post',
    path: '/payment-methods',
    operationId: 'addPaymentMethod',
    summary: 'Tokenise and save a card',
    description: 'A saved card with the same brand and last four digits is updated instead.',
    access: 'client',
    allowedStates: PAYMENT_STATES,
    body: cardInputSchema,
    status: 201,
    response: paymentMethodSchema,
    errors: {
      409: ['TOO_MANY_CARDS', 'CLIENT_ERASED'],
      422: ['CARD_EXPIRED', 'CARD_REFUSED'],
      503: ['CARD_NOT_SAVED'],
    },
    handler: ({ client, body }, dependencies) => addCard(dependencies, client.id, body),
  },
  {
    method: 'put',
    path: '/payment-methods/:id/default',
    operationId: 'setDefaultPaymentMethod',
    summary: 'Make a card the default',
    access: 'client',
    allowedStates: PAYMENT_STATES,
    params: idParamsSchema,
    response: paymentMethodSchema,
    errors: { 422: ['CARD_EXPIRED'] },
    handler: ({ client, params }, { database }) => setDefaultCard(database, client.id, params.id),
  },
  {
    method: 'delete',
    path: '/payment-methods/:id',
    operationId: 'removePaymentMethod',
    summary: 'Remove a card',
    description: 'Removing the default card promotes the newest unexpired one.',
    access: 'client',
    allowedStates: PAYMENT_STATES,
    params: idParamsSchema,
    errors: { 409: ['METHOD_USED_BY_AUTOPAY'] },
    handler: ({ client, params }, { database }) => removeCard(database, client.id, params.id),
  },
];
