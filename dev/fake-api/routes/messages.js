import { randomUUID } from 'node:crypto';
import { CLIENT_ID, createId, createPage, findById, getInstantFromNow } from '../fixtureValues.js';

const NEWS_ID = createId(604);
const OWN_NOTE_ID = createId(650);

const NOTIFICATIONS = [
  {
    kind: 'document',
    title: 'A document needs another upload',
    body: 'Insurance: the policy dates are cut off.',
    deepLink: 'pacewell://documents',
    ageHours: 0,
  },
  {
    kind: 'payment',
    title: 'Your card expires soon',
    body: 'Add a new card to keep autopay running.',
    deepLink: 'pacewell://payment-methods',
    ageHours: 2,
  },
  {
    kind: 'payment',
    title: 'Your code is ready',
    body: 'You paid $35.00 with Visa 4242.',
    deepLink: 'pacewell://unlock-codes',
    ageHours: 200,
  },
  {
    kind: 'account',
    title: 'New note from program staff',
    body: 'Sorry about the wait at your visit. We have added a $10.00 credit.',
    deepLink: 'pacewell://notes',
    ageHours: 600,
  },
  {
    id: NEWS_ID,
    kind: 'news',
    title: 'Get your device ready for cold weather',
    body: 'A weak car battery can interrupt power to your device.\n\nHave your battery tested before the first frost, and add a note to your account before any garage visit.',
    deepLink: `pacewell://inbox/${NEWS_ID}`,
    ageHours: 700,
  },
];

function createNotification({ ageHours, ...content }, index) {
  const createdAt = getInstantFromNow(-ageHours, 'hour');
  const readAt = ageHours > 24 ? createdAt : null;
  return { id: createId(600 + index), clientId: CLIENT_ID, createdAt, readAt, ...content };
}

function createNote({ id, body, authorRole = 'client', ageHours = 0 }) {
  return {
    id,
    clientId: CLIENT_ID,
    body,
    authorRole,
    createdAt: getInstantFromNow(-ageHours, 'hour'),
    editedAt: null,
    editDeadlineAt: authorRole === 'client' ? getInstantFromNow(24 - ageHours, 'hour') : null,
  };
}

export function createFixtures() {
  return {
    notifications: NOTIFICATIONS.map(createNotification),
    preferences: {
      clientId: CLIENT_ID,
      newsletters: false,
      promotions: false,
      updates: true,
      pushToken: null,
    },
    notes: [
      createNote({
        id: OWN_NOTE_ID,
        body: 'The car is at the garage on Monday for a new battery, so the device will lose power for an hour.',
        ageHours: 0.5,
      }),
      createNote({
        id: createId(651),
        body: 'Sorry about the wait at your visit. We have added a $10.00 credit.',
        authorRole: 'staff',
        ageHours: 600,
      }),
    ],
  };
}

function markRead(notification) {
  notification.readAt ??= new Date().toISOString();
  return notification;
}

export const routes = [
  {
    method: 'get',
    path: '/notifications',
    handler: ({ store }) => createPage(store.notifications),
  },
  {
    method: 'get',
    path: '/notifications/:id',
    sample: { params: { id: NEWS_ID } },
    handler: ({ store, params }) => findById(store.notifications, params.id),
  },
  {
    method: 'post',
    path: '/notifications/:id/read',
    sample: { params: { id: NEWS_ID } },
    handler: ({ store, params }) => markRead(findById(store.notifications, params.id)),
  },
  {
    method: 'post',
    path: '/notifications/read-all',
    handler: ({ store }) => store.notifications.forEach(markRead),
  },
  {
    method: 'put',
    path: '/push-token',
    sample: { body: { token: 'device-token', platform: 'ios' } },
    handler({ store, body }) {
      store.preferences.pushToken = body.token;
    },
  },
  { method: 'get', path: '/preferences', handler: ({ store }) => store.preferences },
  {
    method: 'put',
    path: '/preferences',
    sample: { body: { newsletters: true } },
    handler: ({ store, body }) => Object.assign(store.preferences, body),
  },
  { method: 'get', path: '/notes', handler: ({ store }) => createPage(store.notes) },
  {
    method: 'post',
    path: '/notes',
    status: 201,
    sample: { body: { body: 'A new note.' } },
    handler({ store, body }) {
      store.notes.unshift(createNote({ id: randomUUID(), ...body }));
      return store.notes[0];
    },
  },
  {
    method: 'patch',
    path: '/notes/:id',
    sample: { params: { id: OWN_NOTE_ID }, body: { body: 'An edited note.' } },
    handler: ({ store, params, body }) =>
      Object.assign(findById(store.notes, params.id), body, { editedAt: new Date().toISOString() }),
  },
  {
    method: 'delete',
    path: '/notes/:id',
    sample: { params: { id: OWN_NOTE_ID } },
    handler({ store, params }) {
      store.notes = store.notes.filter((note) => note.id !== params.id);
    },
  },
];
