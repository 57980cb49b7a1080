export function insertNotification(transaction, { clientId, kind, title, body, deepLink }) {
  return transaction.queryRow(
    `INSERT INTO notifications (client_id, kind, title, body, deep_link, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     RETURNING id`,
    [clientId, kind, title, body, deepLink, new Date()],
  );
}

export function findNotificationWithRecipient(database, notificationId) {
  return database.queryRow(
    `SELECT notifications.title, notifications.body, clients.email, clients.first_name
     FROM notifications JOIN clients ON clients.id = notifications.client_id
     WHERE notifications.id = $1`,
    [notificationId],
  );
}
