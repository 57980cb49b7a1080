import { z } from 'zod';
import { newestFirstQuerySchema } from '../../db/pagination.js';
import { createTextSchema, dateSchema, idSchema, instantSchema } from '../../http/schemas.js';
import { CLIENT_STATES } from './clientStates.js';

const clientStateSchema = z.enum(CLIENT_STATES).meta({ id: 'ClientState' });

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

export const searchQuerySchema = newestFirstQuerySchema.extend({
  search: createTextSchema(254, { minLength: 2 }).optional().meta({
    description:
      'Words that each start a name, email, phone or licence number; or a whole plate, VIN or device serial. Case, accents and punctuation are ignored. A word of 1 or 2 characters must match in full.',
  }),
  state: clientStateSchema.optional(),
});

export const stateChangeSchema = z.object({
  state: clientStateSchema,
  reason: createTextSchema(300).optional().meta({ description: 'Shown to the client.' }),
});
