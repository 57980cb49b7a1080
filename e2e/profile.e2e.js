import { findClient } from '../server/src/features/clients/clients.repository.js';
import { createClient } from '../server/test/factories/clients.js';
import { expect, test } from './support/fixtures.js';

test('a client changes their address', async ({ app, server }) => {
  const client = await createClient();
  await app.launchAs(client);
  await app.pressButton('Profile');

  await app.getField('City').fill('Reston');
  await app.pressButton('Save changes');

  await expect(app.getText('Your profile is saved')).toBeVisible();
  expect((await findClient(server.dependencies.database, client.id)).city).toBe('Reston');
});

test('a client changes their email with the code sent to the new address', async ({ app }) => {
  const client = await createClient();
  const newEmail = `new.${client.email}`;
  await app.launchAs(client);
  await app.pressButton('Profile');
  await app.pressButton('Change email');

  await app.getField('New email address').fill(newEmail);
  await app.pressButton('Send a code');
  await expect(app.getText('Check your email')).toBeVisible();
  await app.getField('6-digit code').fill(app.readEmailedCode(newEmail));

  await expect(app.getField('City')).toBeVisible();
  await expect(app.getText(newEmail)).toBeVisible();
});

test('a prospect deletes their account', async ({ app, server }) => {
  const client = await createClient({ state: 'prospect' });
  await app.launchAs(client);
  await app.openTab('Account');
  await app.pressButton('Privacy and security');
  await app.pressButton('Delete account');

  await app.pressButton('Delete my account');
  await app.pressButton('Delete for good');

  await expect(app.getButton('Continue with email')).toBeVisible();
  expect(await findClient(server.dependencies.database, client.id)).toBeNull();
});
