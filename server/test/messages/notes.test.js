import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createClient } from '../factories/clients.js';
import { createNote, ESCAPED_MARKUP_TEXT, MARKUP_TEXT } from '../factories/messages.js';
import { createStaff } from '../factories/staff.js';
import { requestAs } from '../support/api.js';
import { advanceTime, listSentMessages, runDueJobs } from '../support/testServer.js';
import { listInbox } from './messageRequests.js';

function postNote(client, body) {
  return requestAs(client).post('/notes').send({ body });
}

async function listNotes(client) {
  return (await requestAs(client).get('/notes')).body.items;
}

async function postStaffNote(client, body) {
  return requestAs(await createStaff())
    .post(`/staff/clients/${client.id}/notes`)
    .send({ body });
}

describe('adding', () => {
  it('sets the edit deadline 24 hours ahead', async () => {
    const response = await postNote(await createClient({ state: 'prospect' }), 'Hello');

    expect(response.body.editDeadlineAt).toBe('2027-01-12T15:00:00.000Z');
  });

  it('stores HTML, quotes, line breaks and emoji unchanged', async () => {
    const client = await createClient();

    await postNote(client, MARKUP_TEXT);

    expect(await listNotes(client)).toMatchObject([{ body: MARKUP_TEXT, authorRole: 'client' }]);
  });

  it.each([
    [1000, 'a', 201],
    [1001, 'a', 422],
    [1000, '🚗', 201],
    [1001, '🚗', 422],
    [3, ' ', 422],
    [1, '\0', 422],
  ])('replies to %i of %j with %i', async (count, character, expectedStatus) => {
    const response = await postNote(await createClient(), character.repeat(count));

    expect(response.status).toBe(expectedStatus);
  });

  it('stores one note for a repeated request', async () => {
    const client = await createClient();

    await Promise.all([postNote(client, 'Hello'), postNote(client, 'Hello')]);

    expect(await listNotes(client)).toHaveLength(1);
  });

  it.each([
    ['has another body', { body: 'Goodbye' }],
    ['is a staff note', { authorRole: 'staff' }],
    ['is 24 hours old', { createdAt: '2027-01-10T15:00:00Z' }],
  ])('stores a second note when the newest %s', async (description, overrides) => {
    const client = await createClient();
    await createNote(client, { body: 'Hello', ...overrides });

    await postNote(client, 'Hello');

    expect(await listNotes(client)).toHaveLength(2);
  });

  it('is refused for a closed account', async () => {
    const response = await postNote(await createClient({ state: 'closed' }), 'Hello');

    expect(response.body.code).toBe('STATE_NOT_ALLOWED');
  });
});

it("lists only the account's notes, newest first", async () => {
  const client = await createClient();
  await createNote(client, { body: 'Question' });
  await createNote(client, { body: 'Answer', authorRole: 'staff' });
  await createNote(await createClient());

  expect(await listNotes(client)).toMatchObject([{ body: 'Answer' }, { body: 'Question' }]);
});

it('edits a note without extending its deadline', async () => {
  const client = await createClient();
  const note = await createNote(client);
  advanceTime({ hours: 23, minutes: 59 });

  await requestAs(client).patch(`/notes/${note.id}`).send({ body: 'Edited' });

  expect(await listNotes(client)).toMatchObject([
    {
      body: 'Edited',
      editedAt: '2027-01-12T14:59:00.000Z',
      editDeadlineAt: '2027-01-12T15:00:00.000Z',
    },
  ]);
});

it('deletes a note', async () => {
  const client = await createClient();
  const note = await createNote(client);

  await requestAs(client).delete(`/notes/${note.id}`);

  expect(await listNotes(client)).toEqual([]);
});

describe.each(['patch', 'delete'])('%s /notes/:id', (method) => {
  async function getErrorCode(client, note) {
    const response = await requestAs(client)[method](`/notes/${note.id}`).send({ body: 'Edited' });
    return response.body.code;
  }

  it('is refused at 24 hours', async () => {
    const client = await createClient();
    const note = await createNote(client);
    advanceTime({ hours: 24 });

    expect(await getErrorCode(client, note)).toBe('NOTE_EDIT_CLOSED');
  });

  it('is refused for a staff note', async () => {
    const client = await createClient();
    const note = await createNote(client, { authorRole: 'staff' });

    expect(await getErrorCode(client, note)).toBe('NOTE_WRITTEN_BY_STAFF');
  });

  it("replies 404 for another client's note", async () => {
    const note = await createNote(await createClient());

    expect(await getErrorCode(await createClient(), note)).toBe('NOT_FOUND');
  });
});

describe('staff', () => {
  it('lists the client notes of every account with their authors', async () => {
    const [firstClient, secondClient] = [await createClient(), await createClient()];
    await createNote(firstClient);
    await createNote(firstClient, { authorRole: 'staff' });
    await createNote(secondClient);

    const response = await requestAs(await createStaff()).get('/staff/notes');

    const authorEmails = response.body.items.map((note) => note.client.email);
    expect(authorEmails).toEqual([secondClient.email, firstClient.email]);
  });

  it("reads a staff note back from the client's account", async () => {
    const client = await createClient();
    await postStaffNote(client, 'Answer');

    const response = await requestAs(await createStaff()).get(`/staff/clients/${client.id}/notes`);

    expect(response.body.items).toMatchObject([
      { body: 'Answer', authorRole: 'staff', editDeadlineAt: null },
    ]);
  });

  it('notifies the client of a staff note', async () => {
    const client = await createClient();

    await postStaffNote(client, 'Answer');

    expect(await listInbox(client)).toMatchObject([
      { body: 'Answer', deepLink: 'pacewell://notes' },
    ]);
  });

  it('emails markup in a staff note as text', async () => {
    await postStaffNote(await createClient(), MARKUP_TEXT);
    await runDueJobs();

    expect(listSentMessages('email')[0].html).toContain(ESCAPED_MARKUP_TEXT);
  });

  it.each(['get', 'post'])('replies 404 to %s for an unknown client', async (method) => {
    const sendRequest = requestAs(await createStaff())[method];

    const response = await sendRequest(`/staff/clients/${randomUUID()}/notes`).send({ body: 'Hi' });

    expect(response.status).toBe(404);
  });
});
