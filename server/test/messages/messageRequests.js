import { randomUUID } from 'node:crypto';
import { createStaff } from '../factories/staff.js';
import { requestAs } from '../support/api.js';

export const NEWS = {
  category: 'updates',
  title: 'New centre in Fairfax',
  body: 'It is open on Saturdays.',
};

export async function publishNews(overrides, idempotencyKey = randomUUID()) {
  return requestAs(await createStaff())
    .post('/staff/news')
    .set('Idempotency-Key', idempotencyKey)
    .send({ ...NEWS, ...overrides });
}

export function putPushToken(client, token = 'device-token') {
  return requestAs(client).put('/push-token').send({ token, platform: 'ios' });
}

export function putPreferences(client, choices) {
  return requestAs(client).put('/preferences').send(choices);
}

export async function getPreferences(client) {
  return (await requestAs(client).get('/preferences')).body;
}

export async function listInbox(client) {
  return (await requestAs(client).get('/notifications')).body.items;
}
