import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { describeTermChange } from '../../src/features/programTerms/termChanges.js';
import { createClient } from '../factories/clients.js';
import { createDevice } from '../factories/devices.js';
import { createLedgerEntry } from '../factories/ledger.js';
import { createPaymentMethod } from '../factories/paymentMethods.js';
import { createPayment } from '../factories/payments.js';
import { createProgramTerm } from '../factories/programTerms.js';
import { createStaff } from '../factories/staff.js';
import { requestAs } from '../support/api.js';
import { listNotifications } from '../support/queries.js';
import { listSentMessages, runDueJobs, setTime } from '../support/testServer.js';

const TERM = { startDate: '2026-11-21', endDate: '2027-05-20', reason: 'Court order' };

async function getTerm(client) {
  return (await requestAs(client).get('/program-term')).body;
}

async function putTerm(client, overrides) {
  return requestAs(await createStaff())
    .put(`/staff/clients/${client.id}/program-term`)
    .send({ ...TERM, ...overrides });
}

describe('progress', () => {
  it('is not_set before staff set a term', async () => {
    expect(await getTerm(await createClient())).toMatchObject({ status: 'not_set', changes: [] });
  });

  it.each([
    ['2026-11-20T15:00:00Z', 'upcoming', 0, 181],
    ['2027-01-09T15:00:00Z', 'running', 50, 131],
    ['2027-05-21T03:59:00Z', 'running', 181, 0],
    ['2027-05-21T04:00:00Z', 'ended', 181, 0],
  ])('at %s is %s with %i days served', async (now, status, daysServed, daysRemaining) => {
    setTime(now);
    const client = await createClient();
    await createProgramTerm(client, TERM);

    expect(await getTerm(client)).toMatchObject({ status, daysServed, daysRemaining });
  });

  it('counts the days served of an indefinite term', async () => {
    const client = await createClient();
    await createProgramTerm(client, { ...TERM, endDate: null });

    expect(await getTerm(client)).toMatchObject({
      status: 'indefinite',
      daysServed: 52,
      daysRemaining: null,
    });
  });

  it('stops counting days served when the last device is removed', async () => {
    const client = await createClient();
    await createDevice(client, { status: 'removed', removedAt: '2026-12-01T15:00:00Z' });
    await createProgramTerm(client, { ...TERM, endDate: null });

    expect(await getTerm(client)).toMatchObject({ daysServed: 11, removalDate: '2026-12-01' });
  });
});

describe('costs', () => {
  it('count only succeeded payments as paid', async () => {
    const client = await createClient();
    const method = await createPaymentMethod(client);
    for (const status of ['succeeded', 'failed', 'refunded', 'pending']) {
      await createPayment(method, { status, amountCents: 8900 });
    }

    expect((await getTerm(client)).costs.paidCents).toBe(8900);
  });

  it('total staff credits separately', async () => {
    const client = await createClient();
    await createLedgerEntry(client, { amountCents: -4000 });

    expect((await getTerm(client)).costs).toMatchObject({ paidCents: 0, creditedCents: 4000 });
  });

  it.each([
    { endDate: '2027-05-20', statuses: ['active'], expectedCents: 5000 + 4 * 8900 },
    { endDate: '2027-05-21', statuses: ['active'], expectedCents: 5000 + 5 * 8900 },
    { endDate: '2027-05-20', statuses: ['active', 'active'], expectedCents: 5000 + 8 * 8900 },
    { endDate: '2027-05-20', statuses: ['removed', 'pending'], expectedCents: 5000 },
    { endDate: null, statuses: ['active'], expectedCents: null },
  ])(
    'are estimated at $expectedCents until $endDate for devices $statuses',
    async ({ endDate, statuses, expectedCents }) => {
      const client = await createClient({ balanceCents: 5000, nextBillingDate: '2027-01-21' });
      for (const status of statuses) await createDevice(client, { status });
      await createProgramTerm(client, { ...TERM, endDate });

      expect((await getTerm(client)).costs.estimatedRemainingCents).toBe(expectedCents);
    },
  );
});

describe('a change by staff', () => {
  it('is added to the history, newest first', async () => {
    const client = await createClient();
    await putTerm(client);

    await putTerm(client, { endDate: '2027-06-19', reason: 'DMV notice' });

    expect((await getTerm(client)).changes).toMatchObject([
      { kind: 'extended', endDate: '2027-06-19', reason: 'DMV notice' },
      { kind: 'set', endDate: '2027-05-20', reason: 'Court order' },
    ]);
  });

  it('is sent at once as an account notice with its reason', async () => {
    const client = await createClient();
    await putTerm(client);

    await putTerm(client, { endDate: '2027-06-19', reason: 'DMV notice' });

    expect((await listNotifications(client)).at(-1)).toMatchObject({
      kind: 'account',
      deepLink: 'pacewell://program',
      body: expect.stringMatching(/Extended by 30 days.*Jun 19, 2027.*DMV notice/s),
    });
  });

  it('is emailed', async () => {
    await putTerm(await createClient());
    await runDueJobs();

    expect(listSentMessages('email')).toMatchObject([{ subject: 'Your program dates are set' }]);
  });

  it('is recorded once when it is sent twice concurrently', async () => {
    const client = await createClient();

    await Promise.all([putTerm(client), putTerm(client)]);

    expect((await getTerm(client)).changes).toHaveLength(1);
  });

  it.each([{ reason: ' ' }, { endDate: TERM.startDate }])('is refused with %j', async (values) => {
    const response = await putTerm(await createClient(), values);

    expect(Object.keys(response.body.errors)).toEqual(Object.keys(values));
  });

  it('is a 404 for an unknown client', async () => {
    expect((await putTerm({ id: randomUUID() })).status).toBe(404);
  });

  it.each([
    ['Term set to 6 months', null, {}],
    ['Term set to 45 days', null, { endDate: '2027-01-04' }],
    ['Term set with no end date', null, { endDate: null }],
    ['Extended by 1 day', TERM, { endDate: '2027-05-21' }],
    ['Shortened by 10 days', TERM, { endDate: '2027-05-10' }],
    ['Extended with no end date', TERM, { endDate: null }],
    ['End date set', { ...TERM, endDate: null }, {}],
    ['Start moved to Nov 20, 2026', TERM, { startDate: '2026-11-20' }],
  ])('is summarised as "%s"', (summary, previousTerm, overrides) => {
    expect(describeTermChange(previousTerm, { ...TERM, ...overrides }).summary).toBe(summary);
  });
});
