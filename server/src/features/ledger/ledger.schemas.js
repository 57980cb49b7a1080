import { z } from 'zod';
import {
  amountCentsSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
} from '../../http/schemas.js';

export const accountSchema = z
  .object({
    clientId: idSchema,
    balanceCents: z.int().meta({ description: 'Negative when the client is in credit.' }),
    pastDueCents: z.int(),
    currency: z.string(),
    nextDueDate: dateSchema.nullable(),
    compliance: z.enum(['good', 'overdue']),
    nextBillingDate: dateSchema
      .nullable()
      .meta({ description: 'First day of the next billing cycle. Null before installation.' }),
    cycleFeeCents: z.int().meta({ description: 'The monthly fee for all active devices.' }),
  })
  .meta({ id: 'Account' });

export const ledgerEntrySchema = z
  .object({
    id: idSchema,
    kind: z.enum([
      'opening_balance',
      'enrolment_fee',
      'monthly_fee',
      'charge',
      'payment',
      'refund',
      'credit',
      'write_off',
    ]),
    amountCents: z.int().meta({ description: 'Negative for a payment or credit.' }),
    balanceAfterCents: z.int(),
    description: z.string(),
    dueDate: dateSchema.nullable(),
    paymentId: idSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'LedgerEntry' });

export const adjustmentInputSchema = z.object({
  kind: z.enum(['charge', 'credit']),
  amountCents: amountCentsSchema.min(1).meta({ description: 'Positive for either kind.' }),
  description: createTextSchema(120).meta({ description: 'Shown to the client.' }),
});
