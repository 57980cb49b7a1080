import { z } from 'zod';

export const pushTokenSchema = z
  .object({
    token: z.string().regex(/^[\w:.-]{1,1024}$/, 'must be an APNs or FCM device token'),
    platform: z.enum(['ios', 'android']),
  })
  .meta({ id: 'PushToken' });
