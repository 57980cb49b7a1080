import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/schemas.js';

export const requestStatusSchema = z.enum(['pending', 'completed']);

export const accountDeletionSchema = z
  .object({
    status: z.enum(['none', ...requestStatusSchema.options]),
    requestedAt: instantSchema.nullable(),
  })
  .meta({ id: 'AccountDeletion' });

export const deletionRequestSchema = z
  .object({
    id: idSchema,
    clientId: idSchema,
    status: requestStatusSchema,
    requestedAt: instantSchema,
    completedAt: instantSchema.nullable(),
  })
  .meta({ id: 'DeletionRequest' });
