import { expect, it, vi } from 'vitest';
import { addClientSession, createClient } from '../factories/clients.js';
import { notifyClient } from '../factories/messages.js';
import { requestAs } from '../support/api.js';
import { listRows } from '../support/queries.js';
import {
  advanceTime,
  dependencies,
  listSentMessages,
  retryFailedJobs,
  runDueJobs,
} from '../support/testServer.js';
import { getPreferences, putPushToken } from './messageRequests.js';

async function createRegisteredClient() {
  const client = await createClient();
  await putPushToken(client, 'phone');
  return client;
}

async function registerSecondSession(client) {
  await putPushToken(await addClientSession(client), 'tablet');
}

/** Runs the due jobs and resolves to every token that has received a push. */
async function deliverPushes() {
  await runDueJobs();
  return listSentMessages('push')
    .map((push) => push.to)
    .sort();
}

it('pushes the title and the deep link without the body', async () => {
  const client = await createRegisteredClient();

  const { id } = await notifyClient(client, { deepLink: 'pacewell://balance' });
  await runDueJobs();

  expect(listSentMessages('push')).toEqual([
    {
      channel: 'push',
      to: 'phone',
      platform: 'ios',
      subject: 'Payment received',
      text: 'Open Pacewell for the details.',
      channelId: 'account',
      notificationId: id,
      deepLink: 'pacewell://balance',
    },
  ]);
});

it('enqueues no job for a client without a token', async () => {
  await notifyClient(await createClient());

  expect(await listRows('graphile_worker.jobs')).toEqual([]);
});

it('retries only the session whose push failed', async () => {
  const client = await createRegisteredClient();
  await registerSecondSession(client);
  vi.spyOn(dependencies.pushSender, 'sendPush').mockRejectedValueOnce(new Error('status=503'));
  await notifyClient(client);
  await runDueJobs();

  await retryFailedJobs();

  expect(await deliverPushes()).toEqual(['phone', 'tablet']);
});

it("replaces the session's previous token", async () => {
  const client = await createRegisteredClient();

  await putPushToken(client, 'rotated');
  await notifyClient(client);

  expect(await deliverPushes()).toEqual(['rotated']);
});

it('accepts concurrent registrations of one token', async () => {
  const client = await createClient();

  const responses = await Promise.all([putPushToken(client), putPushToken(client)]);

  expect(responses.map((response) => response.status)).toEqual([204, 204]);
});

it('pushes only to the client who signed in last on a phone', async () => {
  await notifyClient(await createRegisteredClient(), { title: 'For the previous client' });

  await notifyClient(await createRegisteredClient(), { title: 'For the current client' });
  await runDueJobs();

  expect(listSentMessages('push')).toMatchObject([{ subject: 'For the current client' }]);
});

it('drops an enqueued push after sign-out', async () => {
  const client = await createRegisteredClient();
  await notifyClient(client);

  await requestAs(client).delete('/auth/session');

  expect(await deliverPushes()).toEqual([]);
});

it('does not push to an expired session', async () => {
  const client = await createRegisteredClient();
  advanceTime({ days: 91 });

  await notifyClient(client);

  expect(await deliverPushes()).toEqual([]);
});

it('does not push a notification that is already read', async () => {
  const client = await createRegisteredClient();
  await notifyClient(client);

  await requestAs(client).post('/notifications/read-all');

  expect(await deliverPushes()).toEqual([]);
});

it.each([
  [true, null],
  [false, 'phone'],
])('after isTokenInvalid=%s the stored token is %s', async (isTokenInvalid, expectedToken) => {
  const client = await createRegisteredClient();
  vi.spyOn(dependencies.pushSender, 'sendPush').mockResolvedValue({ isTokenInvalid });

  await notifyClient(client);
  await runDueJobs();

  expect((await getPreferences(client)).pushToken).toBe(expectedToken);
});

it('completes the job when no push gateway is configured', async () => {
  dependencies.pushSender = undefined;

  await notifyClient(await createRegisteredClient());
  await runDueJobs();

  await expect.poll(() => listRows('graphile_worker.jobs')).toEqual([]);
});

it('refuses a token that is not a native device token', async () => {
  const response = await putPushToken(await createClient(), 'ExponentPushToken[abc]');

  expect(response.body.errors).toHaveProperty('token');
});
