import { expect, it } from 'vitest';
import { PROGRAM_SETTINGS } from '../../dev/seed/programSettings.js';
import { NEWS_BATCH_SIZE } from '../../src/features/news/news.service.js';
import { createClient } from '../factories/clients.js';
import { notifyClient } from '../factories/messages.js';
import { createStaff } from '../factories/staff.js';
import { requestAs } from '../support/api.js';
import { listRows } from '../support/queries.js';
import {
  advanceTime,
  database,
  listSentMessages,
  runDueJobs,
  runJob,
  sentMessages,
  START_TIME,
} from '../support/testServer.js';
import { listInbox, NEWS, publishNews, putPreferences, putPushToken } from './messageRequests.js';

function runBatch(news) {
  return runJob('send_news_batch', { newsId: news.id });
}

function insertClients(clientCount) {
  return database.executeStatement(
    `INSERT INTO clients (state, email, created_at)
     SELECT 'installed', index || '@example.org', $2 FROM generate_series(1, $1) AS index`,
    [clientCount, new Date()],
  );
}

it('delivers news to a subscriber by inbox, email and push', async () => {
  const client = await createClient();
  await putPushToken(client);

  await publishNews();
  await runDueJobs();

  expect(await listInbox(client)).toMatchObject([
    { kind: 'news', title: NEWS.title, body: NEWS.body },
  ]);
  expect(listSentMessages('email')).toMatchObject([{ text: expect.stringContaining(NEWS.body) }]);
  expect(listSentMessages('push')).toMatchObject([{ subject: NEWS.title, channelId: 'news' }]);
});

it("links news to the recipient's own notification", async () => {
  const client = await createClient();

  await publishNews();
  await runDueJobs();

  const [notification] = await listInbox(client);
  expect(notification.deepLink).toBe(`pacewell://inbox/${notification.id}`);
});

it.each(['newsletters', 'promotions'])(
  'sends %s only to clients who opted in',
  async (category) => {
    await createClient();
    const subscriber = await createClient();
    await putPreferences(subscriber, { [category]: true });

    await publishNews({ category });
    await runDueJobs();

    expect(sentMessages).toMatchObject([{ to: subscriber.email }]);
  },
);

it('respects a preference turned off after publishing and before sending', async () => {
  const client = await createClient();
  await publishNews();

  await putPreferences(client, { updates: false });
  await runDueJobs();

  expect([...(await listInbox(client)), ...sentMessages]).toEqual([]);
});

it('respects a preference turned on after publishing and before sending', async () => {
  const client = await createClient();
  await publishNews({ category: 'promotions' });

  await putPreferences(client, { promotions: true });
  await runDueJobs();

  expect(sentMessages).toMatchObject([{ to: client.email }]);
});

it('drops the enqueued email and push when the preference is turned off', async () => {
  const client = await createClient();
  await putPushToken(client);
  await runBatch((await publishNews()).body);

  await putPreferences(client, { updates: false });
  await runDueJobs();

  expect(sentMessages).toEqual([]);
});

it('reaches each client once when batches repeat concurrently', async () => {
  const clientCount = NEWS_BATCH_SIZE * 2 + 1;
  await insertClients(clientCount);
  const { body: news } = await publishNews();

  await Promise.all(Array.from({ length: 6 }, () => runBatch(news)));

  const recipientIds = (await listRows('notifications')).map(({ clientId }) => clientId);
  expect([recipientIds.length, new Set(recipientIds).size]).toEqual([clientCount, clientCount]);
});

it('sends a later account email before enqueued news', async () => {
  const client = await createClient();
  await runBatch((await publishNews()).body);
  advanceTime({ seconds: 1 });

  await notifyClient(client, { title: 'Payment failed', isEmailed: true });
  await runDueJobs();

  expect(sentMessages.map(({ subject }) => subject)).toEqual(['Payment failed', NEWS.title]);
});

it('publishes once for a repeated idempotency key', async () => {
  await createClient();

  await Promise.all([publishNews({}, 'repeated-key'), publishNews({}, 'repeated-key')]);
  await runDueJobs();

  expect(sentMessages).toHaveLength(1);
});

it('refuses a repeated idempotency key with different content', async () => {
  await publishNews({}, 'repeated-key');

  const response = await publishNews({ body: 'Different.' }, 'repeated-key');

  expect(response.body.code).toBe('IDEMPOTENCY_KEY_REUSED');
});

it('reports the recipient count and completion to staff', async () => {
  await createClient();
  await putPreferences(await createClient(), { updates: false });
  await publishNews();
  await runDueJobs();

  const response = await requestAs(await createStaff()).get('/staff/news');

  expect(response.body.items).toMatchObject([{ recipientCount: 1, completedAt: START_TIME }]);
});

it('includes the postal address in a news email', async () => {
  await createClient();

  await publishNews();
  await runDueJobs();

  expect(sentMessages[0].text).toContain(PROGRAM_SETTINGS.postalAddress);
});
