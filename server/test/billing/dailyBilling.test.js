import { expect, it, vi } from 'vitest';
import { BATCH_SIZE } from '../../src/features/billing/dailyBilling.service.js';
import { createClient } from '../factories/clients.js';
import { createPayer } from '../factories/payments.js';
import { getBalanceCents, listRows } from '../support/queries.js';
import { database, logLines, paymentProcessor } from '../support/testServer.js';
import {
  createAutopayPayer,
  listEntriesOfKind,
  listNotificationTitles,
  OVERDUE_TITLE,
  runBillingOn,
} from './billingSupport.js';

const MAX_INTEGER = 2 ** 31 - 1;

function getLastRunCounts() {
  return JSON.parse(logLines.findLast((line) => line.includes('billing run completed')));
}

it('recovers from 40 days of downtime without replaying them', async () => {
  const payer = await createAutopayPayer({
    dueDate: '2027-01-14',
    nextBillingDate: '2027-01-15',
    nextRunDate: '2027-01-13',
  });

  await runBillingOn('2027-02-20', '2027-02-20');

  expect(await listEntriesOfKind('monthly_fee')).toMatchObject([
    { dueDate: '2027-02-14' },
    { dueDate: '2027-03-14' },
  ]);
  expect(await listRows('payments')).toMatchObject([{ amountCents: 22_800, status: 'succeeded' }]);
  expect(await listNotificationTitles(payer)).not.toContain(OVERDUE_TITLE);
});

it('bills more accounts than one batch holds', async () => {
  const accountCount = BATCH_SIZE + 1;
  await Promise.all(
    Array.from({ length: accountCount }, () => createClient({ nextBillingDate: '2027-01-12' })),
  );

  await runBillingOn('2027-01-12');

  const billingDates = (await listRows('accounts')).map((account) => account.nextBillingDate);
  expect(billingDates).toEqual(Array(accountCount).fill('2027-02-12'));
});

it('selects no account once the work of the day is done', async () => {
  await createPayer({ dueDate: '2027-01-11', nextBillingDate: '2027-01-12' });
  await createPayer({ dueDate: '2027-01-14' });
  await createPayer({ dueDate: '2027-01-14', balanceCents: 40 });
  await createAutopayPayer({ dueDate: '2027-01-14', nextRunDate: '2027-01-13' });
  await createAutopayPayer({ nextRunDate: '2027-01-12' });

  await runBillingOn('2027-01-12', '2027-01-12');

  expect(getLastRunCounts()).toMatchObject({ billedCount: 0, failedCount: 0 });
});

it('bills the other accounts when one fails', async () => {
  const failingPayer = await createPayer({
    balanceCents: MAX_INTEGER,
    nextBillingDate: '2027-01-11',
  });
  const payer = await createAutopayPayer({ nextRunDate: '2027-01-12' });

  await runBillingOn('2027-01-12');

  expect(logLines.find((line) => line.includes('account billing failed'))).toContain(
    failingPayer.id,
  );
  expect(await getBalanceCents(payer)).toBe(0);
});

it('charges other accounts while one charge waits for the processor', async () => {
  await Promise.all([1, 2, 3].map(() => createAutopayPayer({ nextRunDate: '2027-01-12' })));
  const { createCharge, charges } = paymentProcessor;
  vi.spyOn(paymentProcessor, 'createCharge').mockImplementationOnce(async (request) => {
    await vi.waitUntil(() => charges.size === 2, { timeout: 20_000 });
    return createCharge(request);
  });

  await runBillingOn('2027-01-12');

  expect(charges.size).toBe(3);
});

it('does nothing before the program is configured', async () => {
  await database.executeStatement('DELETE FROM program_settings');

  await runBillingOn('2027-01-12');

  expect(logLines).toEqual([]);
});
