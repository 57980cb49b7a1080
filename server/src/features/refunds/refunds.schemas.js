import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/schemas.js';

export const refundSchema = z
  .object({
    id: idSchema,
    paymentId: idSchema,
    clientId: idSchema,
    amountCents: z.int(),
    reason: z.enum(['staff_request', 'device_not_active', 'late_success']),
    status: z.enum(['pending', 'succeeded', 'failed']),
    createdAt: instantSchema,
    settledAt: instantSchema.nullable(),
  })
  .meta({ id: 'Refund' });
