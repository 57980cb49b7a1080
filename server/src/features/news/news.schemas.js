import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/schemas.js';

export const newsCategorySchema = z.enum(['newsletters', 'promotions', 'updates']);

export const newsSchema = z
  .object({
    id: idSchema,
    category: newsCategorySchema,
    title: z.string(),
    body: z.string(),
    recipientCount: z
      .int()
      .meta({ description: 'The number of inboxes that it has reached so far.' }),
    createdAt: instantSchema,
    completedAt: instantSchema.nullable(),
  })
  .meta({ id: 'News' });
