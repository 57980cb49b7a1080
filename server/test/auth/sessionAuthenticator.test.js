import { expect, it } from 'vitest';
import { createSessionAuthenticator } from '../../src/features/auth/sessions.service.js';
import { createClient } from '../factories/clients.js';
import { database } from '../support/testServer.js';

it('resolves each of several concurrent tokens to its own client', async () => {
  const firstClient = await createClient();
  const secondClient = await createClient();
  const callers = [secondClient, firstClient, secondClient];
  const authenticateSession = createSessionAuthenticator(database);

  const clients = await Promise.all(callers.map(({ token }) => authenticateSession(token)));

  expect(clients.map(({ id }) => id)).toEqual(callers.map(({ id }) => id));
});

it('rejects only the unknown token among concurrent tokens', async () => {
  const client = await createClient();
  const authenticateSession = createSessionAuthenticator(database);

  const results = await Promise.allSettled(['unknown', client.token].map(authenticateSession));

  expect(results).toMatchObject([
    { reason: { code: 'UNAUTHORIZED' } },
    { value: { id: client.id } },
  ]);
});
