import { createPageSchema, newestFirstQuerySchema } from '../../db/pagination.js';
import { listAuditRecords } from './audit.repository.js';
import { auditRecordSchema } from './audit.schemas.js';

export const auditStaffRoutes = [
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
