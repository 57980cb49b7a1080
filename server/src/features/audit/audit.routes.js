import { z } from 'zod';
import { createPageSchema, newestFirstQuerySchema } from '../../db/pagination.js';
import { idSchema, instantSchema } from '../../http/schemas.js';
import { listAuditRecords } from './audit.repository.js';

const auditRecordSchema = z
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

export const auditRoutes = [
  {
    method: 'get',
    path: '/staff/audit-records',
    operationId: 'listAuditRecords',
    summary: 'List staff writes, newest first',
    access: 'staff',
    query: newestFirstQuerySchema,
    response: createPageSchema(auditRecordSchema),
    handler: ({ query }, { database }) => listAuditRecords(database, query),
  },
];
