import express from 'express';
import { z } from 'zod';
import { UnauthorizedError } from '../../http/errors.js';
import { idSchema } from '../../http/schemas.js';
import { reconcileRefund } from '../refunds/refunds.service.js';
import { reconcilePayment } from './paymentReconciliation.service.js';

function isUuid(value) {
  return idSchema.safeParse(value).success;
}

// Events repeat and arrive out of order, so an event only names the record to look up.
async function receiveWebhook({ request }, dependencies) {
  const event = dependencies.paymentProcessor.parseWebhook({
    rawBody: request.body ?? Buffer.alloc(0),
    headers: request.headers,
  });
  if (!event) throw new UnauthorizedError('webhook signature is invalid');
  if (isUuid(event.refundId)) await reconcileRefund(dependencies, event.refundId);
  if (isUuid(event.chargeId)) await reconcilePayment(dependencies, event.chargeId);
}

export const paymentWebhookRoutes = [
  {
    method: 'post',
    path: '/webhooks/payments',
    operationId: 'receivePaymentWebhook',
    summary: 'Receive a signed event from the payment processor',
    description: 'An event for an unknown payment or refund is acknowledged and ignored.',
    access: 'public',
    bodyParser: {
      contentType: 'application/json',
      middleware: express.raw({ type: 'application/json', limit: '100kb' }),
      schema: z.looseObject({}),
    },
    errors: { 401: ['UNAUTHORIZED'] },
    handler: receiveWebhook,
  },
];
