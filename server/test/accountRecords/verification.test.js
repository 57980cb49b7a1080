import { readdir } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { createClient } from '../factories/clients.js';
import { requestAnonymously, requestAs } from '../support/api.js';
import { dumpDatabase, listRows } from '../support/queries.js';
import { advanceTime, fileDirectory, logLines, runJob } from '../support/testServer.js';

function postRecord(client) {
  return requestAs(client).post('/account-records');
}

/** Creates a record, and reads the verification link from the PDF's link annotation. */
async function createRecord() {
  const client = await createClient();
  const { id } = (await postRecord(client)).body;
  const bytes = (await requestAs(client).get(`/account-records/${id}/file`)).body;
  const [linkPath, token] = bytes.toString('latin1').match(/\/verify\/([\w-]+)/);
  return { id, bytes, linkPath, token };
}

it.each([
  ['prospect', 403],
  ['enrolled_pending', 201],
  ['closed', 201],
])('replies to state=%s with %i', async (state, expectedStatus) => {
  const response = await postRecord(await createClient({ state }));

  expect(response.status).toBe(expectedStatus);
});

it('refuses an eleventh record within an hour', async () => {
  const client = await createClient();
  for (let count = 0; count < 10; count += 1) await postRecord(client).expect(201);

  const response = await postRecord(client);

  expect(response.body.code).toBe('RATE_LIMITED');
});

it("replies 404 for another client's record", async () => {
  const { id } = await createRecord();

  const response = await requestAs(await createClient()).get(`/account-records/${id}/file`);

  expect(response.status).toBe(404);
});

it('serves the original bytes from the link, without a session, until 90 days have passed', async () => {
  const { bytes, linkPath } = await createRecord();
  advanceTime({ days: 90, seconds: -1 });

  const response = await requestAnonymously().get(linkPath);

  expect(response.body.equals(bytes)).toBe(true);
});

it('explains a link that has expired', async () => {
  const { linkPath } = await createRecord();
  advanceTime({ days: 90 });

  const response = await requestAnonymously().get(linkPath).expect(404);

  expect(response.text).toContain('This link has expired or is not valid');
});

it('explains a link that was mistyped', async () => {
  const { linkPath } = await createRecord();

  const response = await requestAnonymously().get(linkPath.slice(0, -1)).expect(404);

  expect(response.text).toContain('check each character');
});

it('writes the token to neither the log nor the database', async () => {
  const { linkPath, token } = await createRecord();

  await requestAnonymously().get(linkPath);

  expect(`${await dumpDatabase()} ${logLines.join()}`).not.toContain(token);
});

async function deleteExpiredOfTwoRecords() {
  await createRecord();
  advanceTime({ days: 90 });
  const unexpiredRecord = await createRecord();
  await runJob('delete_expired_account_records');
  return unexpiredRecord;
}

it('deletes the files of expired records only', async () => {
  const { id } = await deleteExpiredOfTwoRecords();

  const paths = await readdir(fileDirectory, { recursive: true });
  expect(paths.filter((path) => path.endsWith('.pdf'))).toEqual([expect.stringContaining(id)]);
});

it('deletes the rows of expired records only', async () => {
  const { id } = await deleteExpiredOfTwoRecords();

  expect(await listRows('account_records')).toMatchObject([{ id }]);
});
