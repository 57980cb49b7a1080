import { describe, expect, it, vi } from 'vitest';
import { TEST_CARDS } from '../../dev/gateways/testCards.js';
import { updateClientState } from '../../src/features/clients/clients.repository.js';
import { issueUnlockCode } from '../../src/features/unlockCodes/unlockCodes.service.js';
import { createDevice } from '../factories/devices.js';
import { createPayer, createPayment, createUnlockCode } from '../factories/payments.js';
import { setProgramSettings } from '../factories/programSettings.js';
import { getAsStaff, requestAs } from '../support/api.js';
import {
  getBalanceCents,
  listNotifications,
  listRows,
  waitUntilBlockedOnLock,
} from '../support/queries.js';
import {
  advanceTime,
  database,
  listSentMessages,
  logLines,
  runDueJobs,
  runJob,
  sentMessages,
  START_TIME,
  paymentProcessor,
} from '../support/testServer.js';
import { getPayment, postRefund, postUnlockPurchase, postWebhook } from './paymentRequests.js';

async function startPurchase(card) {
  const payer = await createPayer({ card });
  return { payer, ...(await postUnlockPurchase(payer)).body };
}

async function listCodes(payer) {
  return (await requestAs(payer).get('/unlock-codes')).body.items;
}

describe('a purchase', () => {
  it('issues 8 digits that expire after 72 hours', async () => {
    const { unlockCode } = await startPurchase(TEST_CARDS.success);

    expect(unlockCode).toMatchObject({
      code: expect.stringMatching(/^\d{8}$/),
      issuedAt: START_TIME,
      expiresAt: '2027-01-14T15:00:00.000Z',
    });
  });

  it('charges the unlock fee in a matching payment', async () => {
    const { payment, unlockCode } = await startPurchase(TEST_CARDS.success);

    expect(payment).toMatchObject({
      id: unlockCode.paymentId,
      purpose: 'unlock',
      amountCents: 3500,
      status: 'succeeded',
    });
  });

  it('leaves the balance unchanged', async () => {
    const { payer } = await startPurchase(TEST_CARDS.success);

    expect(await getBalanceCents(payer)).toBe(5000);
  });

  it('is allowed for a suspended, overdue client', async () => {
    const payer = await createPayer({ state: 'suspended', compliance: 'overdue' });

    await postUnlockPurchase(payer);

    expect(await listCodes(payer)).toHaveLength(1);
  });

  it.each([
    ['declined', TEST_CARDS.declined],
    ['pending', TEST_CARDS.delayed],
  ])('issues no code for a %s payment', async (description, card) => {
    const { payer } = await startPurchase(card);

    expect(await listCodes(payer)).toEqual([]);
  });

  it('counts the 72 hours from a delayed settlement', async () => {
    const { payer, payment } = await startPurchase(TEST_CARDS.delayed);

    advanceTime({ hours: 1 });
    await runJob('reconcile_payments');

    const { unlockCode } = await getPayment(payer, payment);
    expect(unlockCode.expiresAt).toBe('2027-01-14T16:00:00.000Z');
  });

  it('returns the first code for a repeated request, before any other check', async () => {
    const payer = await createPayer();
    const request = { idempotencyKey: 'first-attempt' };
    const firstResponse = await postUnlockPurchase(payer, request);
    await setProgramSettings({ unlockFeeCents: null });
    await updateClientState(database, payer.id, 'closed');

    const secondResponse = await postUnlockPurchase(payer, request);

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it('gives one code and one receipt when request, webhook and cron settle concurrently', async () => {
    const { createCharge } = paymentProcessor;
    let otherSettlements;
    vi.spyOn(paymentProcessor, 'createCharge').mockImplementation(async (request) => {
      const charge = await createCharge(request);
      const findCharge = vi.spyOn(paymentProcessor, 'findCharge');
      const barrier = vi.waitUntil(() => findCharge.mock.calls.length === 2, { timeout: 10_000 });
      findCharge.mockImplementation(() => barrier.then(() => charge));
      otherSettlements = Promise.all([postWebhook(request), runJob('reconcile_payments')]);
      return barrier.then(() => charge);
    });

    await startPurchase(TEST_CARDS.success);
    await otherSettlements;
    await runDueJobs();

    expect(await listRows('unlock_codes')).toHaveLength(1);
    expect(listSentMessages('email')).toHaveLength(1);
  });

  it('is refunded without a code if the device is removed before settlement', async () => {
    const { payer, payment } = await startPurchase(TEST_CARDS.timeoutAfterCharge);
    await database.executeStatement("UPDATE devices SET status = 'removed', removed_at = $1", [
      new Date(),
    ]);

    await runJob('reconcile_payments');
    await runDueJobs();

    expect(await getPayment(payer, payment)).toMatchObject({
      status: 'refunded',
      refundReason: 'device_not_active',
      unlockCode: null,
    });
  });

  it('keeps the code out of notifications, messages and logs', async () => {
    const { payer, unlockCode } = await startPurchase(TEST_CARDS.success);

    await runDueJobs();

    const output = JSON.stringify([await listNotifications(payer), sentMessages, logLines]);
    expect(output).not.toContain(unlockCode.code);
  });
});

describe('a refusal', () => {
  it.each([
    [4000, 'UNLOCK_FEE_CHANGED'],
    [3000, 'UNLOCK_FEE_CHANGED'],
    [null, 'UNLOCK_NOT_OFFERED'],
  ])('for unlockFeeCents=%s is %s', async (unlockFeeCents, code) => {
    await setProgramSettings({ unlockFeeCents });

    const response = await postUnlockPurchase(await createPayer(), { expectedFeeCents: 3500 });

    expect(response.body.code).toBe(code);
  });

  it.each(['pending', 'removed'])('for a %s device is DEVICE_NOT_ACTIVE', async (status) => {
    const payer = await createPayer();
    const device = await createDevice(payer, { status });

    const response = await postUnlockPurchase(payer, { deviceId: device.id });

    expect(response.body.code).toBe('DEVICE_NOT_ACTIVE');
  });

  it("for another client's device is NOT_FOUND", async () => {
    const { device } = await createPayer();

    const response = await postUnlockPurchase(await createPayer(), { deviceId: device.id });

    expect(response.body.code).toBe('NOT_FOUND');
  });

  it.each(['prospect', 'enrolled_pending', 'closed'])(
    'for state %s is STATE_NOT_ALLOWED',
    async (state) => {
      const response = await postUnlockPurchase(await createPayer({ state }));

      expect(response.body.code).toBe('STATE_NOT_ALLOWED');
    },
  );
});

describe('the history', () => {
  it("lists only the client's codes, newest first, with their vehicles", async () => {
    await startPurchase(TEST_CARDS.success);
    const payer = await createPayer();
    await createUnlockCode(payer.device, payer.method, { code: '00000001' });
    await createUnlockCode(payer.device, payer.method, { code: '00000002' });

    expect(await listCodes(payer)).toMatchObject([
      { code: '00000002', vehicle: { model: 'Civic' } },
      { code: '00000001', vehicle: { model: 'Civic' } },
    ]);
  });
});

describe('a refund', () => {
  it('expires the code', async () => {
    const { payer, payment } = await startPurchase(TEST_CARDS.success);

    await postRefund(payment);

    expect(await listCodes(payer)).toMatchObject([{ expiresAt: START_TIME, isRefunded: true }]);
  });

  it('does not add the fee to the balance', async () => {
    const { payer, payment } = await startPurchase(TEST_CARDS.success);

    await postRefund(payment);

    expect(await getBalanceCents(payer)).toBe(5000);
  });
});

describe('the staff feed', () => {
  const readFeed = async (cursor) => (await getAsStaff('/staff/unlock-codes', { cursor })).body;

  it('lists a code with its device serial', async () => {
    const { payer, unlockCode } = await startPurchase(TEST_CARDS.success);

    const feed = await readFeed();

    expect(feed.items).toMatchObject([
      { code: unlockCode.code, deviceSerial: payer.device.serial },
    ]);
  });

  it('keeps the cursor when there is nothing newer', async () => {
    await startPurchase(TEST_CARDS.success);
    const { nextCursor } = await readFeed();

    expect(await readFeed(nextCursor)).toEqual({ items: [], nextCursor });
  });

  it('lists a code again when a refund expires it', async () => {
    const { payment, unlockCode } = await startPurchase(TEST_CARDS.success);
    const { nextCursor } = await readFeed();

    await postRefund(payment);

    const feed = await readFeed(nextCursor);
    expect(feed.items).toMatchObject([{ id: unlockCode.id, expiresAt: START_TIME }]);
  });

  it('does not skip a code whose transaction is still open when a later one is issued', async () => {
    const { method, device } = await createPayer();
    const payment = await createPayment(method, { purpose: 'unlock', deviceId: device.id });
    let laterPurchase;

    const firstPoll = await database.runTransaction(async (transaction) => {
      await issueUnlockCode(transaction, payment);
      laterPurchase = startPurchase(TEST_CARDS.success);
      await Promise.race([laterPurchase, waitUntilBlockedOnLock()]);
      return readFeed();
    });
    await laterPurchase;
    const secondPoll = await readFeed(firstPoll.nextCursor);

    expect([...firstPoll.items, ...secondPoll.items]).toHaveLength(2);
  });
});
