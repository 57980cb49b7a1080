import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../../http/schemas.js';
import { vehicleSchema } from '../vehicles/vehicles.schemas.js';

export const serialSchema = createTextSchema(40);

export const deviceInputSchema = z.object({ vehicleId: idSchema, serial: serialSchema });

export const deviceSummarySchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  serial: z.string(),
  status: z.enum(['pending', 'active', 'removed']),
  installedAt: instantSchema.nullable(),
  removedAt: instantSchema.nullable(),
});

export const deviceSchema = deviceSummarySchema
  .extend({ vehicle: vehicleSchema })
  .meta({ id: 'Device' });
