import { z } from 'zod';
import { dateSchema, idSchema, instantSchema } from '../../http/schemas.js';

export const CLIENT_STATES = ['prospect', 'enrolled_pending', 'installed', 'suspended', 'closed'];
export const OPEN_STATES = ['prospect', 'enrolled_pending', 'installed', 'suspended'];
export const PAYMENT_STATES = ['enrolled_pending', 'installed', 'suspended', 'closed'];
export const ENROLLED_STATES = ['enrolled_pending', 'installed', 'suspended'];
export const INSTALLED_STATES = ['installed', 'suspended'];

export const clientStateSchema = z.enum(CLIENT_STATES).meta({ id: 'ClientState' });

export const clientSchema = z
  .object({
    id: idSchema,
    authSubject: z.string(),
    state: clientStateSchema,
    email: z.string(),
    firstName: z.string().nullable(),
    lastName: z.string().nullable(),
    dob: dateSchema.nullable(),
    phone: z.string().nullable(),
    addressLine: z.string().nullable(),
    city: z.string().nullable(),
    region: z.string().nullable(),
    postalCode: z.string().nullable(),
    licenceNumber: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Client' });
