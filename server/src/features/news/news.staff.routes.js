import { createPageSchema, newestFirstQuerySchema } from '../../db/pagination.js';
import { idempotencyHeadersSchema } from '../../http/schemas.js';
import { messageInputSchema } from '../notifications/notifications.schemas.js';
import { listNews } from './news.repository.js';
import { newsCategorySchema, newsSchema } from './news.schemas.js';
import { publishNews } from './news.service.js';

export const newsStaffRoutes = [
  {
    method: 'post',
    path: '/staff/news',
    operationId: 'publishNews',
    summary: 'Send news to every client who has its category on',
    description:
      'The worker delivers it by inbox, email and push. Repeating a request with the same Idempotency-Key returns the first news item.',
    access: 'staff',
    headers: idempotencyHeadersSchema,
    body: messageInputSchema.extend({ category: newsCategorySchema }),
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
