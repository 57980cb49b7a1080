import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/schemas.js';

export const auditRecordSchema = z
  .object({
    id: idSchema,
    staffKeyId: idSchema,
    staffKeyName: z.string(),
    operationId: z.string(),
    pathParameters: z.record(z.string(), z.string()),
    fieldNames: z.array(z.string()),
    outcome: z.enum(['started', 'succeeded', 'failed']),
    createdAt: instantSchema,
  })
  .meta({ id: 'AuditRecord' });
