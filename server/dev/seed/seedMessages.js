import { randomUUID } from 'node:crypto';
import { buildDeepLink, DEEP_LINKS } from '../../src/features/notifications/deepLinks.js';
import { addDuration } from '../../src/utils/dates.js';
import { insertRow } from './insertRow.js';
import { listPastNotifications } from './notificationHistory.js';

const UNREAD_COUNTS = { active: 2, overdue: 2, pending: 2, checkin: 1, suspended: 2, closed: 0 };

const NEWS_ITEM = {
  kind: 'news',
  title: 'Taking your car to a garage?',
  body: [
    'Disconnecting the battery cuts the power to your device, and the device records it.',
    'Before any work on your car, add a note to your account with the date and the name of the garage. Keep the invoice, and upload it under Documents.',
    'If the device does not start afterwards, book a repair visit at any service centre.',
  ].join('\n\n'),
};

// Oldest first.
const NOTES_BY_LOGIN = {
  active: [
    {
      authorRole: 'client',
      ageHours: 530,
      body: 'I am driving to North Carolina next week. Does the device work in other states?',
    },
    {
      authorRole: 'staff',
      ageHours: 510,
      body: 'Yes, it works in every state and there is nothing to set up. Have a good trip.',
    },
    {
      authorRole: 'client',
      ageHours: 0.5,
      body: 'The car is at the garage on Monday for a new battery, so the device will lose power for an hour.',
    },
  ],
  overdue: [
    {
      authorRole: 'client',
      ageHours: 50,
      body: 'My bank is replacing my card. I will pay as soon as the new one arrives.',
    },
  ],
  suspended: [
    {
      authorRole: 'staff',
      ageHours: 96,
      body: 'Your account is suspended because your device has not reported for 14 days. Please call us, or book a repair visit.',
    },
  ],
};

function subtractHours(hourCount) {
  return addDuration(new Date(), { hours: -hourCount });
}

/** Resolves to the notifications of the staff notes. */
async function seedNotes(database, client, notes = []) {
  for (const { ageHours, ...note } of notes) {
    await insertRow(database, 'notes', {
      ...note,
      clientId: client.id,
      createdAt: subtractHours(ageHours),
    });
  }
  return notes
    .filter((note) => note.authorRole === 'staff')
    .map(({ body, ageHours }) => ({
      kind: 'account',
      title: 'New note from program staff',
      body,
      deepLink: DEEP_LINKS.notes,
      createdAt: subtractHours(ageHours),
    }));
}

async function seedInbox(database, client, notifications, unreadCount) {
  const oldestFirst = notifications.toSorted((first, second) => first.createdAt - second.createdAt);
  for (const [index, notification] of oldestFirst.entries()) {
    const id = randomUUID();
    await insertRow(database, 'notifications', {
      id,
      clientId: client.id,
      deepLink: buildDeepLink(DEEP_LINKS.notification, id),
      readAt: index < oldestFirst.length - unreadCount ? notification.createdAt : null,
      ...notification,
    });
  }
}

export async function seedMessages({ database, clients }) {
  for (const [loginName, client] of Object.entries(clients)) {
    const notifications = [
      ...(await listPastNotifications(database, client)),
      ...(await seedNotes(database, client, NOTES_BY_LOGIN[loginName])),
      { ...NEWS_ITEM, createdAt: subtractHours(5) },
    ];
    await seedInbox(database, client, notifications, UNREAD_COUNTS[loginName]);
  }
}
