import { expect, it } from 'vitest';
import { seedBillingHistory } from '../../dev/seed/seedBillingHistory.js';
import { seedClients } from '../../dev/seed/seedClients.js';
import { getBalanceCents } from '../support/queries.js';
import { database, runJob, setTime } from '../support/testServer.js';

it.each(['2027-01-11T15:00Z', '2027-01-17T05:30Z', '2027-03-01T04:30Z', '2027-07-18T15:00Z'])(
  'seeds a balance of 5000 that the billing job leaves unchanged at %s',
  async (instant) => {
    setTime(instant);
    const clients = await seedClients(database);
    await seedBillingHistory({ database, clients });

    await runJob('run_daily_billing');

    expect(await getBalanceCents(clients.active)).toBe(5000);
  },
);
