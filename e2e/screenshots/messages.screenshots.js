import { randomUUID } from 'node:crypto';
import { PROGRAM_SETTINGS } from '../../server/dev/seed/programSettings.js';
import { renderEmail } from '../../server/src/features/emails/emails.layout.js';
import { buildUnsubscribeUrl } from '../../server/src/features/preferences/unsubscribeTokens.js';
import { createClient } from '../../server/test/factories/clients.js';
import { createNote, MARKUP_TEXT, notifyClient } from '../../server/test/factories/messages.js';
import { expect, getSeededClient, test } from '../support/screenshotFixtures.js';

function setPushPermission(page, permission) {
  return page.addInitScript((value) => sessionStorage.setItem('pushPermission', value), permission);
}

async function openInbox(app, client) {
  await app.launchAs(client);
  await app.openTab('Inbox');
}

async function openNotes(app, client) {
  await app.launchAs(client);
  await app.pressButton('Notes');
}

async function openPreferences(app, client) {
  await openInbox(app, client);
  await app.pressButton('Choose what you get');
}

test('inbox', async ({ app, page, captureScreen }) => {
  await setPushPermission(page, 'granted');
  await openInbox(app, await getSeededClient('active'));
  await expect(app.getText('Earlier')).toBeVisible();
  await captureScreen('messages-inbox');
  await app.setOffline(true);
  await captureScreen('messages-inbox-offline');
  await app.getText('Taking your car to a garage?').click();
  await captureScreen('messages-news-offline', { isFullLength: true });
});

test('inbox, with notifications denied', async ({ app, page, sample, captureScreen }) => {
  const client = await createClient();
  const { title } = await notifyClient(client, {
    kind: 'account',
    title: `${sample.centreName} is closed on Monday`,
    body: 'The centre is closed for repairs to its service bays.\n\nIf you need help that day, any other centre can see you. Call us and we will find you a time.',
  });
  await setPushPermission(page, 'denied');
  await openInbox(app, client);
  await expect(app.getText(title)).toBeVisible();
  await captureScreen('messages-inbox-denied');
  await app.getText(title).click();
  await captureScreen('messages-notice');
});

test('preferences', async ({ app, page, server, captureScreen }) => {
  await openInbox(app, await createClient());
  await expect(app.getText('No notifications yet')).toBeVisible();
  await captureScreen('messages-inbox-empty');
  await app.pressButton('Choose what you get');
  await expect(app.getText('Promotions')).toBeVisible();
  await captureScreen('messages-preferences', { isFullLength: true });
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await page.route(`${server.apiUrl}/preferences`, (route) => route.abort());
  await app.getText('Promotions').click();
  await expect(app.getText(/^We couldn't reach/)).toBeVisible();
  await captureScreen('messages-preferences-not-saved', { isFullLength: true });
  await app.setOffline(true);
  await captureScreen('messages-preferences-offline', { isFullLength: true });
});

test('notes', async ({ app, page, server, captureScreen }) => {
  await openNotes(app, await getSeededClient('active'));
  await expect(app.getText('Program staff')).toBeVisible();
  await captureScreen('messages-notes');
  await app.pressButton(/^Delete note,/);
  await captureScreen('messages-notes-delete');
  await app.pressButton('Keep note');
  await app.pressButton(/^Edit note/);
  await captureScreen('messages-notes-edit');
  await page.route(`${server.apiUrl}/notes/*`, (route) =>
    route.fulfill({ status: 409, json: { code: 'NOTE_EDIT_CLOSED' } }),
  );
  await app.pressButton('Save note');
  await expect(app.getButton('Add as new')).toBeVisible();
  await captureScreen('messages-notes-edit-refused');
  await app.pressButton('Cancel editing');
  await app.getField('Note').fill('The device lost power at the garage. '.repeat(28));
  await app.setOffline(true);
  await captureScreen('messages-notes-offline-too-long');
});

test('notes, empty', async ({ app, captureScreen }) => {
  await openNotes(app, await createClient());
  await expect(app.getText('No notes')).toBeVisible();
  await captureScreen('messages-notes-empty');
});

test('notes, closed account', async ({ app, captureScreen }) => {
  const client = await createClient({ state: 'closed' });
  await createNote(client, { body: MARKUP_TEXT, editedAt: new Date() });
  await openNotes(app, client);
  await expect(app.getText('You')).toBeVisible();
  await captureScreen('messages-notes-closed');
});

test('news email and unsubscribe pages', async ({ app, page, server, captureScreen }) => {
  const unsubscribeUrl = buildUnsubscribeUrl(
    { ...server.dependencies.config, publicUrl: server.apiUrl },
    { clientId: (await createClient()).id, category: 'updates' },
  );
  const { html } = renderEmail(PROGRAM_SETTINGS, {
    subject: 'New centre in Fairfax',
    paragraphs: ['Hello Dana,', 'It is open on Saturdays.', MARKUP_TEXT],
    unsubscribeUrl,
  });
  await page.setContent(html);
  await captureScreen('messages-email');
  await page.goto(unsubscribeUrl);
  await captureScreen('messages-unsubscribe');
  await app.pressButton('Unsubscribe');
  await expect(app.getText('Unsubscribed')).toBeVisible();
  await captureScreen('messages-unsubscribed');
});

const NOTICE_ID = randomUUID();

async function openNoticeFromPush(app, client, page) {
  await app.launchAs(client);
  await expect(app.getText('Your account')).toBeVisible();
  await page.evaluate(
    (deepLink) =>
      dispatchEvent(new CustomEvent('pushTap', { detail: { deepLink, notificationId: 'tapped' } })),
    `pacewell://inbox/${NOTICE_ID}`,
  );
}

for (const [name, apiPath, openScreen] of [
  ['notice', `/notifications/${NOTICE_ID}`, openNoticeFromPush],
  ['inbox', '/notifications', openInbox],
  ['notes', '/notes', openNotes],
  ['preferences', '/preferences', openPreferences],
]) {
  test(`${name}, without data`, async ({ app, page, captureQueryStates }) => {
    const client = await createClient();
    await captureQueryStates(`messages-${name}`, apiPath, () => openScreen(app, client, page));
  });
}
