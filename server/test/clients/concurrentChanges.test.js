import { describe, expect, it } from 'vitest';
import { deleteClient, updateClientState } from '../../src/features/clients/clients.repository.js';
import { postDocument } from '../documents/uploadSupport.js';
import { createClient, PERSONAL_DETAILS } from '../factories/clients.js';
import { VEHICLE_INPUT } from '../factories/devices.js';
import { createVideo } from '../factories/training.js';
import { requestAnonymously, requestAs } from '../support/api.js';
import { listRows, waitUntilBlockedOnLock } from '../support/queries.js';
import { database, dependencies } from '../support/testServer.js';

/** Commits `applyChange` after `request` has passed authentication and is waiting for its lock. */
async function sendDuringChange(request, applyChange) {
  let responsePromise;
  await database.runTransaction(async (transaction) => {
    await applyChange(transaction);
    responsePromise = Promise.resolve(request);
    await waitUntilBlockedOnLock();
  });
  return responsePromise;
}

describe('while the account is being closed', () => {
  it.each([
    ['a document', (client) => postDocument(client)],
    ['a note', (client) => requestAs(client).post('/notes').send({ body: 'Hello' })],
    ['a vehicle', (client) => requestAs(client).post('/vehicles').send(VEHICLE_INPUT)],
  ])('%s is refused', async (description, createRequest) => {
    const client = await createClient();

    const response = await sendDuringChange(createRequest(client), (transaction) =>
      updateClientState(transaction, client.id, 'closed'),
    );

    expect(response.body.code).toBe('STATE_NOT_ALLOWED');
  });
});

describe('while a prospect is being deleted', () => {
  it('video progress is a 404', async () => {
    const client = await createClient({ state: 'prospect' });
    const request = requestAs(client)
      .put(`/training-videos/${(await createVideo()).id}/progress`)
      .send({ watchedSec: 10 });

    const response = await sendDuringChange(request, (transaction) =>
      deleteClient(transaction, client.id),
    );

    expect(response.status).toBe(404);
  });

  it('a STOP reply from their number is recorded', async () => {
    const { id, phone } = await createClient({ state: 'prospect', phone: PERSONAL_DETAILS.phone });
    const request = requestAnonymously()
      .get('/webhooks/kannel')
      .query({ secret: dependencies.config.kannel.callbackSecret, from: phone, text: 'STOP' });

    await sendDuringChange(request, (transaction) => deleteClient(transaction, id));

    expect(await listRows('sms_opt_outs')).toMatchObject([{ phone }]);
  });
});
