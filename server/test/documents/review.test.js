import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createClient } from '../factories/clients.js';
import { createDocument } from '../factories/documents.js';
import { createStaff } from '../factories/staff.js';
import { getAsStaff, requestAs } from '../support/api.js';
import { listNotifications } from '../support/queries.js';
import { listSentMessages, runDueJobs, START_TIME } from '../support/testServer.js';
import { JPEG_BYTES, postDocument } from './uploadSupport.js';

const REASON = 'Page 2 is missing.';

async function approveDocument({ id }) {
  return requestAs(await createStaff()).post(`/staff/documents/${id}/approve`);
}

async function rejectDocument({ id }, reason = REASON) {
  return requestAs(await createStaff())
    .post(`/staff/documents/${id}/reject`)
    .send({ reason });
}

describe('the review queue', () => {
  it('lists only unreviewed documents, oldest first, with their client', async () => {
    const client = await createClient();
    await createDocument(client, { type: 'id_front' });
    await createDocument(client, { type: 'id_back', status: 'approved' });
    await createDocument(client, { type: 'insurance' });

    const response = await getAsStaff('/staff/documents');

    expect(response.body.items).toMatchObject([
      { type: 'id_front', client: { email: client.email } },
      { type: 'insurance' },
    ]);
  });

  it('continues from a cursor', async () => {
    await createDocument(await createClient());
    const { id } = await createDocument(await createClient());
    const { nextCursor } = (await getAsStaff('/staff/documents', { limit: 1 })).body;

    const response = await getAsStaff('/staff/documents', { limit: 1, cursor: nextCursor });

    expect(response.body).toMatchObject({ items: [{ id }], nextCursor: null });
  });

  it('lists another status on request', async () => {
    await createDocument(await createClient());
    const { id } = await createDocument(await createClient(), { status: 'rejected' });

    const response = await getAsStaff('/staff/documents', { status: 'rejected' });

    expect(response.body.items).toMatchObject([{ id }]);
  });
});

describe('staff access', () => {
  it("lists one client's documents", async () => {
    await createDocument(await createClient());
    const { id, clientId } = await createDocument(await createClient());

    const response = await getAsStaff(`/staff/clients/${clientId}/documents`);

    expect(response.body.items).toMatchObject([{ id }]);
  });

  it('replies 404 for an unknown client', async () => {
    const response = await getAsStaff(`/staff/clients/${randomUUID()}/documents`);

    expect(response.status).toBe(404);
  });

  it('downloads a file as an attachment', async () => {
    const photo = { type: 'id_front', mime: 'image/jpeg', bytes: JPEG_BYTES };
    const { id } = await createDocument(await createClient(), photo);

    const response = await getAsStaff(`/staff/documents/${id}/file`);

    expect(response.headers).toMatchObject({
      'content-type': 'image/jpeg',
      'content-length': String(JPEG_BYTES.length),
      'content-disposition': 'attachment; filename=id_front.jpg',
    });
  });
});

describe('approval', () => {
  it('sets the status and the review time', async () => {
    const response = await approveDocument(await createDocument(await createClient()));

    expect(response.body).toMatchObject({ status: 'approved', reviewedAt: START_TIME });
  });

  it('notifies the client once when it is repeated', async () => {
    const client = await createClient();
    const document = await createDocument(client);

    await Promise.all([approveDocument(document), approveDocument(document)]);

    expect(await listNotifications(client)).toMatchObject([{ title: 'Document approved' }]);
  });

  it('clears the reason of an earlier rejection', async () => {
    const document = await createDocument(await createClient(), { status: 'rejected' });

    const response = await approveDocument(document);

    expect(response.body.rejectReason).toBeNull();
  });

  it('replies 404 once the client has replaced the document', async () => {
    const client = await createClient();
    const document = await createDocument(client);
    await postDocument(client);

    const response = await approveDocument(document);

    expect(response.status).toBe(404);
  });
});

describe('rejection', () => {
  it('shows the client the reason', async () => {
    const client = await createClient();

    await rejectDocument(await createDocument(client));

    const { items } = (await requestAs(client).get('/documents')).body;
    expect(items).toMatchObject([{ status: 'rejected', rejectReason: REASON }]);
  });

  it('notifies the client with a link to their documents', async () => {
    const client = await createClient();

    await rejectDocument(await createDocument(client));

    expect(await listNotifications(client)).toMatchObject([
      {
        kind: 'document',
        title: 'Insurance needs another upload',
        deepLink: 'pacewell://documents',
      },
    ]);
  });

  it('emails the reason', async () => {
    await rejectDocument(await createDocument(await createClient()));
    await runDueJobs();

    expect(listSentMessages('email')).toMatchObject([{ text: expect.stringContaining(REASON) }]);
  });

  it('does not mention a court in the title', async () => {
    const client = await createClient();

    await rejectDocument(await createDocument(client, { type: 'court_order' }));

    expect(await listNotifications(client)).toMatchObject([
      { title: 'A document needs another upload' },
    ]);
  });

  it('requires a reason', async () => {
    const response = await rejectDocument(await createDocument(await createClient()), '  ');

    expect(response.body.errors).toHaveProperty('reason');
  });

  it('is refused for an approved document that has a newer version', async () => {
    const client = await createClient();
    const earlierVersion = await createDocument(client, { status: 'approved' });
    await postDocument(client);

    const response = await rejectDocument(earlierVersion);

    expect(response.body.code).toBe('DOCUMENT_SUPERSEDED');
  });
});
