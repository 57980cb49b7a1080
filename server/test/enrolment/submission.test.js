import { describe, expect, it } from 'vitest';
import { createClient, PERSONAL_DETAILS } from '../factories/clients.js';
import { createDocument } from '../factories/documents.js';
import { createProspectReadyToSubmit } from '../factories/enrolment.js';
import { setProgramSettings } from '../factories/programSettings.js';
import { getAsStaff, requestAs } from '../support/api.js';
import { getAccount, getBalanceCents, listRows } from '../support/queries.js';
import {
  advanceTime,
  listSentMessages,
  runDueJobs,
  setTime,
  START_TIME,
} from '../support/testServer.js';

function postSubmit(client) {
  return requestAs(client).post('/enrolment/submit');
}

describe('a complete enrolment', () => {
  it('stores the personal details and sets the state to enrolled_pending', async () => {
    const { body } = await postSubmit(await createProspectReadyToSubmit());

    expect(body).toMatchObject({ state: 'enrolled_pending', ...PERSONAL_DETAILS });
  });

  it('creates the vehicle from a VIN typed in lower case with spaces', async () => {
    await postSubmit(await createProspectReadyToSubmit({ vin: '1hg cm826 33a004352' }));

    expect(await listRows('vehicles')).toMatchObject([{ year: 2003, vin: '1HGCM82633A004352' }]);
  });

  it('posts the enrolment fee, due in 35 days', async () => {
    const client = await createProspectReadyToSubmit();

    await postSubmit(client);

    expect(await getAccount(client)).toMatchObject({
      balanceCents: 7500,
      nextDueDate: '2027-02-15',
    });
  });

  it('posts no ledger entry when the program has no enrolment fee', async () => {
    await setProgramSettings({ enrolmentFeeCents: 0 });

    await postSubmit(await createProspectReadyToSubmit()).expect(200);

    expect(await listRows('ledger_entries')).toEqual([]);
  });

  it('emails a confirmation with the fee and its due date', async () => {
    await postSubmit(await createProspectReadyToSubmit());

    await runDueJobs();

    expect(listSentMessages('email')).toMatchObject([
      { text: expect.stringContaining('$75.00 is due by Feb 15, 2027') },
    ]);
  });

  it('records the accepted terms and fees, which a change of settings leaves unchanged', async () => {
    await setProgramSettings({ termsUrl: 'https://example.org/terms-1', monthlyFeeCents: 8000 });
    const client = await createProspectReadyToSubmit();

    await postSubmit(client);
    await setProgramSettings({ termsUrl: 'https://example.org/terms-2', monthlyFeeCents: 9000 });

    expect((await getAsStaff(`/staff/clients/${client.id}`)).body.termsAcceptance).toMatchObject({
      termsUrl: 'https://example.org/terms-1',
      monthlyFeeCents: 8000,
      acceptedAt: START_TIME,
    });
  });

  it('deletes the draft', async () => {
    await postSubmit(await createProspectReadyToSubmit());

    expect(await listRows('enrolment_drafts')).toEqual([]);
  });

  it('posts one fee for concurrent submissions, which all succeed', async () => {
    const client = await createProspectReadyToSubmit();

    await Promise.all([1, 2, 3].map(() => postSubmit(client).expect(200)));

    expect(await getBalanceCents(client)).toBe(7500);
  });

  it.each([
    ['a name in another script', { firstName: '美玲', lastName: 'Nguyễn' }],
    ['a VIN whose check digit fails', { vin: '1HGCM82643A004352' }],
    ['a client who turns 16 today', { dob: '2011-01-11' }],
    ['an international phone number', { phone: '+44 7400 123456' }],
  ])('accepts %s', async (description, answers) => {
    const { body } = await postSubmit(await createProspectReadyToSubmit(answers));

    expect(body.state).toBe('enrolled_pending');
  });
});

describe('an incomplete enrolment', () => {
  it('lists every step for a new prospect', async () => {
    const { body } = await postSubmit(await createClient({ state: 'prospect' }));

    expect(body).toMatchObject({ code: 'ENROLMENT_INCOMPLETE', incompleteSteps: [1, 2, 3, 4, 5] });
  });

  it.each([
    [{ phone: '(703) 555-01' }, 1],
    [{ licenceNumber: '' }, 1],
    [{ vin: '1HGCM82633A00435' }, 2],
    [{ vin: '1HGCM82633AO04352' }, 2],
    [{ year: 'next' }, 2],
  ])('refuses %j at step %i', async (answers, expectedStep) => {
    const { body } = await postSubmit(await createProspectReadyToSubmit(answers));

    expect(body.incompleteSteps).toEqual([expectedStep]);
  });

  it("refuses a client who is still 15 in the program's time zone", async () => {
    setTime('2027-01-12T03:00:00Z');

    const { body } = await postSubmit(await createProspectReadyToSubmit({ dob: '2011-01-12' }));

    expect(body.incompleteSteps).toEqual([1]);
  });

  it.each([
    ['id_back', 3],
    ['insurance', 4],
  ])('refuses a rejected %s at step %i', async (type, expectedStep) => {
    const client = await createProspectReadyToSubmit();
    await createDocument(client, { type, status: 'rejected' });

    const { body } = await postSubmit(client);

    expect(body.incompleteSteps).toEqual([expectedStep]);
  });

  it('refuses a slot that has ended', async () => {
    const client = await createProspectReadyToSubmit();
    advanceTime({ days: 5, minutes: 90 });

    const { body } = await postSubmit(client);

    expect(body.incompleteSteps).toEqual([5]);
  });
});
