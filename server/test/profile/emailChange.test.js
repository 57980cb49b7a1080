import { expect, it } from 'vitest';
import { addClientSession, createClient } from '../factories/clients.js';
import { requestAnonymously, requestAs } from '../support/api.js';
import { getLastOneTimeCode, runDueJobs, sentMessages } from '../support/testServer.js';

const NEW_EMAIL = 'ana@example.org';

function postEmailChange(client, email = NEW_EMAIL) {
  return requestAs(client).post('/me/email-change').send({ email });
}

async function requestCode(client) {
  await postEmailChange(client).expect(204);
  return getLastOneTimeCode();
}

function postVerify(client, code) {
  return requestAs(client).post('/me/email-change/verify').send({ email: NEW_EMAIL, code });
}

async function changeEmail(client) {
  return postVerify(client, await requestCode(client));
}

it('keeps the current address until the code is verified', async () => {
  const client = await createClient();

  await requestCode(client);

  expect((await requestAs(client).get('/me')).body.email).toBe(client.email);
});

it('changes the address with the code that was sent to it', async () => {
  const { body } = await changeEmail(await createClient());

  expect(body.email).toBe(NEW_EMAIL);
});

it('notifies the previous address', async () => {
  const client = await createClient();
  await changeEmail(client);

  await runDueJobs();

  expect(sentMessages.at(-1)).toMatchObject({
    to: client.email,
    subject: 'Your Pacewell email address was changed',
  });
});

it('revokes every session except the current one', async () => {
  const client = await createClient();
  const otherSession = await addClientSession(client);

  await changeEmail(client);

  const responses = [await requestAs(client).get('/me'), await requestAs(otherSession).get('/me')];
  expect(responses.map(({ status }) => status)).toEqual([200, 401]);
});

it('reports that the address is in use after the correct code', async () => {
  await createClient({ email: NEW_EMAIL });

  const { body } = await changeEmail(await createClient());

  expect(body.code).toBe('EMAIL_IN_USE');
});

it('does not reveal that the address is in use without the correct code', async () => {
  await createClient({ email: NEW_EMAIL });
  const client = await createClient();
  const code = await requestCode(client);

  const { body } = await postVerify(client, code === '000000' ? '000001' : '000000');

  expect(body.code).toBe('CODE_INCORRECT');
});

it("refuses another client's code", async () => {
  const code = await requestCode(await createClient());

  const { body } = await postVerify(await createClient(), code);

  expect(body.code).toBe('CODE_EXPIRED');
});

it('does not accept the code for sign-in', async () => {
  const code = await requestCode(await createClient());

  const { body } = await requestAnonymously().post('/auth/verify').send({ email: NEW_EMAIL, code });

  expect(body.code).toBe('CODE_EXPIRED');
});

it('refuses the current address', async () => {
  const client = await createClient();

  const { body } = await postEmailChange(client, client.email.toUpperCase());

  expect(body.code).toBe('EMAIL_UNCHANGED');
});

it('limits a client to 10 codes an hour across addresses', async () => {
  const client = await createClient();
  for (let index = 0; index < 10; index += 1) {
    await postEmailChange(client, `ana${index}@example.org`).expect(204);
  }

  const { body } = await postEmailChange(client);

  expect(body.code).toBe('RATE_LIMITED');
});
