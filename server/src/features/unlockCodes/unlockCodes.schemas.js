import { z } from 'zod';
import { amountCentsSchema, idSchema, instantSchema } from '../../http/schemas.js';
import { vehicleSchema } from '../vehicles/vehicles.schemas.js';

export const unlockPurchaseInputSchema = z.object({
  deviceId: idSchema,
  methodId: idSchema,
  expectedFeeCents: amountCentsSchema.meta({ description: 'The fee that the client was shown.' }),
});

const feedEntrySchema = z.object({
  id: idSchema,
  deviceId: idSchema,
  deviceSerial: z.string(),
  code: z.string(),
  issuedAt: instantSchema,
  expiresAt: instantSchema,
});

export const unlockCodeSchema = feedEntrySchema
  .extend({
    paymentId: idSchema,
    amountCents: z.int(),
    isRefunded: z.boolean(),
    vehicle: vehicleSchema.pick({ year: true, make: true, model: true, plate: true }),
  })
  .meta({ id: 'UnlockCode' });

export const unlockCodeFeedSchema = z
  .object({
    items: z.array(feedEntrySchema),
    nextCursor: z.string().meta({ description: 'The `cursor` for the next poll. Never null.' }),
  })
  .meta({ id: 'UnlockCodeFeed' });
