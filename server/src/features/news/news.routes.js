import { z } from 'zod';
import { createPageSchema, newestFirstQuerySchema } from '../../db/pagination.js';
import { idempotencyHeadersSchema, idSchema, instantSchema } from '../../http/schemas.js';
import { messageInputSchema } from '../notifications/notifications.schemas.js';
import { listNews } from './news.repository.js';
import { publishNews } from './news.service.js';

const categorySchema = z.enum(['newsletters', 'promotions', 'updates']);

const newsSchema = z
  .object({
    id: idSchema,
    category: categorySchema,
    title: z.string(),
    body: z.string(),
    recipientCount: z
      .int()
      .meta({ description: 'The number of inboxes that it has reached so far.' }),
    createdAt: instantSchema,
    completedAt: instantSchema.nullable(),
  })
  .meta({ id: 'News' });

export const newsRoutes = [
  {
    method: 'post',
    path: '/staff/news',
    operationId: 'publishNews',
    summary: 'Send news to every client who has its category on',
    description:
      'The worker delivers it by inbox, email and push. Repeating a request with the same Idempotency-Key returns the first news item.',
    access: 'staff',
    headers: idempotencyHeadersSchema,
    body: messageInputSchema.extend({ category: categorySchema }),
    status: 201,
    response: newsSchema,
    errors: { 409: ['IDEMPOTENCY_KEY_REUSED'] },
    handler: ({ headers, body }, { database }) =>
      publishNews(database, headers['idempotency-key'], body),
  },
  {
    method: 'get',
    path: '/staff/news',
    operationId: 'listNews',
    summary: 'List news with its delivery progress, newest first',
    access: 'staff',
    query: newestFirstQuerySchema,
    response: createPageSchema(newsSchema),
    handler: ({ query }, { database }) => listNews(database, query),
  },
];
