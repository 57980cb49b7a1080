import { expect, it, vi } from 'vitest';
import { requestAnonymously } from '../support/api.js';
import { database } from '../support/testServer.js';

it('is ready when the database replies', async () => {
  expect((await requestAnonymously().get('/ready')).status).toBe(200);
});

it.each([
  ['/health', 200],
  ['/ready', 503],
])('replies to %s with %i when the database is down', async (path, expectedStatus) => {
  vi.spyOn(database, 'queryRow').mockRejectedValue(new Error('ECONNREFUSED'));

  expect((await requestAnonymously().get(path)).status).toBe(expectedStatus);
});
