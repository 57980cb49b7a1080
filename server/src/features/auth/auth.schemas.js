import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';

export const oneTimeCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'must be 6 digits')
  .meta({ description: 'Spaces and hyphens are ignored.' });

export const sessionSchema = z
  .object({ token: z.string(), clientId: idSchema, isNewClient: z.boolean() })
  .meta({ id: 'Session' });
