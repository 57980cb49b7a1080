import { randomUUID } from 'node:crypto';
import { createClient } from '../server/test/factories/clients.js';
import { MARKUP_TEXT } from '../server/test/factories/messages.js';
import { expect, test } from './support/fixtures.js';
import { createStaffHeaders } from './support/staffHeaders.js';

test('a client adds a note and opens the staff reply from the inbox', async ({
  app,
  page,
  request,
  server,
}) => {
  const client = await createClient();
  const notesUrl = `${server.apiUrl}/staff/clients/${client.id}/notes`;
  await app.launchAs(client);
  await app.pressButton('Notes');
  await app.getField('Note').fill(MARKUP_TEXT);
  await app.pressButton('Add note');
  await expect(app.getText('Note added')).toBeVisible();
  await app.pressButton('Back');

  await request.post(notesUrl, {
    headers: await createStaffHeaders(),
    data: { body: 'Thank you.' },
  });
  await app.openTab('Inbox');
  await page.getByRole('button', { name: /^New note from program staff, unread/ }).click();

  await expect(app.getText('Program staff')).toBeVisible();
  await expect(app.getText(MARKUP_TEXT)).toBeVisible();
});

test('a client who opted in to promotions unsubscribes from the email', async ({
  app,
  page,
  request,
  server,
}) => {
  const client = await createClient();
  const promotionsSwitch = page.getByRole('switch', { name: 'Promotions' });
  const findEmail = () => server.sentMessages.find((message) => message.to === client.email);
  async function openPreferences() {
    await app.launchAs(client);
    await app.openTab('Account');
    await page.getByRole('button', { name: 'Communication preferences' }).click();
  }
  await openPreferences();
  await promotionsSwitch.click();
  await expect(app.getText('Promotions turned on')).toBeVisible();
  await request.post(`${server.apiUrl}/staff/news`, {
    headers: { ...(await createStaffHeaders()), 'Idempotency-Key': randomUUID() },
    data: { category: 'promotions', title: 'Free device check', body: 'Book one this month.' },
  });
  await expect.poll(findEmail).toBeDefined();

  const [unsubscribePath] = findEmail().text.match(/\/unsubscribe\/\S+/);
  await page.goto(`${server.apiUrl}${unsubscribePath}`);
  await app.pressButton('Unsubscribe');
  await expect(app.getText('Unsubscribed')).toBeVisible();

  await openPreferences();
  await expect(promotionsSwitch).not.toBeChecked();
});
