import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';

export const preferenceChoicesSchema = z.object({
  newsletters: z.boolean(),
  promotions: z.boolean(),
  updates: z.boolean(),
});

export const preferencesSchema = preferenceChoicesSchema
  .extend({
    clientId: idSchema,
    pushToken: z
      .string()
      .nullable()
      .meta({ description: 'The token that this session registered.' }),
  })
  .meta({ id: 'Preferences' });
