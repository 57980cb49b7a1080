import { createClient } from '../../server/test/factories/clients.js';
import { expect, test } from '../support/screenshotFixtures.js';

const FULL_LENGTH = { isFullLength: true };

async function openProfile(app, overrides) {
  await app.launchAs(await createClient(overrides));
  await app.pressButton('Profile');
}

async function openPrivacy(app, overrides) {
  await app.launchAs(await createClient(overrides));
  await app.openTab('Account');
  await app.pressButton('Privacy and security');
}

test('profile', async ({ app, sample, captureScreen }) => {
  await openProfile(app, sample.name);
  await expect(app.getField('City')).toBeVisible();
  await captureScreen('profile', FULL_LENGTH);
  await app.getField('Mobile number').fill('555-01');
  await app.pressButton('Save changes');
  await app.setOffline(true);
  await captureScreen('profile-invalid-offline');
  await app.pressButton('Back');
  await captureScreen('profile-discard');
});

test('profile, prospect', async ({ app, captureScreen }) => {
  await openProfile(app, { state: 'prospect' });
  await expect(app.getField('City')).toBeVisible();
  await captureScreen('profile-prospect', FULL_LENGTH);
});

test('profile, without data', async ({ app, captureQueryStates }) => {
  await captureQueryStates('profile', '/me', () => openProfile(app));
});

test('profile, email change', async ({ app, captureScreen }) => {
  const { email } = await createClient();
  await openProfile(app);
  await app.pressButton('Change email');
  await app.getField('New email address').fill(email);
  await captureScreen('profile-email-change');
  await app.pressButton('Send a code');
  await expect(app.getText('Check your email')).toBeVisible();
  await app.getField('6-digit code').fill(app.readEmailedCode(email));
  await expect(app.getText(/Another account/)).toBeVisible();
  await captureScreen('profile-email-in-use');
});

test('privacy and deletion', async ({ app, captureScreen }) => {
  await openPrivacy(app);
  await captureScreen('privacy', FULL_LENGTH);
  await app.pressButton(/Sign out everywhere/);
  await captureScreen('privacy-sign-out');
  await app.pressButton('Go back');

  await app.pressButton('Delete account');
  await captureScreen('deletion', FULL_LENGTH);
  await app.pressButton('Request deletion');
  await app.pressButton('Send request');
  await expect(app.getText('Your request is sent')).toBeInViewport();
  await expect(app.getText('Your request is sent')).not.toBeInViewport();
  await captureScreen('deletion-pending', FULL_LENGTH);
});

test('deletion, prospect', async ({ app, captureScreen }) => {
  await openPrivacy(app, { state: 'prospect' });
  await app.pressButton('Delete account');
  await captureScreen('deletion-prospect');
  await app.pressButton('Delete my account');
  await captureScreen('deletion-prospect-confirm');
});

test('deletion, without data', async ({ app, captureQueryStates }) => {
  await captureQueryStates('deletion', '/me/deletion-request', async () => {
    await openPrivacy(app);
    await app.pressButton('Delete account');
  });
});

test('deletion, public instructions', async ({ page, server, captureScreen }) => {
  await page.goto(`${server.apiUrl}/account-deletion`);
  await captureScreen('deletion-instructions');
});
