import { describe, expect, it } from 'vitest';
import { createAppointment } from '../factories/appointments.js';
import { createCentre, createSlot } from '../factories/centres.js';
import { createClient } from '../factories/clients.js';
import { createDevice } from '../factories/devices.js';
import { createDocument, createRequiredDocuments } from '../factories/documents.js';
import { createLedgerEntry } from '../factories/ledger.js';
import { createPaymentMethod } from '../factories/paymentMethods.js';
import { createPayment, createUnlockCode } from '../factories/payments.js';
import { requestAs } from '../support/api.js';
import { advanceTime, setTime } from '../support/testServer.js';

async function getHome(client) {
  return (await requestAs(client).get('/home')).body;
}

describe('summary', () => {
  it('separates the past due amount from the balance', async () => {
    const client = await createClient({
      balanceCents: 5000,
      dueDate: '2027-01-10',
      compliance: 'overdue',
    });
    await createLedgerEntry(client, { amountCents: 8900, dueDate: '2027-01-11' });

    const { account } = await getHome(client);

    expect(account).toMatchObject({ balanceCents: 13_900, pastDueCents: 5000 });
  });

  it("gives the next appointment in its centre's time zone", async () => {
    const client = await createClient();
    const centre = await createCentre({ timeZone: 'America/Chicago' });
    await createAppointment(
      client,
      await createSlot({ centreId: centre.id, startsAt: '2027-01-14T17:00:00Z' }),
    );

    const { nextAppointment } = await getHome(client);

    expect(nextAppointment).toMatchObject({
      startsAt: '2027-01-14T11:00:00-06:00',
      timeZoneLabel: 'CST',
    });
  });

  it('omits an appointment whose slot has ended', async () => {
    const client = await createClient();
    const slot = await createSlot();
    await createAppointment(client, slot);

    setTime(slot.endsAt);

    expect((await getHome(client)).nextAppointment).toBeNull();
  });

  it('lists only pending payments', async () => {
    const client = await createClient();
    const method = await createPaymentMethod(client);
    await createPayment(method);
    const pendingPayment = await createPayment(method, { status: 'pending' });

    expect((await getHome(client)).pendingPayments).toMatchObject([{ id: pendingPayment.id }]);
  });

  it.each([
    [71, 1],
    [72, 0],
  ])('lists, %i hours after issue, %i unlock codes', async (hours, expectedCount) => {
    const client = await createClient();
    await createUnlockCode(await createDevice(client), await createPaymentMethod(client));

    advanceTime({ hours });

    expect((await getHome(client)).unlockCodes).toHaveLength(expectedCount);
  });
});

describe('next steps', () => {
  it('lists the checklist of a client awaiting installation', async () => {
    const client = await createClient({ state: 'enrolled_pending', balanceCents: 7500 });
    await createRequiredDocuments(client);

    expect((await getHome(client)).nextSteps).toMatchObject([
      { type: 'book_installation', isDone: false },
      { type: 'upload_documents', isDone: true },
      { type: 'pay_enrolment_fee', isDone: false },
    ]);
  });

  it('asks for a rejected document again, with the reason', async () => {
    const client = await createClient();
    const { type, rejectReason } = await createDocument(client, { status: 'rejected' });

    expect((await getHome(client)).nextSteps).toMatchObject([
      { type: 'replace_document', documentType: type, rejectReason },
    ]);
  });

  it('reports a declined autopay', async () => {
    const client = await createClient({ balanceCents: 8900 });
    await createPayment(await createPaymentMethod(client), { isAutopay: true, status: 'failed' });

    expect((await getHome(client)).nextSteps).toMatchObject([{ type: 'fix_autopay' }]);
  });

  it('stops reporting a declined autopay after a later payment', async () => {
    const client = await createClient({ balanceCents: 8900 });
    const method = await createPaymentMethod(client);
    await createPayment(method, { isAutopay: true, status: 'failed' });

    await createPayment(method);

    expect((await getHome(client)).nextSteps).toEqual([]);
  });
});
