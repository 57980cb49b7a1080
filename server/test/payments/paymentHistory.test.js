import { expect, it } from 'vitest';
import { createPayer, createPayment } from '../factories/payments.js';
import { getAsStaff, requestAs } from '../support/api.js';
import { getPayment, postUnlockPurchase } from './paymentRequests.js';

async function getHistoryPage(payer, query = {}) {
  return (await requestAs(payer).get('/payments').query(query)).body;
}

async function createPayerWithHistory() {
  const payer = await createPayer();
  await createPayment(payer.method, { amountCents: 100, purpose: 'enrolment' });
  await createPayment(payer.method, { amountCents: 200, status: 'failed' });
  await createPayment(payer.method, { amountCents: 300, status: 'pending' });
  return payer;
}

function listAmounts(page) {
  return page.items.map((payment) => payment.amountCents);
}

it('lists payments of every status, newest first', async () => {
  const page = await getHistoryPage(await createPayerWithHistory());

  expect(listAmounts(page)).toEqual([300, 200, 100]);
});

it('filters by purpose', async () => {
  const page = await getHistoryPage(await createPayerWithHistory(), { purpose: 'enrolment' });

  expect(listAmounts(page)).toEqual([100]);
});

it('refuses an unknown purpose', async () => {
  const problem = await getHistoryPage(await createPayer(), { purpose: 'other' });

  expect(problem.errors).toHaveProperty('purpose');
});

it('repeats no payment when a new one arrives between pages', async () => {
  const payer = await createPayerWithHistory();
  const { nextCursor } = await getHistoryPage(payer, { limit: 2 });
  await createPayment(payer.method);

  const lastPage = await getHistoryPage(payer, { limit: 2, cursor: nextCursor });

  expect(lastPage).toMatchObject({ items: [{ amountCents: 100 }], nextCursor: null });
});

it("omits another client's payments", async () => {
  await createPayerWithHistory();

  const page = await getHistoryPage(await createPayer());

  expect(page.items).toEqual([]);
});

it("replies 404 for another client's payment", async () => {
  const payment = await createPayment((await createPayer()).method);

  const problem = await getPayment(await createPayer(), payment);

  expect(problem.status).toBe(404);
});

it("keeps a payment's card details after the card is removed", async () => {
  const payer = await createPayer();
  const payment = await createPayment(payer.method);

  await requestAs(payer).delete(`/payment-methods/${payer.method.id}`).expect(204);

  expect((await getPayment(payer, payment)).card).toEqual({ brand: 'visa', last4: '4242' });
});

it("shows staff one client's unlock payments, which have no ledger entry", async () => {
  await postUnlockPurchase(await createPayer());
  const payer = await createPayerWithHistory();
  const { payment } = (await postUnlockPurchase(payer)).body;

  const response = await getAsStaff(`/staff/clients/${payer.id}/payments`, { purpose: 'unlock' });

  expect(response.body.items).toMatchObject([{ id: payment.id }]);
});
