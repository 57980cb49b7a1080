import { describe, expect, it } from 'vitest';
import { createClient } from '../factories/clients.js';
import { createPayer, createPayment } from '../factories/payments.js';
import { postPayment } from '../payments/paymentRequests.js';
import { requestAs } from '../support/api.js';
import { getAccount, getBalanceCents, listNotifications } from '../support/queries.js';
import { listSentMessages, runDueJobs, setTime } from '../support/testServer.js';
import {
  createAutopayPayer,
  listEntriesOfKind,
  listNotificationTitles,
  OVERDUE_TITLE,
  runBillingAt,
  runBillingOn,
} from './billingSupport.js';

const BILL = { balanceCents: 5000, dueDate: '2027-01-15' };
const REMINDER_TITLE = 'A payment is due soon';

describe('overdue check', () => {
  it.each([
    ['2027-01-16T04:30Z', 'good'],
    ['2027-01-16T05:00Z', 'overdue'],
  ])('shows a bill due January 15 at %s as %s', async (instant, compliance) => {
    const client = await createClient(BILL);

    await runBillingAt(instant);

    const response = await requestAs(client).get('/account');
    expect(response.body).toMatchObject({ nextDueDate: '2027-01-15', compliance });
  });

  it('posts one account notification over repeated runs', async () => {
    const client = await createClient(BILL);

    await runBillingOn('2027-01-16', '2027-01-16', '2027-01-17');

    expect(await listNotifications(client)).toMatchObject([
      { kind: 'account', title: OVERDUE_TITLE, body: expect.stringContaining('$50.00') },
    ]);
  });

  it('emails the overdue notice', async () => {
    const client = await createClient(BILL);

    await runBillingOn('2027-01-16');
    await runDueJobs();

    expect(listSentMessages('email')).toMatchObject([{ to: client.email, subject: OVERDUE_TITLE }]);
  });

  it('stays good while a payment is pending overnight and the next fee posts', async () => {
    const payer = await createPayer({ ...BILL, nextBillingDate: '2027-01-16' });
    await createPayment(payer.method, { amountCents: 5000, status: 'pending' });

    await runBillingOn('2027-01-15', '2027-01-16');

    expect(await getAccount(payer)).toMatchObject({ balanceCents: 13_900, compliance: 'good' });
    expect(await listNotifications(payer)).toEqual([]);
  });

  it('does not wait for a pending unlock payment', async () => {
    const { method, device, ...client } = await createPayer(BILL);
    await createPayment(method, { purpose: 'unlock', deviceId: device.id, status: 'pending' });

    await runBillingOn('2027-01-16');

    expect((await getAccount(client)).compliance).toBe('overdue');
  });

  it('ends good when a full payment runs concurrently', async () => {
    const payer = await createPayer(BILL);
    setTime('2027-01-16T15:00Z');

    await Promise.all([postPayment(payer), runBillingOn(...Array(10).fill('2027-01-16'))]);

    expect(await getAccount(payer)).toMatchObject({ balanceCents: 0, compliance: 'good' });
  });
});

describe('write-off', () => {
  it('writes off a past-due balance of 99 cents without a notice', async () => {
    const client = await createClient({ ...BILL, balanceCents: 99 });

    await runBillingOn('2027-01-12', '2027-01-16');

    expect(await listEntriesOfKind('write_off')).toMatchObject([{ balanceAfterCents: 0 }]);
    expect(await listNotifications(client)).toEqual([]);
  });

  it.each([
    [99, '2027-01-15'],
    [100, '2027-01-16'],
  ])('keeps a balance of %i cents on %s', async (balanceCents, date) => {
    const client = await createClient({ ...BILL, balanceCents });

    await runBillingOn(date);

    expect(await getBalanceCents(client)).toBe(balanceCents);
  });

  it('writes off a remainder although the next fee posts on the same day', async () => {
    const payer = await createPayer({ ...BILL, balanceCents: 40, nextBillingDate: '2027-01-16' });

    await runBillingOn('2027-01-16');

    expect(await getAccount(payer)).toMatchObject({ balanceCents: 8900, compliance: 'good' });
  });

  it('returns an overdue account with a remainder to good', async () => {
    const client = await createClient({ ...BILL, balanceCents: 40, compliance: 'overdue' });

    await runBillingOn('2027-01-20');

    expect(await getAccount(client)).toMatchObject({ balanceCents: 0, compliance: 'good' });
  });
});

describe('reminder', () => {
  it('sends none 4 days before the due date', async () => {
    const client = await createClient(BILL);

    await runBillingOn('2027-01-11');

    expect(await listNotifications(client)).toEqual([]);
  });

  it('sends one, 3 days before the due date', async () => {
    const client = await createClient(BILL);

    await runBillingOn('2027-01-12', '2027-01-12', '2027-01-13', '2027-01-15');

    expect(await listNotifications(client)).toMatchObject([
      { title: REMINDER_TITLE, createdAt: new Date('2027-01-12T15:00Z') },
    ]);
  });

  it.each([
    ['2027-01-15', false],
    ['2027-01-16', true],
  ])('with an autopay run on %s is sent: %s', async (nextRunDate, isExpected) => {
    const payer = await createAutopayPayer({ ...BILL, nextRunDate });

    await runBillingOn('2027-01-11', '2027-01-12');

    expect((await listNotificationTitles(payer)).includes(REMINDER_TITLE)).toBe(isExpected);
  });
});
