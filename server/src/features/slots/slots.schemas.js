import { z } from 'zod';
import { dateSchema, idSchema, instantSchema } from '../../http/schemas.js';
import { addDays, addDuration } from '../../utils/dates.js';

const MAX_BATCH_SIZE = 500;
const MAX_RANGE_DAYS = 92;

const capacitySchema = z.int().min(0).max(1000);

const slotInputSchema = z
  .object({ startsAt: instantSchema, endsAt: instantSchema, capacity: capacitySchema })
  .refine(({ startsAt, endsAt }) => new Date(endsAt) > new Date(startsAt), {
    path: ['endsAt'],
    error: 'must be after startsAt',
  })
  .refine(({ startsAt, endsAt }) => new Date(endsAt) <= addDuration(startsAt, { hours: 12 }), {
    path: ['endsAt'],
    error: 'must be at most 12 hours after startsAt',
  });

export const slotBatchSchema = z.object({
  slots: z.array(slotInputSchema).min(1).max(MAX_BATCH_SIZE),
});

export const slotChangeSchema = z.object({ capacity: capacitySchema });

export const slotRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => to >= from && to <= addDays(from, MAX_RANGE_DAYS), {
    path: ['to'],
    error: `must be 0 to ${MAX_RANGE_DAYS} days after from`,
  });

export const slotSchema = z
  .object({
    id: idSchema,
    centreId: idSchema,
    startsAt: instantSchema.meta({ description: "With the centre's UTC offset." }),
    endsAt: instantSchema,
    timeZoneLabel: z.string(),
    capacity: z.int(),
    booked: z.int(),
  })
  .meta({ id: 'Slot' });
