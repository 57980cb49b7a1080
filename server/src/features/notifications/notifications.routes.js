import { createPageSchema, newestFirstQuerySchema } from '../../db/pagination.js';
import { NotFoundError } from '../../http/errors.js';
import { idParamsSchema } from '../../http/schemas.js';
import {
  findNotification,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from './notifications.repository.js';
import { notificationSchema } from './notifications.schemas.js';
import { notificationsStaffRoutes } from './notifications.staff.routes.js';

function requireNotification(notification, notificationId) {
  if (!notification) throw new NotFoundError(`notificationId=${notificationId} does not exist`);
  return notification;
}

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
    handler: async ({ client, params }, { database }) =>
      requireNotification(await findNotification(database, client.id, params.id), params.id),
  },
  {
    method: 'post',
    path: '/notifications/:id/read',
    operationId: 'markNotificationRead',
    summary: 'Mark a notification as read',
    access: 'client',
    params: idParamsSchema,
    response: notificationSchema,
    handler: async ({ client, params }, { database }) =>
      requireNotification(await markNotificationRead(database, client.id, params.id), params.id),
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
