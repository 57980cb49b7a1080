import { createPageSchema, newestFirstQuerySchema } from '../../db/pagination.js';
import { requireRecord } from '../../http/errors.js';
import { idParamsSchema } from '../../http/schemas.js';
import {
  findNotification,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from './notifications.repository.js';
import { notificationSchema } from './notifications.schemas.js';
import { notificationsStaffRoutes } from './notifications.staff.routes.js';

export const notificationsRoutes = [
  {
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    summary: 'List the inbox, newest first',
    access: 'client',
    query: newestFirstQuerySchema,
    response: createPageSchema(notificationSchema).meta({ id: 'NotificationPage' }),
    handler: ({ client, query }, { database }) => listNotifications(database, client.id, query),
  },
  {
    method: 'get',
    path: '/notifications/:id',
    operationId: 'getNotification',
    summary: 'Get a notification without marking it as read',
    access: 'client',
    params: idParamsSchema,
    response: notificationSchema,
    async handler({ client, params }, { database }) {
      const notification = await findNotification(database, client.id, params.id);
      return requireRecord(notification, `notificationId=${params.id}`);
    },
  },
  {
    method: 'post',
    path: '/notifications/:id/read',
    operationId: 'markNotificationRead',
    summary: 'Mark a notification as read',
    access: 'client',
    params: idParamsSchema,
    response: notificationSchema,
    async handler({ client, params }, { database }) {
      const notification = await markNotificationRead(database, client.id, params.id);
      return requireRecord(notification, `notificationId=${params.id}`);
    },
  },
  {
    method: 'post',
    path: '/notifications/read-all',
    operationId: 'markAllNotificationsRead',
    summary: 'Mark every notification as read',
    access: 'client',
    handler: ({ client }, { database }) => markAllNotificationsRead(database, client.id),
  },
  ...notificationsStaffRoutes,
];
