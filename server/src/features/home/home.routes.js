import { homeSchema } from './home.schemas.js';
import { getHome } from './home.service.js';

export const homeRoutes = [
  {
    method: 'get',
    path: '/home',
    operationId: 'getHome',
    summary: 'Read everything that the Home screen shows',
    access: 'client',
    response: homeSchema,
    handler: ({ client }, { database }) => getHome(database, client.id),
  },
];
