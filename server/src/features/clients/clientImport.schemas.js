import { z } from 'zod';
import { amountCentsSchema, dateSchema, emailSchema, instantSchema } from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';
import { getDayOfMonth, hasPassed } from '../../utils/dates.js';
import { LAST_COMMON_DAY } from '../billing/billingSchedule.js';
import { serialSchema } from '../devices/devices.schemas.js';
import { vehicleInputSchema } from '../vehicles/vehicles.schemas.js';
import { INSTALLED_STATES } from './clientStates.js';
import { personalDetailsSchema } from './personalDetails.schemas.js';

const importedDeviceSchema = z.object({
  serial: serialSchema,
  installedAt: instantSchema.refine(hasPassed, 'must not be in the future'),
  vehicle: vehicleInputSchema,
});

function hasDistinctVins(devices) {
  return new Set(devices.map(({ vehicle }) => vehicle.vin)).size === devices.length;
}

export const clientImportSchema = z
  .object({
    email: emailSchema,
    ...personalDetailsSchema.shape,
    state: z.enum(INSTALLED_STATES).default('installed'),
    devices: z
      .array(importedDeviceSchema)
      .min(1)
      .max(LIMITS.maxVehicles)
      .refine(hasDistinctVins, 'must each be in a vehicle with a different vin'),
    openingBalanceCents: z
      .int()
      .min(-amountCentsSchema.maxValue)
      .max(amountCentsSchema.maxValue)
      .meta({ description: 'Negative for a credit.' }),
    openingBalanceDueDate: dateSchema
      .optional()
      .meta({ description: 'Default: 35 days from today.' }),
    nextBillingDate: dateSchema
      .refine(
        (date) => getDayOfMonth(date) <= LAST_COMMON_DAY,
        `day of month must be from 1 to ${LAST_COMMON_DAY}`,
      )
      .meta({ description: 'The first day of the first cycle to bill. Today or later.' }),
  })
  .meta({ id: 'ClientImport' });
