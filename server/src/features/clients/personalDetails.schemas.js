import { z } from 'zod';
import { createTextSchema, dateSchema, phoneSchema } from '../../http/schemas.js';

/** The details that a client can change at any time. */
export const contactDetailsSchema = z.object({
  phone: phoneSchema,
  addressLine: createTextSchema(120),
  city: createTextSchema(60),
  region: createTextSchema(60),
  postalCode: createTextSchema(12),
});

export const personalDetailsSchema = z.object({
  firstName: createTextSchema(60),
  lastName: createTextSchema(60),
  dob: dateSchema.refine((dob) => new Date(dob) < new Date(), 'must be in the past'),
  ...contactDetailsSchema.shape,
  licenceNumber: createTextSchema(30),
});
