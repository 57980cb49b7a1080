import { describe, expect, it, vi } from 'vitest';
import { createClient } from '../factories/clients.js';
import { requestAnonymously } from '../support/api.js';
import { dumpDatabase, listRows } from '../support/queries.js';
import { advanceTime, dependencies, getLastOneTimeCode, logLines } from '../support/testServer.js';

const EMAIL = 'ana@example.com';

function postStart(email = EMAIL) {
  return requestAnonymously().post('/auth/start').send({ email });
}

function postVerify(code, email = EMAIL) {
  return requestAnonymously().post('/auth/verify').send({ email, code });
}

async function requestCode(email) {
  await postStart(email).expect(204);
  return getLastOneTimeCode();
}

function getIncorrectCode(code) {
  return code === '000000' ? '000001' : '000000';
}

function postIncorrectCodes(code, attemptCount) {
  return Promise.all(
    Array.from({ length: attemptCount }, () => postVerify(getIncorrectCode(code))),
  );
}

describe('POST /auth/start', () => {
  it('replies the same for a known and an unknown address', async () => {
    const client = await createClient();

    const [known, unknown] = [await postStart(client.email), await postStart()];

    expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
  });

  it('keeps the code out of the database and the logs', async () => {
    const code = await requestCode();

    expect((await dumpDatabase()) + logLines.join()).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  it('reports a mail outage', async () => {
    vi.spyOn(dependencies.mailer, 'sendMail').mockRejectedValue(new Error('ECONNREFUSED'));

    const response = await postStart();

    expect(response.body).toMatchObject({ status: 503, code: 'EMAIL_NOT_SENT' });
  });

  it('refuses the sixth request for an address in 15 minutes', async () => {
    await Promise.all(Array.from({ length: 5 }, () => postStart().expect(204)));

    const response = await postStart();

    expect([response.status, response.headers['retry-after']]).toEqual([429, '900']);
  });

  it('refuses the 201st request from an IP address in 15 minutes', async () => {
    for (let index = 0; index < 200; index += 1) {
      await postStart(`driver${index}@example.org`).expect(204);
    }

    const response = await postStart();

    expect(response.body.code).toBe('RATE_LIMITED');
  });

  it('names an invalid email field', async () => {
    const response = await postStart('ana@');

    expect(Object.keys(response.body.errors)).toEqual(['email']);
  });
});

describe('POST /auth/verify', () => {
  it('creates a prospect at the first sign-in', async () => {
    const response = await postVerify(await requestCode());

    expect(response.body.isNewClient).toBe(true);
    expect(await listRows('clients')).toMatchObject([{ email: EMAIL, state: 'prospect' }]);
  });

  it('signs an existing client in to their account', async () => {
    const client = await createClient({ email: EMAIL });

    const response = await postVerify(await requestCode());

    expect(response.body).toMatchObject({ clientId: client.id, isNewClient: false });
  });

  it('ignores case and surrounding spaces in the address', async () => {
    await postVerify(await requestCode('Ana@Example.com '), 'ana@example.com').expect(200);

    expect(await listRows('clients')).toHaveLength(1);
  });

  it('accepts a code pasted with spaces', async () => {
    const code = await requestCode();

    const response = await postVerify(` ${code.slice(0, 3)} ${code.slice(3)} `);

    expect(response.status).toBe(200);
  });

  it('reports the remaining attempts after an incorrect code', async () => {
    const response = await postVerify(getIncorrectCode(await requestCode()));

    expect(response.body).toMatchObject({ code: 'CODE_INCORRECT', remainingAttemptCount: 4 });
  });

  it('accepts a code once under concurrent requests', async () => {
    const code = await requestCode();

    const responses = await Promise.all([postVerify(code), postVerify(code)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 422]);
  });

  it.each([
    [599, 200],
    [600, 422],
  ])('replies to a code that is %i seconds old with %i', async (seconds, expectedStatus) => {
    const code = await requestCode();
    advanceTime({ seconds });

    expect((await postVerify(code)).status).toBe(expectedStatus);
  });

  it('refuses the correct code after five incorrect ones', async () => {
    const code = await requestCode();
    await postIncorrectCodes(code, 5);

    expect((await postVerify(code)).body.code).toBe('CODE_EXPIRED');
  });

  it('refuses a code that a newer one replaced', async () => {
    const replacedCode = await requestCode();
    await requestCode();

    expect((await postVerify(replacedCode)).status).toBe(422);
  });

  it('rate-limits an address after ten failed attempts across codes', async () => {
    await postIncorrectCodes(await requestCode(), 5);
    await postIncorrectCodes(await requestCode(), 5);

    const response = await postVerify(await requestCode());

    expect(response.body.code).toBe('RATE_LIMITED');
  });
});
