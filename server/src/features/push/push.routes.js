import { savePushToken } from './push.repository.js';
import { pushTokenSchema } from './push.schemas.js';

export const pushRoutes = [
  {
    method: 'put',
    path: '/push-token',
    operationId: 'savePushToken',
    summary: "Register this phone's native push token",
    description: 'The registration ends with the session, or when another session sends the token.',
    access: 'client',
    body: pushTokenSchema,
    handler: ({ client, body }, { database }) => savePushToken(database, client.sessionId, body),
  },
];
