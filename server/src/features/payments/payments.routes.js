import { z } from 'zod';
import { createPageSchema } from '../../db/pagination.js';
import { idempotencyHeadersSchema, idParamsSchema } from '../../http/schemas.js';
import { PAYMENT_STATES } from '../clients/clientStates.js';
import { listPayments } from './payments.repository.js';
import {
  paymentDetailsSchema,
  paymentInputSchema,
  paymentQuerySchema,
  paymentSchema,
} from './payments.schemas.js';
import { findAttemptedPayment, getPaymentDetails, payBalance } from './payments.service.js';
import { paymentsStaffRoutes } from './payments.staff.routes.js';
import { paymentWebhookRoutes } from './paymentWebhook.routes.js';

export const paymentsRoutes = [
  {
    method: 'post',
    path: '/payments',
    operationId: 'createPayment',
    summary: 'Pay toward the balance',
    description:
      'A decline is a payment with `status: failed`. Poll a `pending` payment until it settles. Repeating a request with the same `Idempotency-Key` returns the first payment. A 409 carries the `paymentId` that the request conflicts with.',
    access: 'client',
    allowedStates: PAYMENT_STATES,
    headers: idempotencyHeadersSchema,
    body: paymentInputSchema,
    status: 201,
    response: paymentDetailsSchema,
    errors: {
      404: ['NOT_FOUND'],
      409: ['PAYMENT_PENDING', 'IDEMPOTENCY_KEY_REUSED'],
      422: ['AMOUNT_BELOW_MINIMUM', 'AMOUNT_EXCEEDS_BALANCE', 'CARD_EXPIRED'],
    },
    handler: ({ client, headers, body }, dependencies) =>
      payBalance(dependencies, client.id, { ...body, idempotencyKey: headers['idempotency-key'] }),
  },
  {
    method: 'get',
    path: '/payments',
    operationId: 'listPayments',
    summary: 'List payments, newest first',
    access: 'client',
    query: paymentQuerySchema,
    response: createPageSchema(paymentSchema),
    handler: ({ client, query }, { database }) => listPayments(database, client.id, query),
  },
  {
    method: 'get',
    path: '/payments/:id',
    operationId: 'getPayment',
    summary: 'Read a payment, with its refund and unlock code',
    access: 'client',
    params: idParamsSchema,
    response: paymentDetailsSchema,
    handler: ({ client, params }, { database }) =>
      getPaymentDetails(database, client.id, params.id),
  },
  {
    method: 'get',
    path: '/payment-attempt',
    operationId: 'getPaymentAttempt',
    summary: 'Find the payment that an idempotency key created',
    description:
      'Recovers a lost reply to `POST /payments` or `POST /unlock-codes` without starting a charge. `payment` is null if no such request has been recorded.',
    access: 'client',
    headers: idempotencyHeadersSchema,
    response: z.object({ payment: z.union([paymentDetailsSchema, z.null()]) }),
    handler: async ({ client, headers }, { database }) => ({
      payment: await findAttemptedPayment(database, client.id, headers['idempotency-key']),
    }),
  },
  ...paymentsStaffRoutes,
  ...paymentWebhookRoutes,
];
