import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createClient } from '../factories/clients.js';
import { ESCAPED_MARKUP_TEXT, MARKUP_TEXT, notifyClient } from '../factories/messages.js';
import { createStaff } from '../factories/staff.js';
import { requestAs } from '../support/api.js';
import { advanceTime, listSentMessages, runDueJobs, START_TIME } from '../support/testServer.js';
import { listInbox, putPreferences, putPushToken } from './messageRequests.js';

const NOTICE = { title: 'Please call us', body: 'We have a question about your device.' };

async function getUnreadCount(client) {
  return (await requestAs(client).get('/home')).body.unreadCount;
}

async function postNotice(client, overrides) {
  return requestAs(await createStaff())
    .post(`/staff/clients/${client.id}/notifications`)
    .send({ ...NOTICE, ...overrides });
}

describe('inbox', () => {
  it('pages newest first', async () => {
    const client = await createClient();
    for (const title of ['First', 'Second', 'Third']) await notifyClient(client, { title });

    const { body: firstPage } = await requestAs(client).get('/notifications?limit=2');
    const { body: lastPage } = await requestAs(client).get(
      `/notifications?cursor=${firstPage.nextCursor}`,
    );

    expect(firstPage.items).toMatchObject([{ title: 'Third' }, { title: 'Second' }]);
    expect(lastPage).toMatchObject({ items: [{ title: 'First' }], nextCursor: null });
  });

  it("omits another client's notifications", async () => {
    await notifyClient(await createClient());

    expect(await listInbox(await createClient())).toEqual([]);
  });

  it('returns one notification without marking it as read', async () => {
    const client = await createClient();
    const { id, body } = await notifyClient(client);

    const response = await requestAs(client).get(`/notifications/${id}`);

    expect(response.body).toMatchObject({ id, body, readAt: null });
  });

  it.each([
    ['get', ''],
    ['post', '/read'],
  ])("replies 404 to %s /notifications/:id%s for another client's id", async (method, suffix) => {
    const { id } = await notifyClient(await createClient());

    const response = await requestAs(await createClient())[method](`/notifications/${id}${suffix}`);

    expect(response.status).toBe(404);
  });

  it('lowers the unread count when one is read', async () => {
    const client = await createClient();
    const { id } = await notifyClient(client);
    await notifyClient(client);

    await requestAs(client).post(`/notifications/${id}/read`);

    expect(await getUnreadCount(client)).toBe(1);
  });

  it('keeps the first readAt when one is read twice', async () => {
    const client = await createClient();
    const { id } = await notifyClient(client);
    await requestAs(client).post(`/notifications/${id}/read`);
    advanceTime({ hours: 1 });

    const response = await requestAs(client).post(`/notifications/${id}/read`);

    expect(response.body.readAt).toBe(START_TIME);
  });

  it('marks all as read for the caller only', async () => {
    const [client, otherClient] = [await createClient(), await createClient()];
    await Promise.all([client, client, otherClient].map((recipient) => notifyClient(recipient)));

    await requestAs(client).post('/notifications/read-all');

    expect([await getUnreadCount(client), await getUnreadCount(otherClient)]).toEqual([0, 1]);
  });
});

describe('staff notice', () => {
  it('arrives by inbox, email and push with every preference off', async () => {
    const client = await createClient();
    await putPushToken(client);
    await putPreferences(client, { newsletters: false, promotions: false, updates: false });

    await postNotice(client);
    await runDueJobs();

    expect(await listInbox(client)).toMatchObject([{ kind: 'account', ...NOTICE }]);
    expect(listSentMessages('email')).toMatchObject([{ to: client.email, subject: NOTICE.title }]);
    expect(listSentMessages('push')).toMatchObject([{ subject: NOTICE.title }]);
  });

  it('links to its own screen', async () => {
    const { body: notice } = await postNotice(await createClient());

    expect(notice.deepLink).toBe(`pacewell://inbox/${notice.id}`);
  });

  it('has no unsubscribe link', async () => {
    await postNotice(await createClient());
    await runDueJobs();

    expect(listSentMessages('email')[0].html).not.toMatch(/unsubscribe/i);
  });

  it('is not emailed when isEmailed is false', async () => {
    await postNotice(await createClient(), { isEmailed: false });
    await runDueJobs();

    expect(listSentMessages('email')).toEqual([]);
  });

  it("emails markup in the client's name as text", async () => {
    await postNotice(await createClient({ firstName: MARKUP_TEXT }));
    await runDueJobs();

    expect(listSentMessages('email')[0].html).toContain(`Hello ${ESCAPED_MARKUP_TEXT},`);
  });

  it.each(['You owe $89', 'Your code is 5820 7346', 'Your Court order', 'Two\nlines'])(
    'refuses the title %j',
    async (title) => {
      const response = await postNotice(await createClient(), { title });

      expect(response.body.errors).toHaveProperty('title');
    },
  );

  it('replies 404 for an unknown client', async () => {
    expect((await postNotice({ id: randomUUID() })).status).toBe(404);
  });
});
