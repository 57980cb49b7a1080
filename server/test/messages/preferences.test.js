import { describe, expect, it } from 'vitest';
import { createClient } from '../factories/clients.js';
import { requestAnonymously } from '../support/api.js';
import { database, listSentMessages, runDueJobs } from '../support/testServer.js';
import { getPreferences, publishNews, putPreferences } from './messageRequests.js';

async function receiveNewsEmail() {
  const client = await createClient({ state: 'prospect' });
  await putPreferences(client, { newsletters: true });
  await publishNews({ category: 'newsletters' });
  await runDueJobs();
  const [{ headers }] = listSentMessages('email');
  const unsubscribePath = new URL(headers['List-Unsubscribe'].slice(1, -1)).pathname;
  return { client, unsubscribePath };
}

describe('preferences', () => {
  it('starts with only updates on', async () => {
    expect(await getPreferences(await createClient())).toMatchObject({
      newsletters: false,
      promotions: false,
      updates: true,
    });
  });

  it('keeps the categories that a request omits', async () => {
    const client = await createClient();
    await putPreferences(client, { newsletters: true, updates: false });

    const response = await putPreferences(client, { promotions: true });

    expect(response.body).toMatchObject({ newsletters: true, promotions: true, updates: false });
  });

  it('refuses a value that is not a boolean', async () => {
    const response = await putPreferences(await createClient(), { updates: 'no' });

    expect(response.body.errors).toHaveProperty('updates');
  });
});

describe('unsubscribe', () => {
  it("turns off only the email's category on a one-click POST", async () => {
    const { client, unsubscribePath } = await receiveNewsEmail();

    await requestAnonymously()
      .post(unsubscribePath)
      .type('form')
      .send('List-Unsubscribe=One-Click')
      .expect(200);

    expect(await getPreferences(client)).toMatchObject({ newsletters: false, updates: true });
  });

  it('shows a confirmation form on GET', async () => {
    const { unsubscribePath } = await receiveNewsEmail();

    const response = await requestAnonymously().get(unsubscribePath);

    expect(response.text).toContain('<form method="post"><button>Unsubscribe</button></form>');
  });

  it('changes nothing on GET', async () => {
    const { client, unsubscribePath } = await receiveNewsEmail();

    await requestAnonymously().get(unsubscribePath);

    expect((await getPreferences(client)).newsletters).toBe(true);
  });

  it('refuses a token whose client id was changed', async () => {
    const { client, unsubscribePath } = await receiveNewsEmail();
    const otherClient = await createClient();

    const response = await requestAnonymously().post(
      unsubscribePath.replace(client.id, otherClient.id),
    );

    expect(response.status).toBe(404);
  });

  it('explains a truncated link on a page', async () => {
    const { unsubscribePath } = await receiveNewsEmail();

    const response = await requestAnonymously().get(unsubscribePath.slice(0, 40));

    expect(response.text).toContain('Part of it may be missing');
  });

  it('succeeds after the client is deleted', async () => {
    const { client, unsubscribePath } = await receiveNewsEmail();
    await database.executeStatement('DELETE FROM clients WHERE id = $1', [client.id]);

    const response = await requestAnonymously().post(unsubscribePath);

    expect(response.status).toBe(200);
  });
});
