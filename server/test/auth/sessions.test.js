import { expect, it } from 'vitest';
import { addClientSession, createClient } from '../factories/clients.js';
import { requestAs } from '../support/api.js';
import { dumpDatabase, listRows } from '../support/queries.js';
import { advanceTime, runJob } from '../support/testServer.js';

async function getHomeStatus(session) {
  return (await requestAs(session).get('/home')).status;
}

it('stores no session token', async () => {
  const client = await createClient();

  expect(await dumpDatabase()).not.toContain(client.token);
});

it('expires a session after 90 days without use', async () => {
  const client = await createClient();

  advanceTime({ days: 90 });

  expect(await getHomeStatus(client)).toBe(401);
});

it('extends a session that is in use', async () => {
  const client = await createClient();
  advanceTime({ days: 89 });
  await getHomeStatus(client);

  advanceTime({ days: 89 });

  expect(await getHomeStatus(client)).toBe(200);
});

it('does not extend a session twice in one day', async () => {
  const client = await createClient();
  const sessionsBefore = await listRows('sessions');
  advanceTime({ hours: 23 });

  await getHomeStatus(client);

  expect(await listRows('sessions')).toEqual(sessionsBefore);
});

it('revokes only the current session on sign-out', async () => {
  const client = await createClient();
  const secondSession = await addClientSession(client);

  await requestAs(client).delete('/auth/session');

  expect([await getHomeStatus(client), await getHomeStatus(secondSession)]).toEqual([401, 200]);
});

it('revokes every session on sign-out everywhere', async () => {
  const client = await createClient();
  const secondSession = await addClientSession(client);

  await requestAs(client).delete('/auth/sessions');

  expect([await getHomeStatus(client), await getHomeStatus(secondSession)]).toEqual([401, 401]);
});

it('deletes only expired sessions in the hourly job', async () => {
  await createClient();
  advanceTime({ days: 91 });
  const activeClient = await createClient();

  await runJob('delete_expired_credentials');

  expect(await listRows('sessions')).toMatchObject([{ clientId: activeClient.id }]);
});
