import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../../http/schemas.js';
import { clientSchema } from '../clients/clients.schemas.js';

// The first model year with 17-character VINs.
const MIN_MODEL_YEAR = 1981;
// A model year can go on sale during the preceding calendar year.
const MAX_YEARS_AHEAD = 2;

const vinSchema = z
  .string()
  .overwrite((vin) => vin.replace(/[\s-]/g, '').toUpperCase())
  .regex(/^[A-HJ-NPR-Z0-9]{17}$/, 'must have 17 letters and digits, without I, O or Q')
  .meta({ description: 'Lower case, spaces and hyphens are normalised before validation.' });

const modelYearSchema = z
  .int()
  .min(MIN_MODEL_YEAR)
  .refine(
    (year) => year <= new Date().getUTCFullYear() + MAX_YEARS_AHEAD,
    `must be at most ${MAX_YEARS_AHEAD} years ahead`,
  );

export const vehicleInputSchema = z
  .object({
    make: createTextSchema(40),
    model: createTextSchema(60),
    year: modelYearSchema,
    plate: createTextSchema(12).toUpperCase(),
    vin: vinSchema,
  })
  .meta({ id: 'VehicleInput' });

export const vehicleSchema = z
  .object({
    id: idSchema,
    make: z.string(),
    model: z.string(),
    year: z.int(),
    plate: z.string(),
    vin: z.string(),
  })
  .meta({ id: 'Vehicle' });

export const vehicleAwaitingDeviceSchema = z
  .object({
    ...vehicleSchema.shape,
    createdAt: instantSchema,
    client: clientSchema.pick({ id: true, state: true, firstName: true, lastName: true }),
  })
  .meta({ id: 'VehicleAwaitingDevice' });
