import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/schemas.js';

export const accountRecordSchema = z
  .object({
    id: idSchema,
    recordNo: z.string(),
    createdAt: instantSchema,
    expiresAt: instantSchema,
  })
  .meta({ id: 'AccountRecord' });
