import { z } from 'zod';
import { savePushToken } from './push.repository.js';

const pushTokenSchema = z
  .object({
    token: z.string().regex(/^[\w:.-]{1,1024}$/, 'must be an APNs or FCM device token'),
    platform: z.enum(['ios', 'android']),
  })
  .meta({ id: 'PushToken' });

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
