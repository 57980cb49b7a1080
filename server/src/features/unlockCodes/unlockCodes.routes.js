import { z } from 'zod';
import { createPageSchema, newestFirstQuerySchema } from '../../db/pagination.js';
import { idempotencyHeadersSchema } from '../../http/schemas.js';
import { paymentDetailsSchema } from '../payments/payments.schemas.js';
import { listUnlockCodes } from './unlockCodes.repository.js';
import { unlockCodeSchema, unlockPurchaseInputSchema } from './unlockCodes.schemas.js';
import { unlockCodesStaffRoutes } from './unlockCodes.staff.routes.js';
import { buyUnlockCode } from './unlockPurchase.service.js';

export const unlockCodesRoutes = [
  {
    method: 'post',
    path: '/unlock-codes',
    operationId: 'buyUnlockCode',
    summary: 'Buy an unlock code for an active device',
    description:
      'For an `installed` or `suspended` client. Idempotency and pending payments work as for `POST /payments`. `unlockCode` is null until the payment succeeds, and `GET /payments/{id}` then returns it.',
    access: 'client',
    headers: idempotencyHeadersSchema,
    body: unlockPurchaseInputSchema,
    status: 201,
    response: z
      .object({ payment: paymentDetailsSchema, unlockCode: paymentDetailsSchema.shape.unlockCode })
      .meta({ id: 'UnlockPurchase' }),
    errors: {
      403: ['STATE_NOT_ALLOWED'],
      404: ['NOT_FOUND'],
      409: [
        'PAYMENT_PENDING',
        'IDEMPOTENCY_KEY_REUSED',
        'UNLOCK_NOT_OFFERED',
        'UNLOCK_FEE_CHANGED',
        'DEVICE_NOT_ACTIVE',
      ],
      422: ['CARD_EXPIRED'],
    },
    handler: ({ client, headers, body }, dependencies) =>
      buyUnlockCode(dependencies, client.id, {
        ...body,
        idempotencyKey: headers['idempotency-key'],
      }),
  },
  {
    method: 'get',
    path: '/unlock-codes',
    operationId: 'listUnlockCodes',
    summary: 'List unlock codes, newest first',
    access: 'client',
    query: newestFirstQuerySchema,
    response: createPageSchema(unlockCodeSchema),
    handler: ({ client, query }, { database }) => listUnlockCodes(database, client.id, query),
  },
  ...unlockCodesStaffRoutes,
];
