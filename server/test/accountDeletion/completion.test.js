import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { TEST_CARDS } from '../../dev/gateways/testCards.js';
import { PermanentDeliveryError } from '../../src/gateways/deliveryErrors.js';
import { countStoredFiles } from '../documents/uploadSupport.js';
import { createAppointment } from '../factories/appointments.js';
import { createAutopay } from '../factories/autopay.js';
import { createSlot } from '../factories/centres.js';
import { createClient } from '../factories/clients.js';
import { createDevice } from '../factories/devices.js';
import { createDocument } from '../factories/documents.js';
import { createPaymentMethod } from '../factories/paymentMethods.js';
import { createPayment } from '../factories/payments.js';
import { createStaff } from '../factories/staff.js';
import { postRefund } from '../payments/paymentRequests.js';
import { requestAs } from '../support/api.js';
import { dumpDatabase, listNotifications, listRows } from '../support/queries.js';
import { dependencies, paymentProcessor, runDueJobs, sentMessages } from '../support/testServer.js';

async function createDeletionRequest(client) {
  await requestAs(client).post('/me/deletion-request').expect(201);
  return (await listRows('deletion_requests'))[0];
}

async function postComplete({ id }) {
  return requestAs(await createStaff()).post(`/staff/deletion-requests/${id}/complete`);
}

async function deleteAccount(client) {
  const response = await postComplete(await createDeletionRequest(client));
  await runDueJobs();
  return response;
}

it('erases contact details, notes and document records', async () => {
  const client = await createClient();
  const { storageKey } = await createDocument(client);
  await requestAs(client).post('/notes').send({ body: 'Call after five' }).expect(201);

  await deleteAccount(client);

  const dump = await dumpDatabase();
  const values = [client.email, client.phone, client.addressLine, 'Call after five', storageKey];
  expect(values.filter((value) => dump.includes(value))).toEqual([]);
});

it('keeps the address in no job when the mail server rejects the confirmation', async () => {
  const client = await createClient();
  vi.spyOn(dependencies.mailer, 'sendMail').mockRejectedValue(new PermanentDeliveryError('550'));

  await deleteAccount(client);

  expect(await dumpDatabase()).not.toContain(client.email);
});

it('deletes the files', async () => {
  const client = await createClient();
  await createDocument(client);

  await deleteAccount(client);

  expect(await countStoredFiles()).toBe(0);
});

it('closes the account and keeps the identity, device and payment records', async () => {
  const client = await createClient();
  const device = await createDevice(client, { status: 'removed' });
  const payment = await createPayment(await createPaymentMethod(client));

  await deleteAccount(client);

  expect(await Promise.all(['clients', 'devices', 'payments'].map(listRows))).toMatchObject([
    [{ state: 'closed', lastName: client.lastName, licenceNumber: client.licenceNumber }],
    [device],
    [payment],
  ]);
});

it('deletes the autopay card at the processor', async () => {
  const client = await createClient();
  const method = await createPaymentMethod(client);
  await createAutopay(method, { nextRunDate: '2027-01-18' });
  const deleteCard = vi.spyOn(paymentProcessor, 'deleteCard');

  await deleteAccount(client);

  expect(deleteCard).toHaveBeenCalledExactlyOnceWith(method.processorRef);
});

it('revokes the sessions', async () => {
  const client = await createClient();

  await deleteAccount(client);

  expect((await requestAs(client).get('/me')).status).toBe(401);
});

it('releases a booked slot', async () => {
  const client = await createClient({ state: 'enrolled_pending' });
  await createAppointment(client, await createSlot());

  await deleteAccount(client);

  expect(await listRows('slots')).toMatchObject([{ booked: 0 }]);
});

it('sends one confirmation for concurrent completions', async () => {
  const client = await createClient();
  const request = await createDeletionRequest(client);

  await Promise.all([postComplete(request), postComplete(request)]);
  await runDueJobs();

  expect(sentMessages).toMatchObject([
    { to: client.email, subject: 'Your Pacewell account is deleted' },
  ]);
});

it('excludes the client from later news', async () => {
  const client = await createClient();
  await deleteAccount(client);

  await requestAs(await createStaff())
    .post('/staff/news')
    .set('Idempotency-Key', randomUUID())
    .send({ category: 'updates', title: 'New hours', body: 'We now open on Saturdays.' })
    .expect(201);
  await runDueJobs();

  expect(await listNotifications(client)).toEqual([]);
});

it('emails no receipt for a later refund', async () => {
  const client = await createClient();
  const payment = await createPayment(await createPaymentMethod(client));
  await deleteAccount(client);

  await postRefund(payment);
  await runDueJobs();

  expect(sentMessages).toMatchObject([{ subject: 'Your Pacewell account is deleted' }]);
});

it.each([
  ['put', '/state', { state: 'enrolled_pending' }],
  ['patch', '', { email: 'ana@example.org' }],
])('refuses a later %s /staff/clients/:id%s with %j', async (method, suffix, body) => {
  const client = await createClient();
  await deleteAccount(client);

  const request = requestAs(await createStaff())[method](`/staff/clients/${client.id}${suffix}`);

  expect((await request.send(body)).body.code).toBe('CLIENT_ERASED');
});

it('refuses while a device is active', async () => {
  const client = await createClient();
  await createDevice(client);

  expect((await deleteAccount(client)).body.code).toBe('DEVICE_NOT_REMOVED');
});

it('refuses while a payment is pending', async () => {
  const client = await createClient();
  await createPayment(await createPaymentMethod(client), { status: 'pending' });

  expect((await deleteAccount(client)).body.code).toBe('PAYMENT_PENDING');
});

it.each([5000, -1000])('refuses a balance of %i cents', async (balanceCents) => {
  const client = await createClient({ balanceCents });

  expect((await deleteAccount(client)).body.code).toBe('BALANCE_NOT_SETTLED');
});

it('keeps a refused request pending', async () => {
  await deleteAccount(await createClient({ balanceCents: 5000 }));

  expect(await listRows('deletion_requests')).toMatchObject([{ status: 'pending' }]);
});

it('replies 404 for a request that the client cancelled', async () => {
  const client = await createClient();
  const request = await createDeletionRequest(client);
  await requestAs(client).delete('/me/deletion-request');

  expect((await postComplete(request)).status).toBe(404);
});

/** Completes the deletion of `client` just before the next call of a gateway's method. */
function deleteAccountBeforeCall(client, gateway, methodName) {
  const callGateway = gateway[methodName];
  vi.spyOn(gateway, methodName).mockImplementationOnce(async (...callArguments) => {
    await deleteAccount(client);
    return callGateway(...callArguments);
  });
}

it('keeps no card that was being saved during the deletion', async () => {
  const client = await createClient();
  deleteAccountBeforeCall(client, paymentProcessor, 'saveCard');
  const card = { number: TEST_CARDS.success.number, expMonth: 8, expYear: 2030, cvc: '123' };

  await requestAs(client).post('/payment-methods').send(card).expect(409);

  expect(await listRows('payment_methods')).toEqual([]);
});

it('keeps no account record that was being rendered during the deletion', async () => {
  const client = await createClient();
  deleteAccountBeforeCall(client, dependencies.fileStore, 'putBuffer');

  await requestAs(client).post('/account-records').expect(404);

  expect(await countStoredFiles()).toBe(0);
});
