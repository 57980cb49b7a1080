import { z } from 'zod';
import { idParamsSchema } from '../../http/schemas.js';
import { lockAccount } from '../ledger/ledger.service.js';
import { messageInputSchema, notificationSchema } from './notifications.schemas.js';
import { createNotification } from './notifications.service.js';

export const notificationsStaffRoutes = [
  {
    method: 'post',
    path: '/staff/clients/:id/notifications',
    operationId: 'sendAccountNotice',
    summary: 'Send an account notice to one client',
    description: "It is delivered whatever the client's preferences are.",
    access: 'staff',
    params: idParamsSchema,
    body: messageInputSchema.extend({ isEmailed: z.boolean().default(true) }),
    status: 201,
    response: notificationSchema,
    handler: ({ params, body }, { database }) =>
      database.runTransaction(async (transaction) => {
        const { clientId } = await lockAccount(transaction, params.id);
        return createNotification(transaction, { ...body, clientId, kind: 'account' });
      }),
  },
];
