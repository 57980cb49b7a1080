import { z } from 'zod';
import { UnavailableError } from '../../http/errors.js';

const healthSchema = z.object({ status: z.literal('ok') });

export const healthRoutes = [
  {
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Report that the process is running',
    access: 'public',
    response: healthSchema,
    handler: () => ({ status: 'ok' }),
  },
  {
    method: 'get',
    path: '/ready',
    operationId: 'getReadiness',
    summary: 'Report that the migrated database is reachable',
    access: 'public',
    response: healthSchema,
    errors: { 503: ['DATABASE_UNAVAILABLE'] },
    async handler(input, { database }) {
      await database.queryRow('SELECT 1 FROM schema_migrations LIMIT 1').catch((cause) => {
        throw new UnavailableError('DATABASE_UNAVAILABLE', 'readiness query failed', { cause });
      });
      return { status: 'ok' };
    },
  },
];
