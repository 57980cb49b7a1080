import { describe, expect, it, vi } from 'vitest';
import { TEST_CARDS } from '../../dev/gateways/testCards.js';
import { createClient } from '../factories/clients.js';
import { createPaymentMethod } from '../factories/paymentMethods.js';
import { requestAs } from '../support/api.js';
import { dumpDatabase, listRows } from '../support/queries.js';
import { logLines, paymentProcessor, runDueJobs, setTime } from '../support/testServer.js';

const CARD = { number: '378282246310005', expMonth: 8, expYear: 2029, cvc: '7391' };

function postCard(client, overrides) {
  return requestAs(client)
    .post('/payment-methods')
    .send({ ...CARD, ...overrides });
}

async function createClientWithCards(cardCount) {
  const client = await createClient();
  for (let index = 0; index < cardCount; index += 1) {
    await createPaymentMethod(client, { last4: String(1000 + index) });
  }
  return client;
}

it('saves the brand, last four digits and expiry', async () => {
  const response = await postCard(await createClient());

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({
    brand: 'american-express',
    last4: '0005',
    expMonth: 8,
    expYear: 2029,
  });
});

it("sends the card and the client's name to the processor", async () => {
  const saveCard = vi.spyOn(paymentProcessor, 'saveCard');
  const client = await createClient();

  await postCard(client, { postalCode: '22207' });

  expect(saveCard).toHaveBeenCalledExactlyOnceWith({
    ...CARD,
    postalCode: '22207',
    clientId: client.id,
    currency: 'USD',
    holderName: 'Dana Okafor',
  });
});

it.each([
  [0, false, '0005'],
  [1, false, '1000'],
  [1, true, '0005'],
])(
  'with %i saved cards and isDefault=%s, the default ends in %s',
  async (cardCount, isDefault, last4) => {
    await postCard(await createClientWithCards(cardCount), { isDefault });

    const methods = await listRows('payment_methods');
    expect(methods.filter((method) => method.isDefault)).toMatchObject([{ last4 }]);
  },
);

it.each([
  [{ expMonth: 1, expYear: 2027 }, { isExpired: false }],
  [{ expMonth: 12, expYear: 2026 }, { code: 'CARD_EXPIRED' }],
])('late on January 31, replies to expiry %j with %j', async (expiry, expectedBody) => {
  setTime('2027-02-01T04:30Z');

  const response = await postCard(await createClient(), expiry);

  expect(response.body).toMatchObject(expectedBody);
});

it('updates a saved card that is added again', async () => {
  const client = await createClient();
  const { id } = await createPaymentMethod(client, { number: CARD.number });

  await postCard(client, { expYear: 2033 });

  expect(await listRows('payment_methods')).toMatchObject([{ id, expYear: 2033, isDefault: true }]);
});

it('deletes the replaced reference at the processor', async () => {
  const deleteCard = vi.spyOn(paymentProcessor, 'deleteCard');
  const client = await createClient();
  const { processorRef } = await createPaymentMethod(client, { number: CARD.number });

  await postCard(client);
  await runDueJobs();

  expect(deleteCard).toHaveBeenCalledExactlyOnceWith(processorRef);
});

it('keeps a reference that the processor returns again', async () => {
  const deleteCard = vi.spyOn(paymentProcessor, 'deleteCard');
  const client = await createClient();
  const { processorRef } = await createPaymentMethod(client, { number: CARD.number });
  vi.spyOn(paymentProcessor, 'saveCard').mockResolvedValue({ status: 'succeeded', processorRef });

  await postCard(client);
  await runDueJobs();

  expect(deleteCard).not.toHaveBeenCalled();
});

it.each([
  ['number', '4242424242424241'],
  ['number', 4242424242424242],
  ['number', '0000000000000000'],
  ['expMonth', 13],
  ['expYear', 29],
  ['cvc', '12'],
  ['postalCode', '222\u000007'],
])('rejects %s=%j', async (fieldName, value) => {
  const response = await postCard(await createClient(), { [fieldName]: value });

  expect(Object.keys(response.body.errors)).toEqual([fieldName]);
});

it("reports the processor's refusal", async () => {
  const response = await postCard(await createClient(), {
    number: TEST_CARDS.refusedOnSave.number,
  });

  expect(response.body).toMatchObject({
    code: 'CARD_REFUSED',
    failureCode: 'INCORRECT_CARD_DETAILS',
  });
});

it('replies 503 when the processor times out', async () => {
  vi.spyOn(paymentProcessor, 'saveCard').mockRejectedValue(new Error('timeout'));

  const response = await postCard(await createClient());

  expect(response.body).toMatchObject({ status: 503, code: 'CARD_NOT_SAVED' });
});

it('refuses an eleventh card', async () => {
  const response = await postCard(await createClientWithCards(10));

  expect(response.body.code).toBe('TOO_MANY_CARDS');
});

it('enforces the card limit under concurrent requests', async () => {
  const client = await createClientWithCards(9);

  await Promise.all([postCard(client), postCard(client, { number: TEST_CARDS.success.number })]);

  expect(await listRows('payment_methods')).toHaveLength(10);
});

it('rate-limits the sixteenth attempt in an hour', async () => {
  const client = await createClient();
  await Promise.all(Array.from({ length: 15 }, () => postCard(client)));

  const response = await postCard(client);

  expect(response.status).toBe(429);
});

it.each([
  ['prospect', 403],
  ['closed', 201],
])('replies to a client in state %s with %i', async (state, expectedStatus) => {
  const response = await postCard(await createClient({ state }));

  expect(response.status).toBe(expectedStatus);
});

describe('card number and CVC', () => {
  // The lookarounds exclude the same four digits inside a UUID or a longer number.
  const cvcPattern = new RegExp(`(?<![\\w-]|"pid":)${CARD.cvc}(?![\\w-])`);

  it.each([
    ['a valid request', JSON.stringify(CARD)],
    ['an expired card', JSON.stringify({ ...CARD, expYear: 2020 })],
    [
      'values in the wrong fields',
      JSON.stringify({ ...CARD, expMonth: CARD.number, expYear: CARD.cvc }),
    ],
    ['values as keys', JSON.stringify({ [CARD.number]: CARD.cvc })],
    ['truncated JSON', JSON.stringify(CARD).slice(0, -1)],
    ['an oversized body', JSON.stringify({ ...CARD, padding: 'x'.repeat(110_000) })],
  ])('reach no log, table or reply from %s', async (name, body) => {
    const client = await createClient();

    const response = await requestAs(client).post('/payment-methods').type('json').send(body);

    const output = [response.text, await dumpDatabase(), ...logLines].join('\n');
    expect(output).toContain('"route":"/payment-methods"');
    expect(output).not.toContain(CARD.number);
    expect(output).not.toMatch(cvcPattern);
  });
});
