import supertest from 'supertest';
import { expect, it, vi } from 'vitest';
import { createClient } from '../factories/clients.js';
import { requestAnonymously, requestAs } from '../support/api.js';
import { database, logLines, server } from '../support/testServer.js';

it('replies to an unknown route with a problem document', async () => {
  const response = await requestAnonymously().get('/unknown');

  expect([response.type, response.body.code]).toEqual(['application/problem+json', 'NOT_FOUND']);
});

it('does not quote malformed JSON in the reply or the logs', async () => {
  const response = await requestAnonymously().post('/auth/start').type('json').send('{"a":secret');

  expect(response.body.code).toBe('MALFORMED_REQUEST');
  expect(response.text + logLines.join()).not.toContain('secret');
});

it('refuses a JSON body over 100 KB', async () => {
  const response = await requestAnonymously()
    .post('/auth/start')
    .send({ email: 'a'.repeat(102_400) });

  expect(response.body).toMatchObject({ status: 413, code: 'BODY_TOO_LARGE' });
});

it('hides the cause of an unexpected error from the caller', async () => {
  vi.spyOn(database, 'queryRow').mockRejectedValue(new Error('secret cause'));

  const response = await supertest(server).get('/program-settings');

  expect(response.body).toMatchObject({
    code: 'INTERNAL_ERROR',
    detail: 'unexpected server error',
  });
});

it('logs a database error without its row values', async () => {
  const error = Object.assign(new Error('duplicate key'), { detail: 'Key (email)=(secret)' });
  vi.spyOn(database, 'queryRow').mockRejectedValue(error);

  await supertest(server).get('/program-settings');

  expect(logLines.join()).toContain('duplicate key');
  expect(logLines.join()).not.toContain('secret');
});

it('logs a request without its bearer token or query string', async () => {
  const client = await createClient();

  await requestAs(client).delete(`/auth/session?token=${client.token}`);

  await vi.waitFor(() => expect(logLines.join()).toContain('/auth/session'));
  expect(logLines.join()).not.toContain(client.token);
});
