import { expect, it } from 'vitest';
import { createAppointment } from '../factories/appointments.js';
import { createCentre, createSlot } from '../factories/centres.js';
import { createClient } from '../factories/clients.js';
import { createDevice, createVehicle } from '../factories/devices.js';
import { createRow } from '../factories/factoryContext.js';
import { createLedgerEntry } from '../factories/ledger.js';
import { createPaymentMethod } from '../factories/paymentMethods.js';
import { createPayment } from '../factories/payments.js';
import { createProgramTerm } from '../factories/programTerms.js';
import { createVideo } from '../factories/training.js';
import { requestAs } from '../support/api.js';
import { capturePdfText } from '../support/pdfText.js';

function getRecordText(client) {
  return capturePdfText(() => requestAs(client).post('/account-records').expect(201));
}

it('identifies the client', async () => {
  const client = await createClient({ firstName: 'Łukasz', lastName: 'Nguyễn' });

  expect(await getRecordText(client)).toContain(
    'Łukasz Nguyễn\nDate of birth\nMar 14, 1994\nLicence number\nT64329018',
  );
});

it("prints installation and removal dates in the program's time zone", async () => {
  const client = await createClient();
  await createDevice(client, {
    serial: 'SA-1',
    status: 'removed',
    installedAt: '2026-03-02T02:00:00Z',
    removedAt: '2026-12-01T15:00:00Z',
  });

  expect(await getRecordText(client)).toContain('SA-1\nMar 1, 2026\nDec 1, 2026');
});

it('lists a vehicle that has no device', async () => {
  const client = await createClient();
  const { vin } = await createVehicle(client);

  expect(await getRecordText(client)).toContain(`VIN ${vin}\nNone\nNot installed`);
});

it('lists each term change with its reason, oldest first', async () => {
  const client = await createClient();
  const startDate = '2026-11-21';
  await createProgramTerm(client, { startDate, endDate: '2027-05-20' });
  await createProgramTerm(client, { startDate, endDate: '2027-06-19', reason: 'DMV notice' });

  expect(await getRecordText(client)).toMatch(/Term set to 6 months.*by 30 days\. DMV notice/s);
});

it('states the past due amount of an overdue account', async () => {
  const overdue = { balanceCents: 8900, dueDate: '2026-12-20', compliance: 'overdue' };
  const client = await createClient(overdue);
  await createLedgerEntry(client, { amountCents: 8900 });

  expect(await getRecordText(client)).toContain(
    '$178.00, of which $89.00 is past due (since Dec 20, 2026)',
  );
});

it('lists collected payments and omits the other attempts', async () => {
  const client = await createClient();
  const method = await createPaymentMethod(client);
  for (const status of ['succeeded', 'failed', 'refunded', 'pending']) {
    await createPayment(method, { status, receiptNo: `PW-${status}` });
  }

  const text = await getRecordText(client);

  expect(text.match(/^PW-\w+/gm)).toEqual(['PW-succeeded', 'PW-refunded']);
});

it('lists cash paid at a centre', async () => {
  const client = await createClient();
  await createLedgerEntry(client, { amountCents: -4000 });

  expect(await getRecordText(client)).toContain('Cash paid at a centre\n$40.00');
});

it("prints an appointment in its centre's time zone", async () => {
  const client = await createClient();
  const centre = await createCentre({ timeZone: 'America/Chicago' });
  const slot = await createSlot({ centreId: centre.id, startsAt: '2026-11-21T15:00:00Z' });
  await createAppointment(client, slot, { status: 'completed' });

  expect(await getRecordText(client)).toContain(
    'Nov 21, 2026 at 9:00 AM CST\nBallston\nInstallation\nCompleted',
  );
});

it('does not call a past appointment missed before staff record its outcome', async () => {
  const client = await createClient();
  await createAppointment(client, await createSlot({ startsAt: '2027-01-08T15:00:00Z' }));

  expect(await getRecordText(client)).toContain('Installation\nNot recorded');
});

it('prints the date on which a training video was completed', async () => {
  const client = await createClient();
  const video = await createVideo({ title: 'How the device works' });
  await createRow('video_progress', {
    clientId: client.id,
    videoId: video.id,
    watchedSec: 100,
    completed: true,
    completedAt: new Date(),
  });

  expect(await getRecordText(client)).toContain('How the device works\nYes\nJan 11, 2027');
});

it("says that an imported client's earlier history is not listed", async () => {
  const client = await createClient();
  await createRow('client_imports', {
    clientId: client.id,
    requestHash: Buffer.alloc(32),
    createdAt: new Date(),
  });

  expect(await getRecordText(client)).toContain('moved from an earlier system on Jan 11, 2027');
});
