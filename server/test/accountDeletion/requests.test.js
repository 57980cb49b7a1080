import { describe, expect, it } from 'vitest';
import { countStoredFiles } from '../documents/uploadSupport.js';
import { createClient } from '../factories/clients.js';
import { createDocument } from '../factories/documents.js';
import { createProspectReadyToSubmit } from '../factories/enrolment.js';
import { createStaff } from '../factories/staff.js';
import { requestAnonymously, requestAs } from '../support/api.js';
import { dumpDatabase, listNotifications, listRows } from '../support/queries.js';
import { advanceTime, runDueJobs, START_TIME } from '../support/testServer.js';

function postDeletionRequest(client) {
  return requestAs(client).post('/me/deletion-request').expect(201);
}

describe('a prospect', () => {
  it('is deleted from every table', async () => {
    const client = await createProspectReadyToSubmit();

    await postDeletionRequest(client);
    await runDueJobs();

    expect(await dumpDatabase()).not.toContain(client.id);
  });

  it("has their files deleted, and other clients' files remain", async () => {
    await createDocument(await createClient());

    await postDeletionRequest(await createProspectReadyToSubmit());
    await runDueJobs();

    expect(await countStoredFiles()).toBe(1);
  });

  it('releases the slot, even inside 24 hours', async () => {
    const client = await createProspectReadyToSubmit();
    advanceTime({ days: 4, hours: 20 });

    await postDeletionRequest(client);

    expect(await listRows('slots')).toMatchObject([{ booked: 0 }]);
  });

  it('has their files deleted when staff send the id in upper case', async () => {
    const { id } = await createProspectReadyToSubmit();

    await requestAs(await createStaff()).post(
      `/staff/clients/${id.toUpperCase()}/deletion-request`,
    );
    await runDueJobs();

    expect(await countStoredFiles()).toBe(0);
  });

  it('can be deleted by staff', async () => {
    const client = await createClient({ state: 'prospect' });

    await requestAs(await createStaff()).post(`/staff/clients/${client.id}/deletion-request`);

    expect(await listRows('clients')).toEqual([]);
  });
});

describe('an enrolled client', () => {
  it('stays signed in with a pending request', async () => {
    const client = await createClient();
    await postDeletionRequest(client);

    const { body } = await requestAs(client).get('/me/deletion-request');

    expect(body).toEqual({ status: 'pending', requestedAt: START_TIME });
  });

  it('is notified once for repeated requests', async () => {
    const client = await createClient();

    await Promise.all([postDeletionRequest(client), postDeletionRequest(client)]);

    expect(await listNotifications(client)).toMatchObject([{ deepLink: 'pacewell://privacy' }]);
  });

  it('can cancel the request', async () => {
    const client = await createClient();
    await postDeletionRequest(client);

    const { body } = await requestAs(client).delete('/me/deletion-request');

    expect(body).toEqual({ status: 'none', requestedAt: null });
  });

  it('is listed for staff in the order of the requests', async () => {
    const clients = [await createClient(), await createClient()];
    for (const client of clients) await postDeletionRequest(client);

    const { body } = await requestAs(await createStaff()).get('/staff/deletion-requests');

    expect(body.items).toMatchObject(clients.map(({ id }) => ({ clientId: id })));
  });
});

it('publishes the instructions with the support number', async () => {
  const { text } = await requestAnonymously()
    .get('/account-deletion')
    .expect('Content-Type', /html/);

  expect(text).toContain('(703) 555-0100');
});
