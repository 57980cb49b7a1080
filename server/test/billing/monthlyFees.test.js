import { expect, it } from 'vitest';
import { startBilling } from '../../src/features/billing/billing.service.js';
import { createClient } from '../factories/clients.js';
import { createDevice } from '../factories/devices.js';
import { setProgramSettings } from '../factories/programSettings.js';
import { getAccount, getBalanceCents } from '../support/queries.js';
import { database } from '../support/testServer.js';
import { listEntriesOfKind, runBillingAt, runBillingOn } from './billingSupport.js';

async function createBilledClient(deviceValues) {
  const client = await createClient({ nextBillingDate: '2027-01-21' });
  return { ...client, device: await createDevice(client, deviceValues) };
}

it('starts billing on the day after the first installation', async () => {
  const client = await createClient();

  await database.runTransaction((transaction) => startBilling(transaction, client.id));

  expect((await getAccount(client)).nextBillingDate).toBe('2027-01-12');
});

it('keeps the cycle at a later installation', async () => {
  const client = await createBilledClient();

  await database.runTransaction((transaction) => startBilling(transaction, client.id));

  expect((await getAccount(client)).nextBillingDate).toBe('2027-01-21');
});

it('posts the fee on the first day of the cycle, due on its last day', async () => {
  await createBilledClient();

  await runBillingAt('2027-01-21T05:00Z');

  expect(await listEntriesOfKind('monthly_fee')).toMatchObject([
    { amountCents: 8900, dueDate: '2027-02-20', description: 'Jan 21 to Feb 20 · Civic' },
  ]);
});

it("posts nothing before midnight in the program's time zone", async () => {
  const client = await createBilledClient();

  await runBillingAt('2027-01-21T04:59Z');

  expect(await getBalanceCents(client)).toBe(0);
});

it('posts one fee for each active device', async () => {
  const client = await createBilledClient();
  await createDevice(client);

  await runBillingOn('2027-01-21');

  expect(await getBalanceCents(client)).toBe(17_800);
});

it('posts one fee when a device is replaced on the first day of the cycle', async () => {
  const replacedAt = '2027-01-21T14:00Z';
  const client = await createBilledClient({ status: 'removed', removedAt: replacedAt });
  await createDevice(client, { vehicleId: client.device.vehicleId, installedAt: replacedAt });

  await runBillingOn('2027-01-21');

  expect(await getBalanceCents(client)).toBe(8900);
});

it.each([
  ['is pending', { status: 'pending' }, 0],
  ['was removed before the cycle', { status: 'removed', removedAt: '2027-01-21T04:00Z' }, 0],
  ['was installed during the cycle', { installedAt: '2027-01-22T15:00Z' }, 0],
  ['was removed during the cycle', { status: 'removed', removedAt: '2027-01-22T15:00Z' }, 8900],
])(
  'bills by the first day of the cycle for a device that %s',
  async (name, values, expectedCents) => {
    const client = await createBilledClient(values);

    await runBillingOn('2027-01-25');

    expect(await getBalanceCents(client)).toBe(expectedCents);
  },
);

it('posts a fee once when six workers run concurrently', async () => {
  const client = await createBilledClient();

  await Promise.all(Array.from({ length: 6 }, () => runBillingOn('2027-01-21')));

  expect(await getBalanceCents(client)).toBe(8900);
});

it('advances the cycle when the monthly fee is 0', async () => {
  await setProgramSettings({ monthlyFeeCents: 0 });
  const client = await createBilledClient();

  await runBillingOn('2027-01-21');

  expect(await getAccount(client)).toMatchObject({
    balanceCents: 0,
    nextBillingDate: '2027-02-21',
  });
});
