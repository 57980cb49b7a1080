import { z } from 'zod';
import { dateSchema, idSchema, instantSchema } from '../../http/schemas.js';
import { CLIENT_STATES } from './clientStates.js';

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
