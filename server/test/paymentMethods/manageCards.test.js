import { expect, it, vi } from 'vitest';
import { TEST_CARDS } from '../../dev/gateways/testCards.js';
import { putAutopay } from '../autopay/autopayRequests.js';
import { createAutopayPayer } from '../billing/billingSupport.js';
import { createPaymentMethod } from '../factories/paymentMethods.js';
import { createPayer } from '../factories/payments.js';
import { getPayment, postPayment } from '../payments/paymentRequests.js';
import { requestAs } from '../support/api.js';
import {
  advanceTime,
  paymentProcessor,
  retryFailedJobs,
  runDueJobs,
} from '../support/testServer.js';

async function listCards(client) {
  return (await requestAs(client).get('/payment-methods')).body.items;
}

function removeCard(payer, method = payer.method) {
  return requestAs(payer).delete(`/payment-methods/${method.id}`);
}

function setDefaultCard(client, method) {
  return requestAs(client).put(`/payment-methods/${method.id}/default`);
}

it('marks the autopay card and an expired card in the list', async () => {
  const payer = await createAutopayPayer({ nextRunDate: '2027-01-15' });
  await createPaymentMethod(payer, { expYear: 2026 });

  expect(await listCards(payer)).toMatchObject([
    { isUsedByAutopay: true, isExpired: false },
    { isUsedByAutopay: false, isExpired: true },
  ]);
});

it('moves the default to the chosen card', async () => {
  const payer = await createPayer();
  const method = await createPaymentMethod(payer);

  await setDefaultCard(payer, method);

  expect(await listCards(payer)).toMatchObject([
    { id: method.id, isDefault: true },
    { isDefault: false },
  ]);
});

it('refuses an expired card as the default', async () => {
  const payer = await createPayer();

  const response = await setDefaultCard(payer, await createPaymentMethod(payer, { expYear: 2026 }));

  expect(response.body.code).toBe('CARD_EXPIRED');
});

it('promotes an unexpired card when the default is removed', async () => {
  const payer = await createPayer();
  const method = await createPaymentMethod(payer);
  advanceTime({ minutes: 1 });
  await createPaymentMethod(payer, { expYear: 2026 });

  await removeCard(payer);

  expect(await listCards(payer)).toMatchObject([
    { id: method.id, isDefault: true },
    { isExpired: true },
  ]);
});

it('refuses to remove the autopay card', async () => {
  const response = await removeCard(await createAutopayPayer({ nextRunDate: '2027-01-15' }));

  expect(response.body).toMatchObject({ status: 409, code: 'METHOD_USED_BY_AUTOPAY' });
});

it('removes the card once autopay is off', async () => {
  const payer = await createAutopayPayer({ nextRunDate: '2027-01-15' });
  await putAutopay(payer, { enabled: false });

  await removeCard(payer);

  expect(await listCards(payer)).toEqual([]);
});

it('retries the deletion at the processor after a failure', async () => {
  const deleteCard = vi
    .spyOn(paymentProcessor, 'deleteCard')
    .mockRejectedValueOnce(new Error('timeout'));
  const payer = await createPayer();

  await removeCard(payer);
  await runDueJobs();
  await retryFailedJobs();

  expect(deleteCard.mock.calls).toEqual(Array(2).fill([payer.method.processorRef]));
});

it.each([
  ['defers the deletion at the processor while a payment is pending', 0, 0],
  ['deletes the card at the processor after its pending payment settles', 5, 1],
])('%s', async (title, minutes, expectedCallCount) => {
  const deleteCard = vi.spyOn(paymentProcessor, 'deleteCard');
  const payer = await createPayer({ card: TEST_CARDS.delayed });
  await postPayment(payer);
  await removeCard(payer);
  await runDueJobs();

  advanceTime({ minutes });
  await runDueJobs();

  expect(deleteCard).toHaveBeenCalledTimes(expectedCallCount);
});

it('settles a pending payment whose card was removed, with its card details', async () => {
  const payer = await createPayer({ card: TEST_CARDS.delayed });
  const { body: payment } = await postPayment(payer);

  await removeCard(payer);
  advanceTime({ minutes: 1 });
  await runDueJobs();

  expect(await getPayment(payer, payment)).toMatchObject({
    status: 'succeeded',
    card: { last4: '0077' },
  });
});

it.each([removeCard, setDefaultCard])(
  "replies 404 to $name for another client's card",
  async (sendRequest) => {
    const otherPayer = await createPayer();

    const response = await sendRequest(await createPayer(), otherPayer.method);

    expect(response.status).toBe(404);
  },
);
