import { createClient } from '../../server/test/factories/clients.js';
import { expect, test } from '../support/screenshotFixtures.js';

test('sign-in', async ({ app, sample, captureScreen }) => {
  await app.launch();
  await expect(app.getButton('Continue with email')).toBeVisible();
  await captureScreen('sign-in-welcome');

  await app.pressButton('Continue with email');
  await captureScreen('sign-in-email');
  await app.pressButton('Email me a code');
  await captureScreen('sign-in-email-invalid');
  await app.pressButton("Can't sign in?");
  await captureScreen('sign-in-help');
  await app.pressButton('Close');

  await app.getField('Email address').fill(`${sample.name.lastName}@example.org`);
  await app.pressButton('Email me a code');
  await app.getField('6-digit code').fill('7209');
  await captureScreen('sign-in-code');
  await app.getField('6-digit code').fill('720900');
  await expect(app.getText(/attempts left/)).toBeVisible();
  await captureScreen('sign-in-code-incorrect');
  await app.setOffline(true);
  await captureScreen('sign-in-code-offline');
});

test('session expiry', async ({ app, captureScreen }) => {
  await app.launchAs({ ...(await createClient()), token: 'revoked' });
  await expect(app.getText(/Your session has ended/)).toBeVisible();
  await captureScreen('sign-in-session-expired');
});
