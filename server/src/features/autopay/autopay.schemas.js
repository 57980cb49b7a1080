import { z } from 'zod';
import { dateSchema, idSchema, instantSchema } from '../../http/schemas.js';
import { LAST_COMMON_DAY } from '../billing/billingSchedule.js';

const chargeDaySchema = z.int().min(1).max(LAST_COMMON_DAY);

export const autopayInputSchema = z
  .discriminatedUnion('enabled', [
    z.object({ enabled: z.literal(true), methodId: idSchema, chargeDay: chargeDaySchema }),
    z.object({ enabled: z.literal(false) }),
  ])
  .meta({ id: 'AutopayInput' });

const chargeDayOptionSchema = z
  .object({
    chargeDay: chargeDaySchema,
    runDate: dateSchema,
    expectedAmountCents: z
      .int()
      .meta({ description: 'The balance plus the fees that post by runDate. 0 if no charge.' }),
  })
  .meta({ id: 'ChargeDayOption' });

export const autopaySchema = z
  .object({
    enabled: z.boolean(),
    methodId: idSchema.nullable(),
    chargeDay: chargeDaySchema.nullable().meta({ description: 'Null until first turned on.' }),
    nextRunDate: dateSchema.nullable(),
    nextRunAt: instantSchema
      .nullable()
      .meta({ description: "The start of nextRunDate in the program's time zone." }),
    consentText: z.string().meta({ description: 'Recorded when autopay is turned on or changed.' }),
    consentedAt: instantSchema.nullable(),
    chargeDayOptions: z
      .array(chargeDayOptionSchema)
      .meta({ description: 'The next run that each charge day gives if it is saved today.' }),
  })
  .meta({ id: 'Autopay' });
