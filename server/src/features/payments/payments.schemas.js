import { z } from 'zod';
import { newestFirstQuerySchema } from '../../db/pagination.js';
import { PROCESSOR_FAILURE_CODES } from '../../gateways/paymentProcessor.js';
import { amountCentsSchema, idSchema, instantSchema } from '../../http/schemas.js';
import { refundSchema } from '../refunds/refunds.schemas.js';
import { unlockCodeSchema } from '../unlockCodes/unlockCodes.schemas.js';

const paymentPurposeSchema = z
  .enum(['balance', 'unlock', 'enrolment'])
  .meta({ id: 'PaymentPurpose' });

export const paymentInputSchema = z.object({ amountCents: amountCentsSchema, methodId: idSchema });

export const paymentQuerySchema = newestFirstQuerySchema.extend({
  purpose: paymentPurposeSchema.optional(),
});

export const paymentSchema = z
  .object({
    id: idSchema,
    clientId: idSchema,
    amountCents: z.int(),
    purpose: paymentPurposeSchema,
    methodId: idSchema,
    card: z.object({ brand: z.string(), last4: z.string() }),
    isAutopay: z.boolean(),
    status: z.enum(['pending', 'succeeded', 'failed', 'refunded']),
    failureCode: z
      .enum([...PROCESSOR_FAILURE_CODES, 'NOT_CONFIRMED'])
      .nullable()
      .meta({ description: '`NOT_CONFIRMED` means that the processor never reported a result.' }),
    processorRef: z.string().nullable(),
    receiptNo: z.string(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Payment' });

export const paymentDetailsSchema = z
  .object({
    ...paymentSchema.shape,
    balanceAfterCents: z
      .int()
      .nullable()
      .meta({ description: 'Null unless the payment reduced the balance.' }),
    refundStatus: refundSchema.shape.status.nullable(),
    refundReason: refundSchema.shape.reason.nullable(),
    // `.nullable()` would make the named schema itself nullable in openapi.yaml.
    unlockCode: z.union([unlockCodeSchema, z.null()]),
  })
  .meta({ id: 'PaymentDetails' });
